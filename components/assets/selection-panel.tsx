import { MAX_BATCH_SIZE } from "@domain/limits";
import type { ReactNode } from "react";
import { BatchActions } from "@/components/batch/batch-actions";
import { PanelHeader } from "@/components/ui/panel-header";
import { AppText } from "@/components/ui/app-text";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { useAssetActions } from "@/hooks/use-asset-actions";
import { useAssetsById } from "@/hooks/use-assets";
import type { Asset } from "@/libs/api/types";

interface SelectionPanelProps {
  selectedIds: string[];
  listedAssets: Asset[];
  onChange: (assetIds: string[] | null) => void;
}

export function SelectionPanel({
  selectedIds,
  listedAssets,
  onChange,
}: SelectionPanelProps): ReactNode {
  const assetsById = useAssetsById();
  const assets = selectedIds.flatMap((assetId) => assetsById.get(assetId) ?? []);
  const actions = useAssetActions({
    shouldLocate: true,
    onSaved(savedIds) {
      const remainingIds = selectedIds.filter((assetId) => !savedIds.includes(assetId));
      onChange(remainingIds.length > 0 ? remainingIds : null);
    },
  });

  const isFull = assets.length === MAX_BATCH_SIZE;
  const canSelectMore = !isFull && listedAssets.some(({ id }) => !selectedIds.includes(id));
  const selectAll = (): void =>
    onChange([...new Set([...selectedIds, ...listedAssets.map(({ id }) => id)])]);

  return (
    <BottomPanel mode="persistent" onClose={() => onChange(null)}>
      <PanelHeader
        title={`${assets.length} selected`}
        actionLabel={canSelectMore ? "Select all" : "Clear"}
        onAction={canSelectMore ? selectAll : () => onChange([])}
      />
      {isFull && (
        <AppText variant="caption" color="secondaryText">
          You can select up to {MAX_BATCH_SIZE} assets at a time.
        </AppText>
      )}
      <BatchActions
        assets={assets}
        actions={actions}
        emptyMessage="Tap the assets to check out, check in or hand off."
      />
    </BottomPanel>
  );
}
