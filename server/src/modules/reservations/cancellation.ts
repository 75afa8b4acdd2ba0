import { and, eq, gt, type SQL } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { reservations } from "../../db/schema/reservations.ts";
import { updateReservations } from "./queries.ts";

function cancelUpcomingReservations(tx: Executor, orgId: string, condition: SQL): Promise<void> {
  const isUpcoming = and(eq(reservations.status, "active"), gt(reservations.endAt, NOW));
  return updateReservations(tx, orgId, and(isUpcoming, condition), { status: "cancelled" });
}

export function cancelAssetReservations(tx: Executor, asset: AssetRow): Promise<void> {
  return cancelUpcomingReservations(tx, asset.orgId, eq(reservations.assetId, asset.id));
}

export function cancelMemberReservations(
  tx: Executor,
  orgId: string,
  memberId: string,
): Promise<void> {
  return cancelUpcomingReservations(tx, orgId, eq(reservations.memberId, memberId));
}
