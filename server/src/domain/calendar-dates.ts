/** A day without a time or a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A time of day without a date or a time zone, as `HH:mm`. */
export type ClockTime = string;

const DAY_MS = 86_400_000;
// Every time zone's offset, and so every day boundary, is a multiple of 15 minutes.
export const QUARTER_HOUR_MS = 900_000;

const FORMATS = {
  date: { locale: "en-US", year: "numeric", month: "2-digit", day: "2-digit" },
  time: { locale: "en-GB", hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
} as const;

// Creating a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInstant(
  instant: string | number | Date,
  formatName: keyof typeof FORMATS,
  timeZone: string,
): string {
  const key = `${formatName} ${timeZone}`;
  let formatter = formatterCache.get(key);
  if (!formatter) {
    const { locale, ...options } = FORMATS[formatName];
    formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    formatterCache.set(key, formatter);
  }
  return formatter.format(new Date(instant));
}

/** Returns the day on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: string | number | Date, timeZone: string): CalendarDate {
  const [month, day, year] = formatInstant(instant, "date", timeZone).split("/");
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

/** Returns the time that a clock in `timeZone` shows at `instant`. */
export function getClockTime(instant: string | number | Date, timeZone: string): ClockTime {
  return formatInstant(instant, "time", timeZone);
}

/** Returns the instant of `time` on `date` in `timeZone`. A time that daylight saving skips moves forward. */
export function getInstant(date: CalendarDate, time: ClockTime, timeZone: string): string {
  const expectedMs = Date.parse(`${date}T${time}Z`);
  const getClockErrorMs = (instantMs: number): number =>
    Date.parse(`${getCalendarDate(instantMs, timeZone)}T${getClockTime(instantMs, timeZone)}Z`) -
    expectedMs;

  // The estimate is wrong only when the offset changes between the start of `date` and `time`.
  const estimateMs = Date.parse(getDayStart(date, timeZone)) + expectedMs - Date.parse(date);
  const correctedMs = estimateMs - getClockErrorMs(estimateMs);
  return new Date(getClockErrorMs(correctedMs) === 0 ? correctedMs : estimateMs).toISOString();
}
