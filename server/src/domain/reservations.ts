import type { AssetState } from "./asset-status.ts";
import { getCalendarDate, type CalendarDate } from "./calendar-dates.ts";
import type { Actor } from "./roles.ts";

/** A phone keeps every active reservation, and this many of the others. */
export const MAX_PAST_RESERVATION_COUNT = 1000;

export const RESERVATION_STATUSES = ["active", "fulfilled", "cancelled", "expired"] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** The range is half-open: it includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: string;
  endAt: string;
}

export interface ReservationWindow extends TimeRange {
  memberId: string;
  status: ReservationStatus;
}

/** A range in which an asset cannot be reserved. */
export interface BusyPeriod extends TimeRange {
  kind: "reservation" | "check_out";
  assetId: string;
  memberId: string;
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

/** Returns the first and the last day that `range` touches, and whether it begins and ends at midnight. */
export function getRangeDays(
  { startAt, endAt }: TimeRange,
  timeZone: string,
): { from: CalendarDate; to: CalendarDate; hasStartTime: boolean; hasEndTime: boolean } {
  const from = getCalendarDate(startAt, timeZone);
  const to = getCalendarDate(Date.parse(endAt) - 1, timeZone);
  return {
    from,
    to,
    hasStartTime: getCalendarDate(Date.parse(startAt) - 1, timeZone) === from,
    // A whole-day `dueAt` falls in the last second of its day.
    hasEndTime: getCalendarDate(Date.parse(endAt) + 1000, timeZone) === to,
  };
}

/**
 * Returns what keeps `reserverId` from reserving the asset: its active `reservations`, and another
 * member's check-out until `dueAt`. A check-out that is overdue or has no `dueAt` blocks nothing.
 */
export function listBusyPeriods(
  asset: Pick<AssetState, "holderId" | "custodyAt" | "dueAt"> & { id: string },
  reservations: readonly ReservationWindow[],
  reserverId: string | null,
  now: string,
): BusyPeriod[] {
  const { id: assetId, holderId, custodyAt, dueAt } = asset;
  const periods: BusyPeriod[] = [];
  if (holderId !== null && holderId !== reserverId && dueAt !== null && dueAt > now) {
    const startAt = custodyAt ?? now;
    periods.push({ kind: "check_out", assetId, memberId: holderId, startAt, endAt: dueAt });
  }
  for (const { status, memberId, startAt, endAt } of reservations) {
    if (status === "active")
      periods.push({ kind: "reservation", assetId, memberId, startAt, endAt });
  }
  return periods;
}

/** Members reserve and cancel for themselves, and admins for anyone. */
export function canManageReservation({ memberId }: { memberId: string }, actor: Actor): boolean {
  return actor.role === "admin" || memberId === actor.id;
}

/** Returns the reservation, among those of one asset, whose window contains `at`. */
export function findReservationAt<T extends ReservationWindow>(
  reservations: readonly T[],
  at: string,
): T | undefined {
  // Fulfilled and expired reservations count: an offline action is judged at the time it happened.
  return reservations.find(
    ({ status, startAt, endAt }) => status !== "cancelled" && startAt <= at && at < endAt,
  );
}

/** Returns the first active reservation that starts after `at` and is not that of `memberId`. */
export function findNextReservation<T extends ReservationWindow>(
  reservations: readonly T[],
  at: string,
  memberId: string | null,
): T | undefined {
  return reservations
    .filter(
      (reservation) =>
        reservation.status === "active" &&
        reservation.startAt > at &&
        reservation.memberId !== memberId,
    )
    .sort((first, second) => (first.startAt < second.startAt ? -1 : 1))[0];
}

/** Returns `dueAt`, or the last millisecond before `nextReservation` when `dueAt` is later or null. */
export function limitDueAt(
  dueAt: string | null,
  nextReservation: ReservationWindow | undefined,
): string | null {
  if (!nextReservation || (dueAt !== null && dueAt <= nextReservation.startAt)) return dueAt;
  return new Date(Date.parse(nextReservation.startAt) - 1).toISOString();
}
