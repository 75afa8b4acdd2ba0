import { and, eq, exists } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { assets } from "../../db/schema/assets.ts";
import { photos } from "../../db/schema/photos.ts";
import type { Dependencies } from "../../dependencies.ts";
import { NotFoundError } from "../../http/errors.ts";
import { lockAsset } from "../assets/locks.ts";
import { getAsset } from "../assets/queries.ts";
import type { Asset } from "../assets/schemas.ts";
import type { Auth } from "../sessions/auth.ts";
import type { EncodedPhoto } from "./encoding.ts";

/** Returns the new photo's id. */
export async function insertPhoto(
  tx: Executor,
  orgId: string,
  photo: EncodedPhoto,
): Promise<string> {
  const rows = await tx
    .insert(photos)
    .values({ ...photo, orgId })
    .returning({ id: photos.id });
  return getFirstRow(rows).id;
}

/** A kiosk reads the photos of assets, and not those of damage reports. */
export async function readPhoto(
  db: Executor,
  { orgId, role }: Auth,
  photoId: string,
  variant: keyof EncodedPhoto,
): Promise<Buffer> {
  const isAssetPhoto = exists(
    db
      .select({ id: assets.id })
      .from(assets)
      .where(and(eq(assets.orgId, orgId), eq(assets.photoId, photoId))),
  );
  const [photo] = await db
    .select({ bytes: photos[variant] })
    .from(photos)
    .where(and(matchRow(photos, orgId, photoId), role === "kiosk" ? isAssetPhoto : undefined));
  if (!photo) throw new NotFoundError("photo", photoId);
  return photo.bytes;
}

/** Deletes the asset's previous photo. A null `photo` leaves the asset without one. */
export async function replaceAssetPhoto(
  { db, changes }: Dependencies,
  orgId: string,
  assetId: string,
  photo: EncodedPhoto | null,
): Promise<Asset> {
  await runInTransaction(db, async (tx) => {
    const { photoId: previousPhotoId } = await lockAsset(tx, orgId, assetId);
    const photoId = photo && (await insertPhoto(tx, orgId, photo));
    await tx
      .update(assets)
      .set({ photoId })
      .where(matchRow(assets, orgId, assetId));
    if (previousPhotoId) await tx.delete(photos).where(matchRow(photos, orgId, previousPhotoId));
  });
  changes.publish(orgId, ["assets"]);
  return getAsset(db, orgId, assetId);
}
