import { useIsFocused } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { AssetCard } from "@/components/assets/asset-card";
import { NoMatchesState } from "@/components/assets/asset-list-states";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { ModalSheet } from "@/components/ui/modal-sheet";
import { SheetScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/text-field";
import { useAssetList } from "@/hooks/use-asset-list";
import type { Asset } from "@/libs/api/types";
import { indexById } from "@/libs/grouping";
import { openAsset } from "@/libs/navigation";

export interface AssetListContent {
  title: string;
  caption?: string;
  assets: Asset[];
}

/** It is open while mounted. It hides behind Asset detail, and returns with its search text. */
export function AssetListSheet({
  title,
  caption,
  assets,
  onClose,
}: AssetListContent & { onClose: () => void }): ReactNode {
  const [query, setQuery] = useState("");
  const searchMatches = useAssetList({}, useDeferredValue(query));
  const assetsById = useMemo(() => indexById(assets), [assets]);
  if (!useIsFocused()) return null;

  return (
    <ModalSheet onClose={onClose}>
      <SheetScreen title={title} cancelLabel="Close" onCancel={onClose}>
        <Column gap={8} isFlexible>
          <SearchField label="Search these assets" value={query} onChangeText={setQuery} />
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
          <ScreenList
            data={searchMatches.filter(({ id }) => assetsById.has(id))}
            keyExtractor={({ id }) => id}
            emptyState={<NoMatchesState onClear={() => setQuery("")} />}
            renderItem={({ item }) => <AssetCard asset={item} onPress={openAsset} />}
          />
        </Column>
      </SheetScreen>
    </ModalSheet>
  );
}
