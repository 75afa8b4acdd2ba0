import type { InfiniteQueryObserverBaseResult } from "@tanstack/react-query";

type PagedQuery = Pick<InfiniteQueryObserverBaseResult, "hasNextPage" | "fetchNextPage">;

/** A list reports its end repeatedly, so a request that is under way is left to finish. */
export function loadNextPage({ hasNextPage, fetchNextPage }: PagedQuery): void {
  if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
}
