import { normalizeTagCode } from "@domain/tag-codes";
import type { Asset } from "@/libs/api/types";
import { memoizeByReference } from "@/libs/memoize";

export type FindAssetByTag = (tagCode: string) => Asset | undefined;

const getTagKey = memoizeByReference((asset: Asset) => normalizeTagCode(asset.tagCode));

export function createTagLookup(assets: Asset[]): FindAssetByTag {
  const assetsByTagKey = new Map(assets.map((asset) => [getTagKey(asset), asset]));
  return (tagCode) => assetsByTagKey.get(normalizeTagCode(tagCode));
}
