import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import type { Asset } from "@/libs/api/types";
import { hasPosition, type LocatedAsset } from "@/libs/map/asset-clusters";
import { applyMapFilter, type MapFilter } from "@/libs/map/map-filters";
import { useAssetRules, type AssetRules } from "./use-asset-rules";
import { useAssets } from "./use-assets";

export interface MapAssets extends Pick<AssetRules, "getStatus"> {
  locatedAssets: LocatedAsset[];
  unlocatedAssets: Asset[];
}

/** While the screen is hidden, returns the last value that it showed. */
function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [shownValue, setShownValue] = useState(value);
  if (isFocused && shownValue !== value) setShownValue(value);
  return shownValue;
}

/** Returns the previous array while its items are the same. */
function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  const isSame =
    items.length === stableItems.length &&
    items.every((item, index) => item === stableItems[index]);
  if (!isSame) setStableItems(items);
  return stableItems;
}

/** `locatedAssets` changes neither on a clock tick nor while hidden, because each change rebuilds the clusters. */
export function useMapAssets(filter: MapFilter): MapAssets {
  const assets = useValueWhileFocused(useAssets());
  const { getStatus } = useValueWhileFocused(useAssetRules());

  const { locatedAssets, unlocatedAssets } = useMemo(() => {
    const matches = applyMapFilter(assets, filter, getStatus);
    return {
      locatedAssets: matches.filter(hasPosition),
      unlocatedAssets: matches.filter((asset) => !hasPosition(asset)),
    };
  }, [assets, filter, getStatus]);

  return { locatedAssets: useStableArray(locatedAssets), unlocatedAssets, getStatus };
}
