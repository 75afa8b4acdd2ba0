import { and, eq, gt, type SQL } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { reservations } from "../../db/schema/reservations.ts";

async function cancelReservations(tx: Executor, orgId: string, condition: SQL): Promise<void> {
  await tx
    .update(reservations)
    .set({ status: "cancelled" })
    .where(
      and(
        eq(reservations.orgId, orgId),
        eq(reservations.status, "active"),
        gt(reservations.endAt, NOW),
        condition,
      ),
    );
}

export function cancelAssetReservations(tx: Executor, asset: AssetRow): Promise<void> {
  return cancelReservations(tx, asset.orgId, eq(reservations.assetId, asset.id));
}

export function cancelMemberReservations(
  tx: Executor,
  orgId: string,
  memberId: string,
): Promise<void> {
  return cancelReservations(tx, orgId, eq(reservations.memberId, memberId));
}
