import { and, desc, eq, exists, gt, inArray, isNull, lt, lte, or, type SQL } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { reservations } from "../../db/schema/reservations.ts";
import { transactions } from "../../db/schema/transactions.ts";
import type { Dependencies } from "../../dependencies.ts";
import { splitIntoBatches } from "../../domain/batches.ts";
import { lockAssets } from "../assets/locks.ts";
import { selectReservations, updateReservations } from "./queries.ts";
import type { Reservation } from "./schemas.ts";

/** Matches a reservation whose member, by the history, held the asset at `startAt` or received it before `endAt`. */
function matchHeldInWindow(db: Executor): SQL | undefined {
  const selectReceivers = (...conditions: SQL[]) =>
    db
      .select({ toMemberId: transactions.toMemberId })
      .from(transactions)
      .where(
        and(
          eq(transactions.assetId, reservations.assetId),
          inArray(transactions.type, ["check_out", "check_in", "handoff"]),
          isNull(transactions.conflict),
          ...conditions,
        ),
      );

  const holderAtStart = selectReceivers(lte(transactions.at, reservations.startAt))
    .orderBy(desc(transactions.at), desc(transactions.sequence))
    .limit(1);
  const transfersToMember = selectReceivers(
    gt(transactions.at, reservations.startAt),
    lt(transactions.at, reservations.endAt),
    eq(transactions.toMemberId, reservations.memberId),
  );
  return or(eq(reservations.memberId, holderAtStart), exists(transfersToMember));
}

/**
 * Gives the active reservations among `targets` their final status. A used one is fulfilled, and
 * ends at `now` at the latest. An unused one is expired after its `endAt`, and cancelled before.
 */
export async function closeReservations(
  { db, changes }: Dependencies,
  orgId: string,
  targets: Reservation[],
  now: string,
): Promise<void> {
  const ids = targets.map(({ id }) => id);
  const assetIds = targets.map(({ assetId }) => assetId);
  const isActive = and(inArray(reservations.id, ids), eq(reservations.status, "active"));
  const hasEnded = and(isActive, lte(reservations.endAt, now));
  const hasStarted = and(isActive, lt(reservations.startAt, now));

  await runInTransaction(db, async (tx) => {
    const isUsed = matchHeldInWindow(tx);
    await lockAssets(tx, orgId, assetIds);
    // Each statement takes its rows from those that the previous ones left active.
    await updateReservations(tx, orgId, and(hasEnded, isUsed), { status: "fulfilled" });
    await updateReservations(tx, orgId, hasEnded, { status: "expired" });
    await updateReservations(tx, orgId, and(hasStarted, isUsed), {
      status: "fulfilled",
      endAt: now,
    });
    await updateReservations(tx, orgId, isActive, { status: "cancelled" });
  });
  changes.publish(orgId, ["reservations"]);
}

export async function closeEndedReservations(dependencies: Dependencies, now: Date): Promise<void> {
  const { db } = dependencies;
  const hasEnded = and(
    eq(reservations.status, "active"),
    lte(reservations.endAt, now.toISOString()),
  );
  const organisations = await db
    .selectDistinct({ orgId: reservations.orgId })
    .from(reservations)
    .where(hasEnded);

  for (const { orgId } of organisations) {
    const ended = await selectReservations(db, orgId, hasEnded);
    // Batches keep the asset locks short, so that check-outs do not wait for the job.
    for (const batch of splitIntoBatches(ended)) {
      await closeReservations(dependencies, orgId, batch, now.toISOString());
    }
  }
}

/** An offline check-out or handoff can arrive after the `reservation` that covers it has expired. */
export async function fulfilExpiredReservation(
  tx: Executor,
  reservation: Reservation | undefined,
  receiverId: string | null,
): Promise<void> {
  if (reservation?.status !== "expired" || reservation.memberId !== receiverId) return;
  await updateReservations(tx, reservation.orgId, eq(reservations.id, reservation.id), {
    status: "fulfilled",
  });
}
