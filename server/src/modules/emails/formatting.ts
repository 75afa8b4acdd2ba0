import { getCalendarDate } from "../../domain/calendar-dates.ts";
import { getRangeDays, type TimeRange } from "../../domain/reservations.ts";

// The server does not know a member's locale. A named month and am or pm are unambiguous in any.
const LOCALE = "en-GB";
const dateFormatter = new Intl.DateTimeFormat(LOCALE, {
  timeZone: "UTC",
  weekday: "short",
  day: "numeric",
  month: "short",
});

/** "Mon 3 May" */
function formatDate(instant: string | number, timeZone: string): string {
  return dateFormatter.format(new Date(getCalendarDate(instant, timeZone)));
}

/** "9:00 am" */
function formatTime(instant: string, timeZone: string): string {
  return new Date(instant).toLocaleTimeString(LOCALE, {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
    hourCycle: "h12",
  });
}

/** "Mon 3 May, 9:00 am" */
export function formatDateTime(instant: string, timeZone: string): string {
  return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** Formats a `dueAt` or an `endAt`, without the time when that is the end of a day. */
export function formatEndTime(instant: string, timeZone: string): string {
  const date = formatDate(Date.parse(instant) - 1, timeZone);
  const isEndOfDay = formatDate(Date.parse(instant) + 1000, timeZone) !== date;
  return isEndOfDay ? date : formatDateTime(instant, timeZone);
}

/** "Mon 3 May", "Mon 3 May to Wed 5 May" or "Mon 3 May, 9:00 am to 1:00 pm" */
export function formatTimeRange(range: TimeRange, timeZone: string): string {
  const { startAt, endAt } = range;
  const { from, to, hasStartTime, hasEndTime } = getRangeDays(range, timeZone);
  if (from === to && (hasStartTime || hasEndTime))
    return `${formatDateTime(startAt, timeZone)} to ${formatTime(endAt, timeZone)}`;

  const start = hasStartTime ? formatDateTime(startAt, timeZone) : formatDate(startAt, timeZone);
  return from === to ? start : `${start} to ${formatEndTime(endAt, timeZone)}`;
}

/** "Hammer drill" or "Hammer drill and 2 more" */
export function summarizeNames([first, ...others]: { name: string }[]): string {
  const name = first?.name ?? "";
  return others.length === 0 ? name : `${name} and ${others.length} more`;
}
