import { and, desc, eq, getTableColumns, gt, inArray, ne, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { reservations, type ReservationRow } from "../../db/schema/reservations.ts";
import { openSyncWindow } from "../../db/sync-cursor.ts";
import { findReservationAt, MAX_PAST_RESERVATION_COUNT } from "../../domain/reservations.ts";
import type { SyncPage } from "../../http/schemas.ts";
import type { Reservation } from "./schemas.ts";

const { syncXid, ...publicColumns } = getTableColumns(reservations);

const selectReservationsEndingAfter = definePreparedQuery((db) =>
  db
    .select(publicColumns)
    .from(reservations)
    .where(
      and(
        eq(reservations.orgId, sql.placeholder("orgId")),
        eq(reservations.assetId, sql.placeholder("assetId")),
        gt(reservations.endAt, sql.placeholder("at")),
      ),
    )
    .prepare("select_reservations_ending_after"),
);

export async function findAssetReservationAt(
  db: Executor,
  asset: AssetRow,
  at: string,
): Promise<Reservation | undefined> {
  return findReservationAt(
    await selectReservationsEndingAfter(db).execute({ orgId: asset.orgId, assetId: asset.id, at }),
    at,
  );
}

export function selectReservations(
  db: Executor,
  orgId: string,
  condition: SQL | undefined,
): Promise<Reservation[]> {
  return db
    .select(publicColumns)
    .from(reservations)
    .where(and(eq(reservations.orgId, orgId), condition))
    .orderBy(reservations.startAt);
}

function selectActiveAndRecent(db: Executor, orgId: string): Promise<Reservation[]> {
  const selectByStatus = (statusCondition: SQL) =>
    db
      .select(publicColumns)
      .from(reservations)
      .where(and(eq(reservations.orgId, orgId), statusCondition));

  return selectByStatus(eq(reservations.status, "active")).unionAll(
    selectByStatus(ne(reservations.status, "active"))
      .orderBy(desc(reservations.endAt))
      .limit(MAX_PAST_RESERVATION_COUNT),
  );
}

export async function listReservations(
  db: Executor,
  orgId: string,
  since?: string,
): Promise<SyncPage<Reservation>> {
  const { condition, ...page } = await openSyncWindow(db, reservations, since);
  const items = page.isFullSync
    ? await selectActiveAndRecent(db, orgId)
    : await selectReservations(db, orgId, condition);
  return { ...page, items };
}

export function insertReservations(
  tx: Executor,
  rows: (typeof reservations.$inferInsert)[],
): Promise<Reservation[]> {
  return tx.insert(reservations).values(rows).returning(publicColumns);
}

export async function updateReservations(
  tx: Executor,
  orgId: string,
  condition: SQL | undefined,
  changes: Partial<Pick<ReservationRow, "status" | "endAt" | "reminderSentAt">>,
): Promise<void> {
  // Lock in id order: two updates with overlapping rows would otherwise deadlock.
  const lockedIds = tx
    .select({ id: reservations.id })
    .from(reservations)
    .where(and(eq(reservations.orgId, orgId), condition))
    .orderBy(reservations.id)
    .for("no key update");
  await tx
    .update(reservations)
    .set(changes)
    .where(and(eq(reservations.orgId, orgId), inArray(reservations.id, lockedIds)));
}
