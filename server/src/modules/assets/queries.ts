import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { matchRow } from "../../db/rows.ts";
import { assets } from "../../db/schema/assets.ts";
import { trackers } from "../../db/schema/trackers.ts";
import { openSyncWindow } from "../../db/sync-cursor.ts";
import { getLatestPosition } from "../../domain/positions.ts";
import { normalizeTagCode } from "../../domain/tag-codes.ts";
import { NotFoundError } from "../../http/errors.ts";
import type { SyncPage } from "../../http/schemas.ts";
import type { Asset } from "./schemas.ts";

const { clientId, normalizedTagCode, photoId, syncXid, ...publicColumns } = getTableColumns(assets);

function selectAssets(db: Executor, condition: SQL | undefined) {
  const tracker = {
    id: trackers.id,
    lat: trackers.lastLat,
    lng: trackers.lastLng,
    at: trackers.lastReportAt,
    batteryPct: trackers.batteryPct,
  };
  return db
    .select({ fields: publicColumns, photoId, tracker })
    .from(assets)
    .leftJoin(trackers, eq(trackers.assetId, assets.id))
    .where(condition);
}

type SelectedRow = Awaited<ReturnType<typeof selectAssets>>[number];

function toTrackerReport(tracker: SelectedRow["tracker"]): Asset["trackerReport"] {
  if (!tracker) return null;
  const { lat, lng, at, batteryPct } = tracker;
  return lat === null || lng === null || at === null ? null : { lat, lng, at, batteryPct };
}

function toAsset({ fields, photoId, tracker }: SelectedRow): Asset {
  const trackerReport = toTrackerReport(tracker);
  // Copying `fields` with a spread would add a fifth to the time of a full sync.
  return Object.assign(fields, {
    photoUrl: photoId && `/photos/${photoId}`,
    trackerId: tracker?.id ?? null,
    trackerReport,
    position: getLatestPosition(fields, trackerReport),
  });
}

const selectAssetById = definePreparedQuery((db) =>
  selectAssets(db, matchRow(assets, sql.placeholder("orgId"), sql.placeholder("assetId"))).prepare(
    "select_asset",
  ),
);

export async function getAsset(db: Executor, orgId: string, assetId: string): Promise<Asset> {
  const [row] = await selectAssetById(db).execute({ orgId, assetId });
  if (!row) throw new NotFoundError("asset", assetId);
  return toAsset(row);
}

export async function findAssetByTag(
  db: Executor,
  orgId: string,
  tagCode: string,
): Promise<Asset | undefined> {
  const [row] = await selectAssets(
    db,
    and(eq(assets.orgId, orgId), eq(assets.normalizedTagCode, normalizeTagCode(tagCode))),
  );
  return row && toAsset(row);
}

/** Includes retired assets, so that their tags scan as retired and their history keeps its names. */
export async function listAssets(
  db: Executor,
  orgId: string,
  since?: string,
): Promise<SyncPage<Asset>> {
  const { condition, ...page } = await openSyncWindow(db, assets, since);
  const rows = await selectAssets(db, and(eq(assets.orgId, orgId), condition));
  return { ...page, items: rows.map(toAsset) };
}
