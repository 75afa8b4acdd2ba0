export const RESERVATION_STATUSES = ["active", "fulfilled", "cancelled", "expired"] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** The range is half-open: it includes `startAt` and excludes `endAt`. */
export interface ReservationWindow {
  memberId: string;
  startAt: string;
  endAt: string;
  status: ReservationStatus;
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
