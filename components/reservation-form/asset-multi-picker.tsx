import { MAX_BATCH_SIZE } from "@domain/limits";
import { useDeferredValue, useState, type ReactNode } from "react";
import { AssetCard } from "@/components/assets/asset-card";
import { TextButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { ModalSheet } from "@/components/ui/modal-sheet";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/text-field";
import { useAssetList } from "@/hooks/use-asset-list";

interface AssetMultiPickerProps {
  assetIds: string[];
  onChange: (assetIds: string[]) => void;
  onClose: () => void;
}

/** Chooses up to `MAX_BATCH_SIZE` assets. It is open while mounted. */
export function AssetMultiPicker({
  assetIds,
  onChange,
  onClose,
}: AssetMultiPickerProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState(assetIds);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const assets = useAssetList({}, deferredQuery);
  const isFull = selectedIds.length >= MAX_BATCH_SIZE;

  function toggleAsset(assetId: string): void {
    if (selectedIds.includes(assetId)) setSelectedIds(selectedIds.filter((id) => id !== assetId));
    else if (!isFull) setSelectedIds([...selectedIds, assetId]);
  }

  function confirmSelection(): void {
    onClose();
    onChange(selectedIds);
  }

  return (
    <ModalSheet onClose={onClose}>
      <SheetScreen
        title={selectedIds.length > 0 ? `${selectedIds.length} selected` : "Choose assets"}
        onCancel={onClose}
        action={<TextButton label="Done" isStrong onPress={confirmSelection} />}
      >
        <Column gap={8} isFlexible>
          <SearchField label="Search assets" value={query} onChangeText={setQuery} />
          {isFull && (
            <Notice
              tone="grey"
              message={`You can reserve up to ${MAX_BATCH_SIZE} assets at a time.`}
            />
          )}
          <ScreenList
            key={deferredQuery}
            data={assets}
            keyExtractor={({ id }) => id}
            emptyState={
              <EmptyState
                icon="magnify"
                title={query ? "No results" : "No assets yet"}
                message={
                  query
                    ? "No asset matches this search."
                    : "There is nothing to reserve until an admin adds equipment."
                }
              />
            }
            renderItem={({ item }) => (
              <AssetCard
                asset={item}
                isSelected={selectedIds.includes(item.id)}
                onPress={toggleAsset}
              />
            )}
          />
        </Column>
      </SheetScreen>
    </ModalSheet>
  );
}
