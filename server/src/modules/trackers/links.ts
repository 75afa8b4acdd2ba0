import { and, eq } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { trackers } from "../../db/schema/trackers.ts";

export async function unlinkAssetTracker(tx: Executor, asset: AssetRow): Promise<void> {
  await tx
    .update(trackers)
    .set({ assetId: null })
    .where(and(eq(trackers.orgId, asset.orgId), eq(trackers.assetId, asset.id)));
}
