import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useAtom } from "jotai";
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from "react";
import { TabScreen } from "@/components/navigation/tab-screen";
import { ScanButton } from "@/components/scan/scan-button";
import { TextButton } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import { ScreenList, ScreenScrollView } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/text-field";
import { assetFilterAtom, useAssetList } from "@/hooks/use-asset-list";
import { useAssetSelection } from "@/hooks/use-asset-selection";
import { useAssetLoadState, useAssets } from "@/hooks/use-assets";
import { useIsAdmin } from "@/hooks/use-identity";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { Asset } from "@/libs/api/types";
import { openAsset } from "@/libs/navigation";
import { AssetCard } from "./asset-card";
import { AssetLoadingState, NoAssetsState, NoMatchesState } from "./asset-list-states";
import { QuickFilters } from "./quick-filters";
import { SelectionPanel } from "./selection-panel";

const SELECTION_PANEL_CLEARANCE = 260;

function HeaderButtons({ onStartSelection }: { onStartSelection: () => void }): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <>
      <IconButton icon="check-circle-outline" label="Select assets" onPress={onStartSelection} />
      <IconButton
        icon="tune-variant"
        label="Filters"
        onPress={() => router.push("/asset-filters")}
      />
      {isAdmin && (
        <IconButton icon="plus" label="Add asset" onPress={() => router.push("/asset-form")} />
      )}
    </>
  );
}

function AssetBrowser(): ReactNode {
  const session = useSessionRuntime();
  const [filter, setFilter] = useAtom(assetFilterAtom);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const assets = useAssetList(filter, deferredQuery);
  const { selectedIds, setSelectedIds, toggleAsset } = useAssetSelection();

  const listRef = useRef<FlashListRef<Asset>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [filter, deferredQuery]);

  function clearSearchAndFilter(): void {
    setQuery("");
    setFilter({});
  }

  return (
    <TabScreen
      title="Assets"
      actions={
        selectedIds ? (
          <TextButton label="Done" isStrong onPress={() => setSelectedIds(null)} />
        ) : (
          <HeaderButtons onStartSelection={() => setSelectedIds([])} />
        )
      }
      overlay={
        selectedIds ? (
          <SelectionPanel
            selectedIds={selectedIds}
            listedAssets={assets}
            onChange={setSelectedIds}
          />
        ) : (
          <ScanButton />
        )
      }
      overlayHeight={selectedIds ? SELECTION_PANEL_CLEARANCE : undefined}
    >
      <Column gap={4}>
        <SearchField label="Name, tag, serial or holder" value={query} onChangeText={setQuery} />
        <QuickFilters />
      </Column>
      <ScreenList
        ref={listRef}
        data={assets}
        keyExtractor={({ id }) => id}
        onRefresh={() => session.syncSession()}
        emptyState={<NoMatchesState onClear={clearSearchAndFilter} />}
        renderItem={({ item }) => (
          <AssetCard
            asset={item}
            isSelected={selectedIds?.includes(item.id)}
            onPress={selectedIds ? toggleAsset : openAsset}
            onLongPress={toggleAsset}
          />
        )}
      />
    </TabScreen>
  );
}

export function AssetsScreen(): ReactNode {
  const session = useSessionRuntime();
  const { isLoaded } = useAssetLoadState();
  if (useAssets().length > 0) return <AssetBrowser />;

  return (
    <TabScreen title="Assets">
      <ScreenScrollView onRefresh={() => session.syncSession()}>
        {isLoaded ? <NoAssetsState /> : <AssetLoadingState />}
      </ScreenScrollView>
    </TabScreen>
  );
}
