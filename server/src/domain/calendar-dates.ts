/** A day without a time or a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;
// Every time zone's offset, and so every day boundary, is a multiple of 15 minutes.
const QUARTER_HOUR_MS = 900_000;

// Creating a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the day on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: string | number | Date, timeZone: string): CalendarDate {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(new Date(instant)).split("/");
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStart(date: CalendarDate, timeZone: string): string {
  // A binary search is also right where daylight saving skips or repeats midnight.
  let low = (Date.parse(date) - DAY_MS) / QUARTER_HOUR_MS;
  let high = (Date.parse(date) + DAY_MS) / QUARTER_HOUR_MS;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getCalendarDate(middle * QUARTER_HOUR_MS, timeZone) < date) low = middle + 1;
    else high = middle;
  }
  return new Date(low * QUARTER_HOUR_MS).toISOString();
}

/** Returns the last millisecond of `date` in `timeZone`, which is what a due date without a time means. */
export function getDayEnd(date: CalendarDate, timeZone: string): string {
  return new Date(Date.parse(getDayStart(addCalendarDays(date, 1), timeZone)) - 1).toISOString();
}
