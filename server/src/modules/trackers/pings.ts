import { subDays } from "date-fns";
import { lt } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { trackerPings, trackers } from "../../db/schema/trackers.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getPingChanges, isValidFix, type Ping } from "../../domain/trackers.ts";
import { lockAsset } from "../assets/locks.ts";
import { markAssetsChanged } from "./links.ts";
import { findTrackerByDevice, lockTracker } from "./queries.ts";
import type { Tracker } from "./schemas.ts";

const PING_RETENTION_DAYS = 30;

export interface DevicePing extends Ping {
  deviceId: string;
}

/** Returns whether the tracker changed. */
async function storePing(tx: Executor, tracker: Tracker, ping: Ping): Promise<boolean> {
  const { orgId, id: trackerId, assetId } = tracker;
  if (assetId) await lockAsset(tx, orgId, assetId);
  const row = await lockTracker(tx, tracker);
  // The link changed while this request waited for the locks, so the ping predates the change.
  if (!row || row.assetId !== assetId) return false;

  const now = new Date().toISOString();
  if (ping.fix && isValidFix(ping.fix, now)) {
    await tx
      .insert(trackerPings)
      .values({ orgId, trackerId, ...ping.fix, batteryPct: ping.batteryPct })
      .onConflictDoNothing();
  }

  const changedFields = getPingChanges(row, ping, now);
  if (Object.keys(changedFields).length === 0) return false;
  await tx
    .update(trackers)
    .set(changedFields)
    .where(matchRow(trackers, orgId, trackerId));
  if (assetId) await markAssetsChanged(tx, orgId, [assetId]);
  return true;
}

/** Ignores a `deviceId` that the organisation does not have. */
export async function recordPing(
  { db, changes }: Dependencies,
  orgId: string,
  ping: DevicePing,
): Promise<void> {
  const tracker = await findTrackerByDevice(db, orgId, ping.deviceId);
  if (!tracker) return;

  const hasChanged = await runInTransaction(db, (tx) => storePing(tx, tracker, ping));
  if (hasChanged) changes.publish(orgId, ["assets", "trackers"]);
}

export async function pruneTrackerPings({ db }: Dependencies, now: Date): Promise<void> {
  const cutoffAt = subDays(now, PING_RETENTION_DAYS).toISOString();
  await db.delete(trackerPings).where(lt(trackerPings.at, cutoffAt));
}
