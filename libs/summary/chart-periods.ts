import type { Schemas } from "@/libs/api/types";
import type { DateRange } from "@/libs/dates/date-ranges";

const MAX_DAILY_BAR_COUNT = 62;

export interface ChartPeriod extends DateRange {
  checkOutCount: number;
}

/** Returns one period per day, or one per month when there are too many days for a bar each. */
export function listChartPeriods(days: Schemas["Summary"]["days"]): ChartPeriod[] {
  const keyLength = (days.length > MAX_DAILY_BAR_COUNT ? "YYYY-MM" : "YYYY-MM-DD").length;
  const periods = new Map<string, ChartPeriod>();
  for (const { date, checkOutCount } of days) {
    const key = date.slice(0, keyLength);
    const period = periods.get(key) ?? { from: date, checkOutCount: 0 };
    periods.set(key, {
      from: period.from,
      to: date,
      checkOutCount: period.checkOutCount + checkOutCount,
    });
  }
  return [...periods.values()];
}
