import type { ReservationWindow } from "@domain/reservations";
import type { Reservation } from "@/libs/api/types";
import { groupItems } from "@/libs/grouping";

/** One member's reservations that share a range and a status. They show as one card. */
export interface ReservationGroup extends ReservationWindow {
  key: string;
  reservations: Reservation[];
}

export interface ReservationFilter {
  /** Undefined matches everyone. */
  memberId?: string;
  isPast: boolean;
}

/** True from `endAt` on, even before the server has closed the reservation. */
export function isPastReservation({ status, endAt }: ReservationWindow, now: string): boolean {
  return status !== "active" || endAt <= now;
}

/** Returns upcoming groups earliest first, and past groups latest first. */
export function listReservationGroups(
  reservations: Reservation[],
  filter: ReservationFilter,
  now: string,
): ReservationGroup[] {
  const matches = reservations.filter(
    (reservation) =>
      isPastReservation(reservation, now) === filter.isPast &&
      (filter.memberId === undefined || reservation.memberId === filter.memberId),
  );
  const reservationsByKey = groupItems(
    matches,
    ({ startAt, endAt, memberId, status }) => `${startAt} ${endAt} ${memberId} ${status}`,
  );
  const groups = [...reservationsByKey]
    .flatMap(([key, items]) => (items[0] ? { ...items[0], key, reservations: items } : []))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  return filter.isPast ? groups.reverse() : groups;
}
