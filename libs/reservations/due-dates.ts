import { getDayEnd, type CalendarDate } from "@domain/calendar-dates";
import {
  findNextReservation,
  getRangeDays,
  limitDueAt,
  type ReservationWindow,
} from "@domain/reservations";
import type { DateFormatter } from "@/libs/dates/date-formatter";

/** True from the start of the reservation's first day, so that a member can arrive early. */
export function isReadyForCheckOut(
  { startAt, endAt }: ReservationWindow,
  formatter: DateFormatter,
): boolean {
  return endAt > formatter.now && formatter.getDate(startAt) <= formatter.today;
}

/** Returns the reservation, among one asset's active ones, that a check-out to `memberId` would use. */
export function findOwnReservation(
  reservations: ReservationWindow[],
  memberId: string,
  formatter: DateFormatter,
): ReservationWindow | undefined {
  return reservations.find(
    (reservation) =>
      reservation.memberId === memberId && isReadyForCheckOut(reservation, formatter),
  );
}

/**
 * Returns a check-out's `dueAt`: the end of `dueDate`, or the end of the member's own reservation
 * on that day, and in any case before another member's next reservation.
 */
export function getDueAt(
  { dueDate, memberId }: { dueDate: CalendarDate | null; memberId: string },
  reservations: ReservationWindow[],
  formatter: DateFormatter,
): string | null {
  const { timeZone, now } = formatter;
  const own = findOwnReservation(reservations, memberId, formatter);
  const ownDays = own && getRangeDays(own, timeZone);
  const dueAt =
    own && ownDays?.hasEndTime && ownDays.to === dueDate
      ? own.endAt
      : dueDate && getDayEnd(dueDate, timeZone);
  return limitDueAt(dueAt, findNextReservation(reservations, now, memberId));
}

/** Returns the last day on which an asset can be due before another member's next reservation. */
export function getLatestDueDate(
  reservations: ReservationWindow[],
  memberId: string,
  formatter: DateFormatter,
): CalendarDate | undefined {
  const latestDueAt = getDueAt({ dueDate: null, memberId }, reservations, formatter);
  return latestDueAt ? formatter.getDate(latestDueAt) : undefined;
}

export function limitDueDate(
  dueDate: CalendarDate | null,
  latestDueDate: CalendarDate | undefined,
): CalendarDate | null {
  return latestDueDate && (dueDate === null || dueDate > latestDueDate) ? latestDueDate : dueDate;
}
