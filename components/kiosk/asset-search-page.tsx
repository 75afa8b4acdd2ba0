import { useDeferredValue, useState, type ReactNode } from "react";
import { AssetCard } from "@/components/assets/asset-card";
import { NoAssetsState, NoMatchesState } from "@/components/assets/asset-list-states";
import { Column } from "@/components/ui/layout";
import { StackScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/text-field";
import { useAssetList } from "@/hooks/use-asset-list";
import type { Asset } from "@/libs/api/types";
import type { KioskPageProps } from "./kiosk-page-props";

interface AssetSearchPageProps extends KioskPageProps {
  title: string;
  isListedFirst?: (asset: Asset) => boolean;
  onSelect: (asset: Asset) => void;
}

export function AssetSearchPage({
  title,
  isListedFirst,
  onSelect,
  onActivity,
  onClose,
}: AssetSearchPageProps): ReactNode {
  const [query, setQuery] = useState("");
  const matches = useAssetList({}, useDeferredValue(query));
  const assets = isListedFirst
    ? [...new Set([...matches.filter(isListedFirst), ...matches])]
    : matches;

  function changeQuery(text: string): void {
    onActivity();
    setQuery(text);
  }

  return (
    <StackScreen title={title} onBack={onClose}>
      <Column gap={8} isFlexible>
        <SearchField label="Search by name or tag" value={query} onChangeText={changeQuery} />
        <ScreenList
          data={assets}
          keyExtractor={({ id }) => id}
          emptyState={query ? <NoMatchesState onClear={() => setQuery("")} /> : <NoAssetsState />}
          renderItem={({ item }) => <AssetCard asset={item} onPress={() => onSelect(item)} />}
        />
      </Column>
    </StackScreen>
  );
}
