import { QUARTER_HOUR_MS } from "../../domain/calendar-dates.ts";

export type FormatLocalTime = (instant: string | null) => string | null;

/** Returns a formatter to `YYYY-MM-DD HH:mm:ss` in `timeZone`, which Excel reads in every locale. */
export function createLocalTimeFormatter(timeZone: string): FormatLocalTime {
  // Swedish is the locale whose short date is ISO 8601.
  const formatter = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  // Formatting with Intl is slow, so each offset is computed once.
  const offsetsByInterval = new Map<number, number>();

  function getOffsetMs(timeMs: number): number {
    const intervalStart = timeMs - (timeMs % QUARTER_HOUR_MS);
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
