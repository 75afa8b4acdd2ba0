import { and, eq, gt, inArray } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { members } from "../../db/schema/members.ts";
import { reservations } from "../../db/schema/reservations.ts";
import {
  hasOverlap,
  listBusyPeriods,
  type BusyPeriod,
  type TimeRange,
} from "../../domain/reservations.ts";
import { ApiError } from "../../http/errors.ts";
import { selectReservations } from "./queries.ts";

interface RequestedRange extends TimeRange {
  orgId: string;
  memberId: string;
}

async function createOverlapError(
  tx: Executor,
  orgId: string,
  periods: (BusyPeriod & { assetName: string })[],
): Promise<ApiError> {
  const memberIds = [...new Set(periods.map(({ memberId }) => memberId))];
  const memberRows = await tx
    .select({ id: members.id, displayName: members.displayName })
    .from(members)
    .where(and(eq(members.orgId, orgId), inArray(members.id, memberIds)));
  const namesById = new Map(memberRows.map(({ id, displayName }) => [id, displayName]));

  const overlaps = periods.map((period) => ({
    ...period,
    memberName: namesById.get(period.memberId),
  }));
  const descriptions = overlaps.map(
    ({ kind, assetName, memberName, startAt, endAt }) =>
      `${kind} of asset "${assetName}" by member "${memberName}" from ${startAt} to ${endAt}`,
  );
  return new ApiError(409, "reservation_overlap", `range overlaps ${descriptions.join("; ")}`, {
    overlaps,
  });
}

/** `assets` must come from `lockAssets` in the same database transaction. */
export async function assertAvailable(
  tx: Executor,
  assets: AssetRow[],
  range: RequestedRange,
  now: string,
): Promise<void> {
  const retiredAsset = assets.find(({ status }) => status === "retired");
  if (retiredAsset) {
    const { id: assetId, name: assetName } = retiredAsset;
    throw new ApiError(409, "asset_retired", `asset ${assetId} is retired`, { assetId, assetName });
  }

  const candidates = await selectReservations(
    tx,
    range.orgId,
    and(
      inArray(
        reservations.assetId,
        assets.map(({ id }) => id),
      ),
      gt(reservations.endAt, range.startAt),
    ),
  );
  const overlaps = assets.flatMap((asset) => {
    const assetReservations = candidates.filter(({ assetId }) => assetId === asset.id);
    return listBusyPeriods(asset, assetReservations, range.memberId, now)
      .filter((period) => hasOverlap(period, range))
      .map((period) => ({ ...period, assetName: asset.name }));
  });
  if (overlaps.length > 0) throw await createOverlapError(tx, range.orgId, overlaps);
}
