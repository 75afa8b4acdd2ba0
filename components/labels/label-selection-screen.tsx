import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { AssetLoadingState, NoAssetsState } from "@/components/assets/asset-list-states";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useAssetLoadState, useAssets } from "@/hooks/use-assets";
import { labelAssetIdsAtom } from "@/hooks/use-label-selection";
import { LabelAssetPicker } from "./label-asset-picker";

export function LabelSelectionScreen(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: "import" }>();
  const assetIds = useAtomValue(labelAssetIdsAtom);
  // Read once: opening the preview replaces the atom's value with the final selection.
  const [importedIds] = useState(() => new Set(source === "import" ? assetIds : []));
  const { isLoaded } = useAssetLoadState();
  const hasAssets = useAssets().some(({ status }) => status !== "retired");

  return (
    <StackScreen title="Labels">
      {hasAssets ? (
        <LabelAssetPicker importedIds={importedIds} />
      ) : (
        <ScreenScrollView>{isLoaded ? <NoAssetsState /> : <AssetLoadingState />}</ScreenScrollView>
      )}
    </StackScreen>
  );
}
