import { countDaysBetween, getCalendarDate, type CalendarDate } from "@domain/calendar-dates";
import { formatCount } from "@/libs/text";

const MINUTE_MS = 60_000;

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "short" },
  date: { day: "numeric", month: "short" },
  weekdayDate: { weekday: "short", day: "numeric", month: "short" },
  yearDate: { day: "numeric", month: "short", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInZone(instant: string, formatName: FormatName, timeZone: string): string {
  const key = `${formatName} ${timeZone}`;
  const formatter =
    formatterCache.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[formatName], timeZone });
  formatterCache.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** Formats in the device's locale and the organisation's time zone, relative to `now`. */
export class DateFormatter {
  readonly today: CalendarDate;

  constructor(
    readonly timeZone: string,
    readonly now: string,
  ) {
    this.today = this.getDate(now);
  }

  getDate(instant: string | number): CalendarDate {
    return getCalendarDate(instant, this.timeZone);
  }

  /** "9:15 AM" */
  formatTime(instant: string): string {
    return formatInZone(instant, "time", this.timeZone);
  }

  /** "7 May" or "Fri 7 May". A date in another year is "7 May 2026". */
  formatDate(date: CalendarDate, formatName: "date" | "weekdayDate" = "date"): string {
    const isCurrentYear = date.slice(0, 4) === this.today.slice(0, 4);
    return formatInZone(date, isCurrentYear ? formatName : "yearDate", "UTC");
  }

  /** "yesterday", "today", "tomorrow", "Fri" within the coming week, otherwise "7 May". */
  formatRelativeDate(date: CalendarDate): string {
    const dayOffset = countDaysBetween(this.today, date);
    const isInComingWeek = dayOffset > 0 && dayOffset < 7;
    return (
      RELATIVE_DAY_NAMES[dayOffset] ??
      (isInComingWeek ? formatInZone(date, "weekday", "UTC") : this.formatDate(date))
    );
  }

  /** "yesterday", "today", "tomorrow", otherwise "Fri 7 May". */
  formatDay(date: CalendarDate): string {
    return (
      RELATIVE_DAY_NAMES[countDaysBetween(this.today, date)] ?? this.formatDate(date, "weekdayDate")
    );
  }

  /** "today, 9:15 AM" or "Fri 7 May, 9:15 AM" */
  formatDateTime(instant: string): string {
    return `${this.formatDay(this.getDate(instant))}, ${this.formatTime(instant)}`;
  }

  /** Like `formatDateTime`, without the time when `dueAt` is the end of its day. */
  formatDueAt(dueAt: string): string {
    const date = this.getDate(dueAt);
    const isEndOfDay = this.getDate(Date.parse(dueAt) + 1000) !== date;
    return isEndOfDay ? this.formatDay(date) : this.formatDateTime(dueAt);
  }

  /** The time from `instant` to now: "5 min", "3 h" or "2 days". */
  formatElapsedTime(instant: string): string {
    const minuteCount = Math.max(
      1,
      Math.floor((Date.parse(this.now) - Date.parse(instant)) / MINUTE_MS),
    );
    if (minuteCount < 60) return `${minuteCount} min`;
    if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h`;
    return formatCount(Math.max(1, countDaysBetween(this.getDate(instant), this.today)), "day");
  }

  /** "just now" or "5 min ago" */
  formatAge(instant: string): string {
    return Date.parse(this.now) - Date.parse(instant) < MINUTE_MS
      ? "just now"
      : `${this.formatElapsedTime(instant)} ago`;
  }
}
