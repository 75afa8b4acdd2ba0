import { MAX_PAST_RESERVATION_COUNT } from "@domain/reservations";
import type { Reservation } from "@/libs/api/types";

/** Keeps what a full sync would return, so that the phone's copy does not grow with the history. */
export function prunePastReservations(reservations: Reservation[]): Reservation[] {
  const past = reservations.filter(({ status }) => status !== "active");
  if (past.length <= MAX_PAST_RESERVATION_COUNT) return reservations;

  past.sort((first, second) => (first.endAt < second.endAt ? 1 : -1));
  const pruned = new Set(past.slice(MAX_PAST_RESERVATION_COUNT));
  return reservations.filter((reservation) => !pruned.has(reservation));
}
