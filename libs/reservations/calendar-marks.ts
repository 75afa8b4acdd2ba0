import type { CalendarDate } from "@domain/calendar-dates";
import { getRangeDays, type BusyPeriod } from "@domain/reservations";

export interface DayMark {
  kind: BusyPeriod["kind"];
  isFirstDay: boolean;
  isLastDay: boolean;
  /** Some of the day may still be free. */
  isPartial: boolean;
}

export type FindDayMark = (date: CalendarDate) => DayMark | undefined;

/** Where several periods touch a day, one that takes the whole day gives its mark. */
export function createDayMarkLookup(
  periods: BusyPeriod[],
  { timeZone, now, today }: { timeZone: string; now: string; today: CalendarDate },
): FindDayMark {
  const spans = periods.map((period) => {
    const span = { kind: period.kind, ...getRangeDays(period, timeZone) };
    return period.startAt <= now ? { ...span, from: today, hasStartTime: false } : span;
  });

  return (date) => {
    const marks = spans
      .filter(({ from, to }) => from <= date && date <= to)
      .map(({ kind, from, to, hasStartTime, hasEndTime }) => ({
        kind,
        isFirstDay: date === from,
        isLastDay: date === to,
        isPartial: (date === from && hasStartTime) || (date === to && hasEndTime),
      }));
    return marks.find(({ isPartial }) => !isPartial) ?? marks[0];
  };
}
