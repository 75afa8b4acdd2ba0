import type { FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { NoMatchesState } from "@/components/assets/asset-list-states";
import { AppText } from "@/components/ui/app-text";
import { Button, TextButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { GroupCell } from "@/components/ui/list-group";
import { ScreenFooter, ScreenList } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/text-field";
import { useAssetList } from "@/hooks/use-asset-list";
import { useOpenLabelPreview } from "@/hooks/use-label-selection";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { Asset } from "@/libs/api/types";
import { formatCount, formatNumber } from "@/libs/text";
import { LabelAssetRow } from "./label-asset-row";
import { LabelFilters, type LabelFilter } from "./label-filters";

/** The selection starts as `importedIds`, and is kept across searches and filters. */
export function LabelAssetPicker({ importedIds }: { importedIds: ReadonlySet<string> }): ReactNode {
  const session = useSessionRuntime();
  const openLabelPreview = useOpenLabelPreview();
  const [selectedIds, setSelectedIds] = useState(importedIds);
  const [filter, setFilter] = useState<LabelFilter>({ isImported: importedIds.size > 0 });
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);

  const matches = useAssetList({ category: filter.category }, deferredQuery);
  const assets = useMemo(
    () => (filter.isImported ? matches.filter(({ id }) => importedIds.has(id)) : matches),
    [matches, filter.isImported, importedIds],
  );

  const listRef = useRef<FlashListRef<Asset>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [filter, deferredQuery]);

  function toggleAsset(assetId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(assetId)) nextIds.add(assetId);
    setSelectedIds(nextIds);
  }

  function clearSearchAndFilter(): void {
    setQuery("");
    setFilter({});
  }

  function submitSelection(): void {
    Keyboard.dismiss();
    openLabelPreview([...selectedIds]);
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.flexible}>
      <Column gap={4}>
        <SearchField label="Name, tag or serial" value={query} onChangeText={setQuery} />
        <LabelFilters filter={filter} importedCount={importedIds.size} onChange={setFilter} />
      </Column>
      <Row gap={16}>
        <AppText variant="row" aria-live="polite" style={styles.flexible}>
          {formatNumber(selectedIds.size)} selected
        </AppText>
        {selectedIds.size > 0 && (
          <TextButton label="Clear" onPress={() => setSelectedIds(new Set())} />
        )}
        <TextButton
          label="Select all"
          isDisabled={assets.every(({ id }) => selectedIds.has(id))}
          onPress={() => setSelectedIds(new Set([...selectedIds, ...assets.map(({ id }) => id)]))}
        />
      </Row>
      <ScreenList
        ref={listRef}
        data={assets}
        keyExtractor={({ id }) => id}
        onRefresh={() => session.syncSession()}
        emptyState={<NoMatchesState onClear={clearSearchAndFilter} />}
        renderItem={({ item, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === assets.length - 1}>
            <LabelAssetRow
              asset={item}
              isSelected={selectedIds.has(item.id)}
              onPress={() => toggleAsset(item.id)}
            />
          </GroupCell>
        )}
      />
      <ScreenFooter>
        <Button
          label={`Preview ${selectedIds.size > 0 ? formatCount(selectedIds.size, "label") : "labels"}`}
          isDisabled={selectedIds.size === 0}
          onPress={submitSelection}
        />
      </ScreenFooter>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
