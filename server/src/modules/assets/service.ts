import { and, eq } from "drizzle-orm";
import { NOW } from "../../db/columns.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { assets } from "../../db/schema/assets.ts";
import type { Dependencies } from "../../dependencies.ts";
import { closeAssetReports } from "../damage/asset-reports.ts";
import { assertAssetCapacity } from "../organisations/capacity.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import { cancelAssetReservations } from "../reservations/cancellation.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { unlinkAssetTracker } from "../trackers/links.ts";
import { checkInIfHeld } from "../transactions/append.ts";
import { lockAsset } from "./locks.ts";
import { getAsset } from "./queries.ts";
import type { Asset, CreateAssetBody, UpdateAssetBody } from "./schemas.ts";
import { allocateTag } from "./tags.ts";

/** The caller holds the organisation's lock. */
async function writeFields(
  tx: Executor,
  orgId: string,
  assetId: string,
  fields: UpdateAssetBody,
): Promise<void> {
  await lockAsset(tx, orgId, assetId);
  const tag =
    fields.tagCode === undefined ? {} : await allocateTag(tx, orgId, fields.tagCode, assetId);
  await tx
    .update(assets)
    .set({ ...fields, ...tag })
    .where(matchRow(assets, orgId, assetId));
}

async function findCreatedAssetId(
  tx: Executor,
  orgId: string,
  clientId: string,
): Promise<string | undefined> {
  const [asset] = await tx
    .select({ id: assets.id })
    .from(assets)
    .where(and(eq(assets.orgId, orgId), eq(assets.clientId, clientId)));
  return asset?.id;
}

export async function createAsset(
  { db, changes }: Dependencies,
  orgId: string,
  body: CreateAssetBody,
): Promise<Asset> {
  const assetId = await runInTransaction(db, async (tx) => {
    const organisation = await lockOrganisation(tx, orgId);
    const createdId = body.clientId && (await findCreatedAssetId(tx, orgId, body.clientId));
    if (createdId) {
      // After a lost reply, the admin may have edited the form before saving it again.
      await writeFields(tx, orgId, createdId, { ...body, tagCode: body.tagCode || undefined });
      return createdId;
    }

    await assertAssetCapacity(tx, organisation);
    const tag = await allocateTag(tx, orgId, body.tagCode);
    return getFirstRow(
      await tx
        .insert(assets)
        .values({ ...body, ...tag, orgId })
        .returning({ id: assets.id }),
    ).id;
  });
  changes.publish(orgId, ["assets"]);
  return getAsset(db, orgId, assetId);
}

export async function updateAsset(
  { db, changes }: Dependencies,
  orgId: string,
  assetId: string,
  body: UpdateAssetBody,
): Promise<Asset> {
  if (Object.keys(body).length === 0) return getAsset(db, orgId, assetId);

  await runInTransaction(db, async (tx) => {
    await lockOrganisation(tx, orgId);
    await writeFields(tx, orgId, assetId, body);
  });
  changes.publish(orgId, ["assets"]);
  return getAsset(db, orgId, assetId);
}

export async function retireAsset(
  { db, changes }: Dependencies,
  { orgId, memberId }: MemberAuth,
  assetId: string,
): Promise<Asset> {
  await runInTransaction(db, async (tx) => {
    const asset = await lockAsset(tx, orgId, assetId);
    if (asset.status === "retired") return;

    await checkInIfHeld(tx, asset, memberId);
    await cancelAssetReservations(tx, asset);
    await closeAssetReports(tx, asset);
    await unlinkAssetTracker(tx, asset);
    await tx
      .update(assets)
      .set({ status: "retired", statusChangedAt: NOW })
      .where(matchRow(assets, orgId, assetId));
  });
  changes.publish(orgId, ["assets", "history", "reservations", "damage", "trackers"]);
  return getAsset(db, orgId, assetId);
}

export async function restoreAsset(
  { db, changes }: Dependencies,
  orgId: string,
  assetId: string,
): Promise<Asset> {
  await runInTransaction(db, async (tx) => {
    const organisation = await lockOrganisation(tx, orgId);
    const asset = await lockAsset(tx, orgId, assetId);
    if (asset.status !== "retired") return;

    await assertAssetCapacity(tx, organisation);
    await tx
      .update(assets)
      .set({ status: "available", statusChangedAt: NOW })
      .where(matchRow(assets, orgId, assetId));
  });
  changes.publish(orgId, ["assets"]);
  return getAsset(db, orgId, assetId);
}
