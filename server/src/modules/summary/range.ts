import type { Executor } from "../../db/database.ts";
import {
  addCalendarDays,
  countDaysBetween,
  getDayStart,
  type CalendarDate,
} from "../../domain/calendar-dates.ts";
import { ApiError } from "../../http/errors.ts";
import { getOrganisation } from "../organisations/queries.ts";
import type { RangeQuery } from "./schemas.ts";

const MAX_DAY_COUNT = 731;

export interface SummaryRange {
  orgId: string;
  days: { date: CalendarDate; startAt: string }[];
  startAt: string;
  /** Exclusive, and not after now: an open check-out counts only for the time that has passed. */
  endAt: string;
}

export async function resolveRange(
  db: Executor,
  orgId: string,
  { from, to }: RangeQuery,
): Promise<SummaryRange> {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount > MAX_DAY_COUNT) {
    throw new ApiError(
      400,
      "range_too_long",
      `from and to span ${dayCount} days, which exceeds maximum ${MAX_DAY_COUNT}`,
      { limit: MAX_DAY_COUNT },
    );
  }

  const { timeZone } = await getOrganisation(db, orgId);
  const dates = Array.from({ length: dayCount }, (_, dayOffset) =>
    addCalendarDays(from, dayOffset),
  );
  const endMs = Math.min(Date.now(), Date.parse(getDayStart(addCalendarDays(to, 1), timeZone)));
  return {
    orgId,
    days: dates.map((date) => ({ date, startAt: getDayStart(date, timeZone) })),
    startAt: getDayStart(from, timeZone),
    endAt: new Date(endMs).toISOString(),
  };
}
