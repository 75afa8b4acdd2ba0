import { and, eq, gt } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { assets, type AssetRow } from "../../db/schema/assets.ts";
import { reservations } from "../../db/schema/reservations.ts";
import type { Dependencies } from "../../dependencies.ts";
import { canManageCustody } from "../../domain/action-rules.ts";
import { findDueDateLimit, isWithinLimit } from "../../domain/due-dates.ts";
import { ApiError, ForbiddenError, ValidationError } from "../../http/errors.ts";
import { lockAsset } from "../assets/locks.ts";
import { getAsset } from "../assets/queries.ts";
import type { Asset } from "../assets/schemas.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import type { DueDateBody } from "./schemas.ts";

function assertCustody(
  asset: AssetRow,
  { memberId, role }: MemberAuth,
  { expectedCustodyId }: DueDateBody,
): void {
  if (asset.holderId === null)
    throw new ApiError(409, "asset_not_held", `asset ${asset.id} has no holder`);
  if (expectedCustodyId && expectedCustodyId !== asset.custodyId) {
    const message = `expectedCustodyId differs from custodyId ${asset.custodyId} of asset ${asset.id}`;
    throw new ApiError(409, "stale_action", message);
  }
  if (!canManageCustody(asset, { id: memberId, role }))
    throw new ForbiddenError(`member ${memberId} is not the holder of asset ${asset.id}`);
}

async function assertBeforeReservations(
  tx: Executor,
  asset: AssetRow,
  dueAt: string | null,
  now: string,
): Promise<void> {
  const assetReservations = await tx
    .select()
    .from(reservations)
    .where(
      and(
        eq(reservations.orgId, asset.orgId),
        eq(reservations.assetId, asset.id),
        gt(reservations.endAt, now),
      ),
    );
  const limit = findDueDateLimit(asset, assetReservations, now);
  if (!limit || isWithinLimit(dueAt, limit)) return;

  const { memberId, startAt } = limit.reservation;
  throw new ApiError(
    409,
    "asset_reserved",
    `dueAt ${dueAt} overlaps the reservation of member ${memberId} with startAt ${startAt}`,
    { reservedById: memberId, startAt },
  );
}

export async function changeDueDate(
  { db, changes }: Dependencies,
  auth: MemberAuth,
  assetId: string,
  body: DueDateBody,
): Promise<Asset> {
  const { orgId } = auth;
  const { dueAt } = body;
  const now = new Date().toISOString();
  if (dueAt !== null && dueAt < now) throw new ValidationError("dueAt", "must not be in the past");

  await runInTransaction(db, async (tx) => {
    const asset = await lockAsset(tx, orgId, assetId);
    assertCustody(asset, auth, body);
    await assertBeforeReservations(tx, asset, dueAt, now);
    await tx
      .update(assets)
      .set({ dueAt })
      .where(matchRow(assets, orgId, assetId));
  });
  changes.publish(orgId, ["assets"]);
  return getAsset(db, orgId, assetId);
}
