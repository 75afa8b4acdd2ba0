import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { trackers, type TrackerRow } from "../../db/schema/trackers.ts";
import { NotFoundError } from "../../http/errors.ts";
import type { Tracker } from "./schemas.ts";

const { fixCutoffAt, ...publicColumns } = getTableColumns(trackers);

export function listTrackers(db: Executor, orgId: string): Promise<Tracker[]> {
  return db
    .select(publicColumns)
    .from(trackers)
    .where(eq(trackers.orgId, orgId))
    .orderBy(trackers.deviceId);
}

export async function getTracker(db: Executor, orgId: string, trackerId: string): Promise<Tracker> {
  const [tracker] = await db
    .select(publicColumns)
    .from(trackers)
    .where(matchRow(trackers, orgId, trackerId));
  if (!tracker) throw new NotFoundError("tracker", trackerId);
  return tracker;
}

export async function findTrackerByDevice(
  db: Executor,
  orgId: string,
  deviceId: string,
): Promise<Tracker | undefined> {
  const [tracker] = await db
    .select(publicColumns)
    .from(trackers)
    .where(and(eq(trackers.orgId, orgId), sql`lower(${trackers.deviceId}) = lower(${deviceId})`));
  return tracker;
}

/** Lock the tracker's asset first. Returns undefined when the tracker has been removed. */
export async function lockTracker(
  tx: Executor,
  { orgId, id }: Tracker,
): Promise<TrackerRow | undefined> {
  const [row] = await tx
    .select()
    .from(trackers)
    .where(matchRow(trackers, orgId, id))
    .for("no key update");
  return row;
}
