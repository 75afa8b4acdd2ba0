import { CHANGE_TOPICS, type ChangeTopic } from "@domain/realtime";
import { QueryClient, QueryObserver, type QueryKey } from "@tanstack/react-query";
import type { createStore, PrimitiveAtom } from "jotai/vanilla";
import type { ApiClient } from "@/libs/api/api-client";
import type { Asset } from "@/libs/api/types";
import { restoreNameOrder } from "@/libs/assets/asset-order";
import { prunePastReservations } from "@/libs/reservations/pruning";
import {
  identityAtom,
  syncedAssetsAtom,
  syncedMembersAtom,
  syncedReservationsAtom,
  type CollectionState,
} from "./atoms";
import {
  applySyncPage,
  upsertItems,
  type Collection,
  type Entity,
  type NormalizeItems,
  type SyncPage,
} from "./collections";
import { queryKeys } from "./query-keys";

/** One session's copy of server data. Queries go stale only when `refreshTopics` names their topic. */
export class ServerCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // `LiveUpdates` polls after a failure, so queries need no retry of their own.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: "always" },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  private readonly queuedRefreshes = new Map<ChangeTopic, Promise<void>>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: ReturnType<typeof createStore>,
  ) {}

  /** Keeps the identity, assets, members and reservations synced, whichever screen is open. */
  subscribe(): () => void {
    const identityObserver = new QueryObserver(this.queryClient, {
      queryKey: queryKeys.identity,
      queryFn: () => this.api.get("/me"),
    });
    const unsubscribeCallbacks = [
      identityObserver.subscribe(({ data }) => data && this.store.set(identityAtom, data)),
      this.subscribeCollection(
        queryKeys.assets,
        syncedAssetsAtom,
        (since) => this.api.get("/assets", { query: { since } }),
        restoreNameOrder,
      ),
      this.subscribeCollection(queryKeys.members, syncedMembersAtom, (since) =>
        this.api.get("/members", { query: { since } }),
      ),
      this.subscribeCollection(
        queryKeys.reservations,
        syncedReservationsAtom,
        (since) => this.api.get("/reservations", { query: { since } }),
        prunePastReservations,
      ),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }

  /** Refetches the topics' queries that are in use, and marks the others stale. Never rejects. */
  async refreshTopics(topics: readonly ChangeTopic[] = CHANGE_TOPICS): Promise<void> {
    // A burst of pushes shares one queued refresh per topic, so it neither cancels a slow request nor piles up.
    for (const topic of topics) {
      if (!this.queuedRefreshes.has(topic))
        this.queuedRefreshes.set(topic, this.refreshTopic(topic));
    }
    await Promise.all(topics.map((topic) => this.queuedRefreshes.get(topic)));
  }

  /** Stores an asset from a write's response, unless the cache has a later version. */
  upsertAsset(asset: Asset): void {
    this.queryClient.setQueryData<Collection<Asset>>(
      queryKeys.assets,
      (collection) =>
        collection && {
          ...collection,
          items: restoreNameOrder(upsertItems(collection.items, [asset]), collection.items),
        },
    );
  }

  hasFailedQuery(): boolean {
    return this.queryClient
      .getQueryCache()
      .findAll({ type: "active" })
      .some((query) => query.state.status === "error");
  }

  private async refreshTopic(topic: ChangeTopic): Promise<void> {
    const filter = { queryKey: [topic] };
    // A request that is already under way may predate the change: let it finish, then send another.
    await this.queryClient.refetchQueries(
      { ...filter, fetchStatus: "fetching", type: "active" },
      { cancelRefetch: false },
    );
    await this.queryClient.cancelQueries(filter);
    this.queuedRefreshes.delete(topic);
    await this.queryClient.invalidateQueries(filter);
  }

  private subscribeCollection<Item extends Entity>(
    queryKey: QueryKey,
    stateAtom: PrimitiveAtom<CollectionState<Item>>,
    fetchPage: (since: string | undefined) => Promise<SyncPage<Item>>,
    normalizeItems?: NormalizeItems<Item>,
  ): () => void {
    const getCollection = (): Collection<Item> | undefined =>
      this.queryClient.getQueryData(queryKey);
    const observer = new QueryObserver(this.queryClient, {
      queryKey,
      structuralSharing: false,
      async queryFn() {
        const page = await fetchPage(getCollection()?.cursor);
        return applySyncPage(getCollection(), page, normalizeItems);
      },
    });

    const copyResultToStore = (): void => {
      const { data, error } = observer.getCurrentResult();
      this.store.set(stateAtom, { items: data?.items, error });
    };
    copyResultToStore();
    return observer.subscribe(copyResultToStore);
  }
}
