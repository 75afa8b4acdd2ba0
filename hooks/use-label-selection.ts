import { router } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useMemo } from "react";
import type { Asset } from "@/libs/api/types";
import { groupItems } from "@/libs/grouping";
import type { LabelLayout } from "@/libs/labels/layouts";
import { isTagPrintable } from "@/libs/labels/qr-codes";
import { useAssets } from "./use-assets";

/** The ids of the assets that the Labels screen prints. */
export const labelAssetIdsAtom = atom<string[]>([]);

export function useOpenLabelPreview(): (assetIds: string[]) => void {
  const setAssetIds = useSetAtom(labelAssetIdsAtom);
  return (assetIds) => {
    setAssetIds(assetIds);
    router.push("/admin/labels/preview");
  };
}

interface LabelAssets {
  printableAssets: Asset[];
  /** Their tags need a denser code than the layout can print. */
  unprintableAssets: Asset[];
}

/** The selected assets in name order. */
export function useLabelAssets(layout: LabelLayout): LabelAssets {
  const assets = useAssets();
  const assetIds = useAtomValue(labelAssetIdsAtom);
  return useMemo(() => {
    const selectedIds = new Set(assetIds);
    const groups = groupItems(
      assets.filter(({ id, status }) => selectedIds.has(id) && status !== "retired"),
      ({ tagCode }) => isTagPrintable(layout, tagCode),
    );
    return { printableAssets: groups.get(true) ?? [], unprintableAssets: groups.get(false) ?? [] };
  }, [assets, assetIds, layout]);
}
