import { useMemo, type ReactElement, type ReactNode } from "react";
import { GroupCell, GroupTitle } from "@/components/ui/list-group";
import { QueryContent } from "@/components/ui/query-content";
import { ScreenList } from "@/components/ui/screen-content";
import { SkeletonList } from "@/components/ui/skeleton";
import { useDateFormatter } from "@/hooks/use-clock";
import { useHistory } from "@/hooks/use-history";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { HistoryFilter } from "@/libs/api/types";
import { HistoryRow } from "./history-row";

interface HistoryListProps {
  filter: HistoryFilter;
  /** Scrolls with the list, above it. */
  header?: ReactElement;
  emptyState: ReactNode;
}

/** Transactions grouped by day. It loads more as it scrolls. */
export function HistoryList({ filter, header, emptyState }: HistoryListProps): ReactNode {
  const session = useSessionRuntime();
  const history = useHistory(filter);
  const formatter = useDateFormatter();
  const rows = useMemo(
    () => history.data?.map((entry) => ({ entry, date: formatter.getDate(entry.at) })) ?? [],
    [history.data, formatter],
  );
  const placeholder = <QueryContent query={history}>{() => emptyState}</QueryContent>;

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ entry }) => entry.clientId}
      onRefresh={() => session.syncSession()}
      onEndReached={history.loadNextPage}
      onEndReachedThreshold={1}
      emptyState={header ? undefined : placeholder}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={history.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      renderItem={({ item: { entry, date }, index }) => {
        const isFirstOfDay = rows[index - 1]?.date !== date;
        return (
          <>
            {isFirstOfDay && <GroupTitle>{formatter.formatDay(date)}</GroupTitle>}
            <GroupCell isFirst={isFirstOfDay} isLast={rows[index + 1]?.date !== date}>
              <HistoryRow entry={entry} isAssetHidden={filter.asset !== undefined} />
            </GroupCell>
          </>
        );
      }}
    />
  );
}
