import { MAX_BATCH_SIZE } from "@domain/limits";
import { useCallback, useState } from "react";

export interface AssetSelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  /** Keeps at most `MAX_BATCH_SIZE` ids. */
  setSelectedIds: (assetIds: string[] | null) => void;
  toggleAsset: (assetId: string) => void;
}

export function useAssetSelection(): AssetSelection {
  const [selectedIds, setIds] = useState<string[] | null>(null);

  const toggleAsset = useCallback((assetId: string) => {
    setIds((ids) =>
      ids?.includes(assetId)
        ? ids.filter((id) => id !== assetId)
        : [...(ids ?? []), assetId].slice(0, MAX_BATCH_SIZE),
    );
  }, []);

  return {
    selectedIds,
    toggleAsset,
    setSelectedIds: (assetIds) => setIds(assetIds && assetIds.slice(0, MAX_BATCH_SIZE)),
  };
}
