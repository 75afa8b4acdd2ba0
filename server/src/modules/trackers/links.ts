import { and, eq, inArray } from "drizzle-orm";
import { CURRENT_XID } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import { assets, type AssetRow } from "../../db/schema/assets.ts";
import { trackers } from "../../db/schema/trackers.ts";
import { ApiError } from "../../http/errors.ts";
import { getAsset } from "../assets/queries.ts";

/** An asset includes its tracker's report, so clients must sync it again when the tracker changes. */
export async function markAssetsChanged(
  tx: Executor,
  orgId: string,
  assetIds: string[],
): Promise<void> {
  await tx
    .update(assets)
    .set({ syncXid: CURRENT_XID })
    .where(and(eq(assets.orgId, orgId), inArray(assets.id, assetIds)));
}

/** The caller holds the asset's lock. */
export async function assertAssetLinkable(
  tx: Executor,
  orgId: string,
  assetId: string,
): Promise<void> {
  const { status, trackerId } = await getAsset(tx, orgId, assetId);
  const details = { field: "assetId" };
  if (status === "retired")
    throw new ApiError(409, "asset_retired", `asset ${assetId} is retired`, details);
  if (trackerId) {
    const message = `asset ${assetId} is already linked to tracker ${trackerId}`;
    throw new ApiError(409, "asset_has_tracker", message, details);
  }
}

export async function unlinkAssetTracker(tx: Executor, asset: AssetRow): Promise<void> {
  await tx
    .update(trackers)
    .set({ assetId: null })
    .where(and(eq(trackers.orgId, asset.orgId), eq(trackers.assetId, asset.id)));
}
