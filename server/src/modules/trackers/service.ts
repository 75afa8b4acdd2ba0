import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { trackers } from "../../db/schema/trackers.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getRelinkChanges } from "../../domain/trackers.ts";
import { ApiError, NotFoundError } from "../../http/errors.ts";
import { lockAsset, lockAssets } from "../assets/locks.ts";
import { getAsset } from "../assets/queries.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import { assertAssetLinkable, markAssetsChanged } from "./links.ts";
import { findTrackerByDevice, getTracker, lockTracker } from "./queries.ts";
import type { LinkTrackerBody, Tracker } from "./schemas.ts";

/** The organisation lock keeps a tracker from moving to another asset before its asset is locked. */
async function runLinkChange<Result>(
  { db, changes }: Dependencies,
  orgId: string,
  operation: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(db, async (tx) => {
    await lockOrganisation(tx, orgId);
    return operation(tx);
  });
  changes.publish(orgId, ["assets", "trackers"]);
  return result;
}

async function insertTracker(tx: Executor, orgId: string, body: LinkTrackerBody): Promise<Tracker> {
  await lockAsset(tx, orgId, body.assetId);
  await assertAssetLinkable(tx, orgId, body.assetId);
  const { id } = getFirstRow(
    await tx
      .insert(trackers)
      .values({ ...body, orgId })
      .returning({ id: trackers.id }),
  );
  await markAssetsChanged(tx, orgId, [body.assetId]);
  return getTracker(tx, orgId, id);
}

async function moveTracker(tx: Executor, tracker: Tracker, assetId: string): Promise<Tracker> {
  if (tracker.assetId === assetId) return tracker;

  const { orgId, id } = tracker;
  const assetIds = tracker.assetId ? [tracker.assetId, assetId] : [assetId];
  await lockAssets(tx, orgId, assetIds);
  await assertAssetLinkable(tx, orgId, assetId);
  const row = await lockTracker(tx, tracker);
  if (!row) throw new NotFoundError("tracker", id);

  await tx
    .update(trackers)
    .set({ assetId, ...getRelinkChanges(row, new Date().toISOString()) })
    .where(matchRow(trackers, orgId, id));
  await markAssetsChanged(tx, orgId, assetIds);
  return getTracker(tx, orgId, id);
}

/** A known `deviceId` is accepted unless it is linked to another asset. */
export function linkTracker(
  dependencies: Dependencies,
  orgId: string,
  body: LinkTrackerBody,
): Promise<Tracker> {
  return runLinkChange(dependencies, orgId, async (tx) => {
    const tracker = await findTrackerByDevice(tx, orgId, body.deviceId);
    if (!tracker) return insertTracker(tx, orgId, body);

    if (tracker.assetId && tracker.assetId !== body.assetId) {
      const { id: assetId, name: assetName } = await getAsset(tx, orgId, tracker.assetId);
      const message = `deviceId ${body.deviceId} is already linked to asset ${assetId}`;
      throw new ApiError(409, "duplicate_device", message, {
        field: "deviceId",
        assetId,
        assetName,
      });
    }
    return moveTracker(tx, tracker, body.assetId);
  });
}

export function relinkTracker(
  dependencies: Dependencies,
  orgId: string,
  trackerId: string,
  assetId: string,
): Promise<Tracker> {
  return runLinkChange(dependencies, orgId, async (tx) =>
    moveTracker(tx, await getTracker(tx, orgId, trackerId), assetId),
  );
}

export function removeTracker(
  dependencies: Dependencies,
  orgId: string,
  trackerId: string,
): Promise<void> {
  return runLinkChange(dependencies, orgId, async (tx) => {
    const { assetId } = await getTracker(tx, orgId, trackerId);
    if (assetId) {
      await lockAsset(tx, orgId, assetId);
      await markAssetsChanged(tx, orgId, [assetId]);
    }
    await tx.delete(trackers).where(matchRow(trackers, orgId, trackerId));
  });
}
