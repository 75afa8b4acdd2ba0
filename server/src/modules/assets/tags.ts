import { generateCode } from "../../crypto/random-codes.ts";
import type { Executor } from "../../db/database.ts";
import { normalizeTagCode, type CodeFormat } from "../../domain/tag-codes.ts";
import { ApiError } from "../../http/errors.ts";
import { findAssetByTag } from "./queries.ts";

interface TagColumns {
  tagCode: string;
  normalizedTagCode: string;
  codeFormat?: CodeFormat;
}

export function generateTagCode(): string {
  return `PB-${generateCode(6)}`;
}

async function generateUnusedTag(tx: Executor, orgId: string): Promise<TagColumns> {
  let tagCode = generateTagCode();
  while (await findAssetByTag(tx, orgId, tagCode)) tagCode = generateTagCode();
  return { tagCode, normalizedTagCode: normalizeTagCode(tagCode), codeFormat: "qr" };
}

/**
 * Returns the columns for `tagCode`, or for a generated tag when it is blank. `assetId` may already
 * have that tag. The caller holds the organisation lock, which keeps the tag free until commit.
 */
export async function allocateTag(
  tx: Executor,
  orgId: string,
  tagCode: string | null | undefined,
  assetId?: string,
): Promise<TagColumns> {
  if (!tagCode) return generateUnusedTag(tx, orgId);

  const existing = await findAssetByTag(tx, orgId, tagCode);
  if (existing && existing.id !== assetId) {
    const details = { field: "tagCode", assetId: existing.id, assetName: existing.name };
    throw new ApiError(
      409,
      "duplicate_tag",
      `tagCode ${tagCode} already belongs to asset ${existing.id}`,
      details,
    );
  }
  return { tagCode, normalizedTagCode: normalizeTagCode(tagCode) };
}
