import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { reservations } from "../../db/schema/reservations.ts";
import { openSyncWindow } from "../../db/sync-cursor.ts";
import { findReservationAt } from "../../domain/reservations.ts";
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

export async function listReservations(
  db: Executor,
  orgId: string,
  since?: string,
): Promise<SyncPage<Reservation>> {
  const { condition, ...page } = await openSyncWindow(db, reservations, since);
  const items = await db
    .select(publicColumns)
    .from(reservations)
    .where(and(eq(reservations.orgId, orgId), condition));
  return { ...page, items };
}
