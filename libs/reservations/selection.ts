import {
  addCalendarDays,
  getDayStart,
  getInstant,
  type CalendarDate,
  type ClockTime,
} from "@domain/calendar-dates";
import type { TimeRange } from "@domain/reservations";
import type { DateRange } from "@/libs/dates/date-ranges";

/** `start` applies to the first day, and `end` to the last. */
export interface ClockTimes {
  start: ClockTime;
  end: ClockTime;
}

/** A later `date` extends a selection of one day. Any other starts a new selection. */
export function selectDate(selection: DateRange | null, date: CalendarDate): DateRange {
  const isExtension =
    selection !== null && selection.from === selection.to && date > selection.from;
  return { from: isExtension ? selection.from : date, to: date };
}

/** Null `times` means whole days. */
export function toTimeRange(
  { from, to }: DateRange,
  times: ClockTimes | null,
  { timeZone, now }: { timeZone: string; now: string },
): TimeRange {
  const startAt = times ? getInstant(from, times.start, timeZone) : getDayStart(from, timeZone);
  const endAt = times
    ? getInstant(to, times.end, timeZone)
    : getDayStart(addCalendarDays(to, 1), timeZone);
  // A start in the past would turn this morning's unsent check-outs into conflicts.
  return { startAt: startAt < now ? now : startAt, endAt };
}
