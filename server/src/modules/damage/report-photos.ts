import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { damagePhotos } from "../../db/schema/damage-reports.ts";
import { photos } from "../../db/schema/photos.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ForbiddenError } from "../../http/errors.ts";
import { encodePhoto, type EncodedPhoto } from "../photos/encoding.ts";
import { insertPhoto } from "../photos/service.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { getReport } from "./queries.ts";
import type { DamageReport } from "./schemas.ts";

interface ReportPhotoKey {
  reportId: string;
  photoIndex: number;
}

/** The first photo at an index stays, so a repeated upload changes nothing. */
export async function insertReportPhoto(
  tx: Executor,
  orgId: string,
  key: ReportPhotoKey,
  photo: EncodedPhoto,
): Promise<void> {
  const photoId = await insertPhoto(tx, orgId, photo);
  const { rowCount } = await tx
    .insert(damagePhotos)
    .values({ ...key, orgId, photoId })
    .onConflictDoNothing();
  if (rowCount === 0) await tx.delete(photos).where(matchRow(photos, orgId, photoId));
}

/** A resolved report takes photos too: the phone may have been offline until after the repair. */
export async function addReportPhoto(
  { db, changes }: Dependencies,
  { orgId, memberId }: MemberAuth,
  key: ReportPhotoKey,
  file: Buffer,
): Promise<DamageReport> {
  const { reportId } = key;
  const { reporterId } = await getReport(db, orgId, reportId);
  if (reporterId !== memberId)
    throw new ForbiddenError(`member ${memberId} is not the reporter of damage report ${reportId}`);

  const photo = await encodePhoto(file);
  await runInTransaction(db, (tx) => insertReportPhoto(tx, orgId, key, photo));
  changes.publish(orgId, ["damage"]);
  return getReport(db, orgId, reportId);
}
