import { addCalendarDays, type CalendarDate } from "@domain/calendar-dates";
import type { DateFormatter } from "./date-formatter";

/** Both days are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentRange(today: CalendarDate, dayCount: number): DateRange {
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

export function formatDateRange({ from, to }: DateRange, formatter: DateFormatter): string {
  return from === to
    ? formatter.formatDate(from)
    : `${formatter.formatDate(from)} – ${formatter.formatDate(to)}`;
}
