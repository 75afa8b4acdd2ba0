import type { CalendarDate } from "@domain/calendar-dates";

function createFormatFunction(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
  return (date) => formatter.format(new Date(date));
}

/** "M" */
export const formatWeekdayInitial = createFormatFunction({ weekday: "narrow" });

/** "May 2027" */
export const formatMonth = createFormatFunction({ month: "long", year: "numeric" });

/** "Monday 3 May" */
export const formatLongDate = createFormatFunction({
  weekday: "long",
  day: "numeric",
  month: "long",
});
