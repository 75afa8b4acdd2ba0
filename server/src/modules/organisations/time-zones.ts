import type { TimeZone } from "./schemas.ts";

let timeZones: TimeZone[] | undefined;

function describeTimeZone(id: string): TimeZone {
  const parts = new Intl.DateTimeFormat("en", {
    timeZone: id,
    timeZoneName: "longGeneric",
  }).formatToParts();
  return { id, name: parts.find(({ type }) => type === "timeZoneName")?.value ?? id };
}

/** The app cannot list them itself: Hermes has no `Intl.supportedValuesOf`. */
export function listTimeZones(): TimeZone[] {
  timeZones ??= [...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])].map(describeTimeZone);
  return timeZones;
}
