import { and, eq } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { assets, type AssetRow } from "../../db/schema/assets.ts";
import { damageReports } from "../../db/schema/damage-reports.ts";
import type { Dependencies } from "../../dependencies.ts";
import { canChangeReportStatus, getDamageStatus } from "../../domain/damage.ts";
import { ApiError } from "../../http/errors.ts";
import { lockAsset } from "../assets/locks.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { appendServerTransaction, checkInIfHeld } from "../transactions/append.ts";
import { getReport } from "./queries.ts";
import type { DamageReport, UpdateReportBody } from "./schemas.ts";

/** Gives the locked `asset` the status of its reports, after `change` was stored on one of them. */
async function applyReportsToAsset(
  tx: Executor,
  asset: AssetRow,
  actorId: string,
  change: UpdateReportBody,
): Promise<void> {
  const reports = await tx
    .selectDistinct({ status: damageReports.status })
    .from(damageReports)
    .where(and(eq(damageReports.orgId, asset.orgId), eq(damageReports.assetId, asset.id)));
  const damageStatus = getDamageStatus(reports.map(({ status }) => status));

  if (damageStatus === null) {
    await appendServerTransaction(tx, await checkInIfHeld(tx, asset, actorId), {
      type: "repair_done",
      actorId,
      notes: change.resolutionNote ?? null,
    });
    return;
  }

  if (change.status === "in_repair") await checkInIfHeld(tx, asset, actorId);
  if (damageStatus !== asset.status) {
    await tx
      .update(assets)
      .set({ status: damageStatus, statusChangedAt: NOW })
      .where(matchRow(assets, asset.orgId, asset.id));
  }
}

/** Repeating the report's current status changes nothing, so a request is safe to retry. */
export async function changeReportStatus(
  tx: Executor,
  { orgId, memberId }: Pick<MemberAuth, "orgId" | "memberId">,
  reportId: string,
  change: UpdateReportBody,
): Promise<void> {
  const { assetId } = await getReport(tx, orgId, reportId);
  const asset = await lockAsset(tx, orgId, assetId);
  // The status is read under the lock, because another request may have changed it meanwhile.
  const { status } = await getReport(tx, orgId, reportId);
  if (status === change.status) return;
  if (!canChangeReportStatus(status, change.status)) {
    throw new ApiError(
      409,
      "invalid_transition",
      `status of damage report ${reportId} cannot change from ${status} to ${change.status}`,
    );
  }

  const resolution = change.status === "resolved" ? { resolvedAt: NOW, resolverId: memberId } : {};
  await tx
    .update(damageReports)
    .set({ ...change, ...resolution })
    .where(matchRow(damageReports, orgId, reportId));
  await applyReportsToAsset(tx, asset, memberId, change);
}

export async function updateReport(
  { db, changes }: Dependencies,
  auth: MemberAuth,
  reportId: string,
  body: UpdateReportBody,
): Promise<DamageReport> {
  await runInTransaction(db, (tx) => changeReportStatus(tx, auth, reportId, body));
  changes.publish(auth.orgId, ["assets", "history", "damage"]);
  return getReport(db, auth.orgId, reportId);
}
