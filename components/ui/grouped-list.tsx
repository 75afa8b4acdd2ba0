import type { ReactNode } from "react";
import { GroupCell } from "./list-group";
import { ScreenList } from "./screen-content";

interface GroupedListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** A virtualised list that looks like one `ListGroup`. */
export function GroupedList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  return (
    <ScreenList
      data={items}
      keyExtractor={getKey}
      emptyState={emptyState}
      renderItem={({ item, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupCell>
      )}
    />
  );
}
