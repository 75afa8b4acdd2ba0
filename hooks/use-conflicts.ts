import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type InfiniteData,
} from "@tanstack/react-query";
import type { Schemas } from "@/libs/api/types";
import { queryKeys } from "@/libs/sync/query-keys";
import { useIsAdmin } from "./use-identity";
import { useApi } from "./use-runtime";

export type Conflict = Schemas["Conflict"];

interface ConflictList {
  items: Conflict[];
  totalCount: number;
}

function mergePages({ pages }: InfiniteData<ConflictList>): ConflictList {
  return { items: pages.flatMap(({ items }) => items), totalCount: pages[0]?.totalCount ?? 0 };
}

export function useOpenConflicts(): UseInfiniteQueryResult<ConflictList> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.conflicts,
    queryFn: ({ pageParam }) => api.get("/conflicts", { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
    select: mergePages,
    enabled: useIsAdmin(),
    // A check-in changes `isReturned` without a push for this topic.
    refetchOnMount: "always",
  });
}

/** Undefined until it has loaded, and for a member who is not an admin. */
export function useOpenConflictCount(): number | undefined {
  return useOpenConflicts().data?.totalCount;
}
