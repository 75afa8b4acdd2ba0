import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { atom } from "jotai";
import { useMemo } from "react";
import type { HistoryFilter } from "@/libs/api/types";
import { mergePendingEntries, type HistoryEntry } from "@/libs/history/history-entries";
import { loadNextPage } from "@/libs/sync/pagination";
import { queryKeys } from "@/libs/sync/query-keys";
import { useDateFormatter } from "./use-clock";
import { useApi } from "./use-runtime";
import { usePendingActions } from "./use-sync-status";

/** The filter of the History tab. `from` and `to` are calendar dates. */
export const historyFilterAtom = atom<HistoryFilter>({});

export interface History {
  /** Undefined until there is something to show. */
  data: HistoryEntry[] | undefined;
  error: Error | null;
  isFetchingNextPage: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

export function useHistory(filter: HistoryFilter): History {
  const api = useApi();
  const pendingActions = usePendingActions();
  const formatter = useDateFormatter();

  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: queryKeys.history(filter),
      queryFn: ({ pageParam }) => api.get("/history", { query: { ...filter, cursor: pageParam } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.cursor,
      // A hidden screen does not refetch on every push.
      subscribed: useIsFocused(),
    },
  );

  const entries = useMemo(() => {
    const transactions = data?.pages.flatMap((page) => page.items) ?? [];
    return mergePendingEntries(transactions, pendingActions, filter, formatter);
  }, [data, pendingActions, filter, formatter]);

  return {
    data: data || entries.length > 0 ? entries : undefined,
    error,
    refetch,
    isFetchingNextPage,
    loadNextPage: () => loadNextPage({ hasNextPage, fetchNextPage }),
  };
}
