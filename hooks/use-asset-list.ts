import { atom } from "jotai";
import { useMemo } from "react";
import type { Asset } from "@/libs/api/types";
import { filterAssets, type AssetFilter } from "@/libs/assets/asset-filter";
import { AssetSearch } from "@/libs/assets/asset-search";
import { useAssetRules } from "./use-asset-rules";
import { useAssets } from "./use-assets";
import { useMembers } from "./use-members";

/** The filter of the Assets tab. */
export const assetFilterAtom = atom<AssetFilter>({});

/** Returns the assets that match the filter and the search `query`. */
export function useAssetList({ status, category, holderId }: AssetFilter, query = ""): Asset[] {
  const assets = useAssets();
  const members = useMembers();
  const { getStatus } = useAssetRules();

  const hasQuery = query.trim() !== "";
  const search = useMemo(
    () => (hasQuery ? new AssetSearch(assets, members) : null),
    [assets, members, hasQuery],
  );
  const matches = useMemo(() => search?.findAssets(query) ?? assets, [search, query, assets]);
  return useMemo(
    () => filterAssets(matches, { status, category, holderId }, getStatus),
    [matches, status, category, holderId, getStatus],
  );
}
