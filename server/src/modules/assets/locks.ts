import { and, eq, inArray, sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { matchRow } from "../../db/rows.ts";
import { assets, type AssetRow } from "../../db/schema/assets.ts";
import { NotFoundError } from "../../http/errors.ts";

const selectAssetForUpdate = definePreparedQuery((db) =>
  db
    .select()
    .from(assets)
    .where(matchRow(assets, sql.placeholder("orgId"), sql.placeholder("assetId")))
    .for("no key update")
    .prepare("lock_asset"),
);

/** Every write to an asset, its reservations or its damage reports takes this lock first. */
export async function lockAsset(tx: Executor, orgId: string, assetId: string): Promise<AssetRow> {
  const [asset] = await selectAssetForUpdate(tx).execute({ orgId, assetId });
  if (!asset) throw new NotFoundError("asset", assetId);
  return asset;
}

export async function lockAssets(
  tx: Executor,
  orgId: string,
  assetIds: string[],
): Promise<AssetRow[]> {
  // A fixed order keeps two requests with overlapping assetIds from deadlocking.
  const rows = await tx
    .select()
    .from(assets)
    .where(and(eq(assets.orgId, orgId), inArray(assets.id, assetIds)))
    .orderBy(assets.id)
    .for("no key update");

  const foundIds = new Set(rows.map((row) => row.id));
  const missingId = assetIds.find((assetId) => !foundIds.has(assetId));
  if (missingId) throw new NotFoundError("asset", missingId);
  return rows;
}
