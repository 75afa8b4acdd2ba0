import { and, eq, ne } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { damageReports } from "../../db/schema/damage-reports.ts";
import type { Transaction } from "../transactions/schemas.ts";

/** `asset` is the locked row as it was before the damage `transaction`. */
export async function createDamageReport(
  tx: Executor,
  asset: AssetRow,
  transaction: Transaction,
  reporterId: string,
): Promise<void> {
  await tx.insert(damageReports).values({
    orgId: asset.orgId,
    assetId: asset.id,
    transactionId: transaction.id,
    reporterId,
    description: transaction.notes ?? "",
    reportedAt: transaction.at,
  });
}

/** Resolves the reports of an asset that is being retired. */
export async function closeAssetReports(tx: Executor, asset: AssetRow): Promise<void> {
  await tx
    .update(damageReports)
    .set({ status: "resolved", resolvedAt: NOW })
    .where(
      and(
        eq(damageReports.orgId, asset.orgId),
        eq(damageReports.assetId, asset.id),
        ne(damageReports.status, "resolved"),
      ),
    );
}
