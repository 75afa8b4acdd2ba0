import { inArray } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { members } from "../../db/schema/members.ts";
import { reservations } from "../../db/schema/reservations.ts";
import type { Dependencies } from "../../dependencies.ts";
import { canManageReservation } from "../../domain/reservations.ts";
import { ForbiddenError, NotFoundError, ValidationError } from "../../http/errors.ts";
import { lockAssets } from "../assets/locks.ts";
import { assertActiveMember } from "../members/queries.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { assertAvailable } from "./availability.ts";
import { closeReservations } from "./closing.ts";
import { insertReservations, selectReservations } from "./queries.ts";
import type { Reservation, ReservationBody } from "./schemas.ts";

function assertCanManage(auth: MemberAuth, memberId: string): void {
  if (!canManageReservation({ memberId }, { id: auth.memberId, role: auth.role }))
    throw new ForbiddenError(
      `member ${auth.memberId} may not manage reservations of member ${memberId}`,
    );
}

/** A concurrent deactivation waits for this lock, and then cancels the new reservations too. */
async function lockActiveMember(tx: Executor, orgId: string, memberId: string): Promise<void> {
  await tx
    .select({ id: members.id })
    .from(members)
    .where(matchRow(members, orgId, memberId))
    .for("share");
  await assertActiveMember(tx, orgId, memberId);
}

export async function createReservations(
  { db, changes }: Dependencies,
  auth: MemberAuth,
  { assetIds, startAt, endAt, memberId = auth.memberId }: ReservationBody,
): Promise<Reservation[]> {
  const { orgId } = auth;
  const now = new Date().toISOString();
  if (endAt <= now)
    throw new ValidationError("endAt", `${endAt} is not after the current time ${now}`);
  assertCanManage(auth, memberId);

  const range = { orgId, memberId, startAt, endAt };
  const created = await runInTransaction(db, async (tx) => {
    const assets = await lockAssets(tx, orgId, assetIds);
    await lockActiveMember(tx, orgId, memberId);
    await assertAvailable(tx, assets, range, now);
    return insertReservations(
      tx,
      assetIds.map((assetId) => ({ ...range, assetId })),
    );
  });
  changes.publish(orgId, ["reservations"]);
  return created;
}

/** A reservation that is no longer active stays as it is, so the request can be repeated. */
export async function cancelReservations(
  dependencies: Dependencies,
  auth: MemberAuth,
  reservationIds: string[],
): Promise<Reservation[]> {
  const isRequested = inArray(reservations.id, reservationIds);
  const requested = await selectReservations(dependencies.db, auth.orgId, isRequested);
  for (const reservationId of reservationIds) {
    const reservation = requested.find(({ id }) => id === reservationId);
    if (!reservation) throw new NotFoundError("reservation", reservationId);
    assertCanManage(auth, reservation.memberId);
  }

  await closeReservations(dependencies, auth.orgId, requested, new Date().toISOString());
  return selectReservations(dependencies.db, auth.orgId, isRequested);
}
