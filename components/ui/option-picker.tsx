import { useState, type ReactNode } from "react";
import { normalizeSearchText } from "@/libs/text";
import { EmptyState } from "./empty-state";
import { Icon } from "./icon";
import { Column } from "./layout";
import { GroupedList } from "./grouped-list";
import { ListRow } from "./list-row";
import { ModalSheet } from "./modal-sheet";
import { SheetScreen } from "./screen";
import { SearchField } from "./text-field";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionPickerProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value;
  /** Offers the search text itself as an option. */
  createCustomOption?: (text: string) => Option<Value>;
  searchLabel?: string;
  maxSearchLength?: number;
  emptyMessage?: string;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A searchable list for choosing one value. It is open while mounted. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactNode {
  const {
    title,
    options,
    selectedValue,
    createCustomOption,
    searchLabel = "Search",
    maxSearchLength,
    emptyMessage = "",
    onSelect,
    onClose,
  } = props;
  const [query, setQuery] = useState("");

  const searchText = normalizeSearchText(query.trim());
  const matches = options.filter(({ label }) => normalizeSearchText(label).includes(searchText));
  const hasExactMatch = matches.some(({ label }) => normalizeSearchText(label) === searchText);
  if (createCustomOption && searchText && !hasExactMatch)
    matches.push(createCustomOption(query.trim()));

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <ModalSheet onClose={onClose}>
      <SheetScreen title={title} onCancel={onClose}>
        <Column gap={8} isFlexible>
          <SearchField
            label={searchLabel}
            value={query}
            maxLength={maxSearchLength}
            onChangeText={setQuery}
          />
          <GroupedList
            items={matches}
            getKey={({ value }) => String(value)}
            emptyState={
              <EmptyState
                icon="magnify"
                title={searchText ? "No results" : "Nothing to choose"}
                message={searchText ? "Check the spelling and try again." : emptyMessage}
              />
            }
            renderRow={(item) => (
              <ListRow
                title={item.label}
                subtitle={item.detail}
                leading={item.leading}
                trailing={
                  item.value === selectedValue ? <Icon name="check" color="primary" /> : null
                }
                onPress={() => selectValue(item.value)}
              />
            )}
          />
        </Column>
      </SheetScreen>
    </ModalSheet>
  );
}
