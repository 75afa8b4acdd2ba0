import type { AssetState } from "./asset-status.ts";
import type { ReservationWindow } from "./reservations.ts";

export interface DueDateLimit<Reservation> {
  latestDueAt: string;
  reservation: Reservation;
}

/**
 * Returns how late a held asset's due date can be set, or null when no other member has reserved it.
 * A due date that already reaches into the reservation can be kept or shortened.
 */
export function findDueDateLimit<T extends ReservationWindow>(
  { holderId, dueAt }: Pick<AssetState, "holderId" | "dueAt">,
  reservations: readonly T[],
  now: string,
): DueDateLimit<T> | null {
  const [reservation] = reservations
    .filter(
      ({ status, memberId, endAt }) => status === "active" && memberId !== holderId && endAt > now,
    )
    .sort((first, second) => (first.startAt < second.startAt ? -1 : 1));
  if (!reservation) return null;

  const lastFreeAt = new Date(Date.parse(reservation.startAt) - 1).toISOString();
  return { reservation, latestDueAt: dueAt !== null && dueAt > lastFreeAt ? dueAt : lastFreeAt };
}

export function isWithinLimit(
  dueAt: string | null,
  { latestDueAt, reservation }: DueDateLimit<ReservationWindow>,
): boolean {
  // Ranges are half-open, so a dueAt equal to startAt does not overlap.
  return dueAt !== null && (dueAt <= latestDueAt || dueAt === reservation.startAt);
}
