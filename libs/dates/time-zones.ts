/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** A phone's time zone data can be older than the server's. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const FORMER_TIME_ZONE_IDS: Record<string, string> = {
  "America/Nuuk": "America/Godthab",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

/** Returns the first that this phone supports of `timeZone`, its former id and the phone's own zone. */
export function resolveTimeZone(timeZone: string): string {
  const candidates = [timeZone, FORMER_TIME_ZONE_IDS[timeZone] ?? timeZone];
  return (
    candidates.find(isTimeZoneSupported) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone
  );
}
