import { and, eq, ne } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import { getFirstRow } from "../../db/rows.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { damageReports } from "../../db/schema/damage-reports.ts";
import { isOutOfService } from "../../domain/damage.ts";
import type { Transaction } from "../transactions/schemas.ts";
import { enqueueReserverEmails } from "./reserver-emails.ts";

/** `asset` is the locked row as it was before the damage `transaction`. */
export async function createDamageReport(
  tx: Executor,
  asset: AssetRow,
  transaction: Transaction,
  reporterId: string,
): Promise<void> {
  const fields = {
    // The phone chose this id, so it can queue the report's photos before the server has the report.
    id: transaction.clientId,
    orgId: asset.orgId,
    assetId: asset.id,
    transactionId: transaction.id,
    reporterId,
    description: transaction.notes ?? "",
    reportedAt: transaction.at,
  };
  const report = getFirstRow(await tx.insert(damageReports).values(fields).returning());
  if (!isOutOfService(asset)) await enqueueReserverEmails(tx, report);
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
