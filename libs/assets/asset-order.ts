import type { Asset } from "@/libs/api/types";
import { memoizeByReference } from "@/libs/memoize";
import { normalizeSearchText } from "@/libs/text";

// Padding sorts "Drill 2" before "Drill 10". Plain string keys spare a native Intl call per comparison.
const getSortKey = memoizeByReference(
  (asset: Asset) =>
    `${normalizeSearchText(asset.name).replace(/\d+/g, (digits) => digits.padStart(10, "0"))}\0${asset.id}`,
);

function sortAssetsByName(assets: Asset[]): Asset[] {
  return assets
    .map((asset) => ({ asset, key: getSortKey(asset) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ asset }) => asset);
}

/** Sorts `assets` again only if one was added or renamed since `sortedAssets`, which most changes do not do. */
export function restoreNameOrder(assets: Asset[], sortedAssets: Asset[] = []): Asset[] {
  const isOrderIntact = assets.every(({ name }, index) => name === sortedAssets[index]?.name);
  return isOrderIntact ? assets : sortAssetsByName(assets);
}
