// Formatting with Intl is slow, and a zone's offset changes only on a quarter of an hour.
const OFFSET_INTERVAL_MS = 900_000;

export type FormatLocalTime = (instant: string | null) => string | null;

/** Returns a formatter to `YYYY-MM-DD HH:mm:ss` in `timeZone`, which Excel reads in every locale. */
export function createLocalTimeFormatter(timeZone: string): FormatLocalTime {
  // Swedish is the locale whose short date is ISO 8601.
  const formatter = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  const offsetsByInterval = new Map<number, number>();

  function getOffsetMs(timeMs: number): number {
    const intervalStart = timeMs - (timeMs % OFFSET_INTERVAL_MS);
    const offsetMs =
      offsetsByInterval.get(intervalStart) ??
      Date.parse(`${formatter.format(intervalStart)}Z`) - intervalStart;
    offsetsByInterval.set(intervalStart, offsetMs);
    return offsetMs;
  }

  return (instant) => {
    if (instant === null) return null;
    const timeMs = Date.parse(instant);
    return new Date(timeMs + getOffsetMs(timeMs)).toISOString().slice(0, 19).replace("T", " ");
  };
}
