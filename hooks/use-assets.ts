import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import type { Asset } from "@/libs/api/types";
import { listCategories, listRecentJobNumbers } from "@/libs/assets/asset-filter";
import { createTagLookup, type FindAssetByTag } from "@/libs/assets/tag-index";
import { indexById } from "@/libs/grouping";
import { syncedAssetsAtom } from "@/libs/sync/atoms";
import { applyPendingActions } from "@/libs/sync/pending-state";
import { pendingActionsAtom } from "./use-sync-status";

const assetItemsAtom = atom((get) => get(syncedAssetsAtom).items);
const isLoadedAtom = atom((get) => get(assetItemsAtom) !== undefined);
const loadErrorAtom = atom((get) => (get(isLoadedAtom) ? null : get(syncedAssetsAtom).error));

const assetsAtom = atom((get) =>
  applyPendingActions(get(assetItemsAtom) ?? [], get(pendingActionsAtom)),
);
const assetsByIdAtom = atom((get) => indexById(get(assetsAtom)));
const tagLookupAtom = atom((get) => createTagLookup(get(assetsAtom)));
const categoriesAtom = atom((get) => listCategories(get(assetsAtom)));
const recentJobNumbersAtom = atom((get) => listRecentJobNumbers(get(assetsAtom)));

/** `error` is set only while there is no cached copy to show. */
export function useAssetLoadState(): { isLoaded: boolean; error: Error | null } {
  return { isLoaded: useAtomValue(isLoadedAtom), error: useAtomValue(loadErrorAtom) };
}

/** Every asset by name, retired ones included, with pending actions applied. */
export function useAssets(): Asset[] {
  return useAtomValue(assetsAtom);
}

export function useAssetsById(): Map<string, Asset> {
  return useAtomValue(assetsByIdAtom);
}

/** Re-renders only when this asset changes. */
export function useAsset(assetId: string | null | undefined): Asset | undefined {
  return useAtomValue(
    useMemo(() => atom((get) => get(assetsByIdAtom).get(assetId ?? "")), [assetId]),
  );
}

export function useTagLookup(): FindAssetByTag {
  return useAtomValue(tagLookupAtom);
}

export function useCategories(): string[] {
  return useAtomValue(categoriesAtom);
}

export function useRecentJobNumbers(): string[] {
  return useAtomValue(recentJobNumbersAtom);
}
