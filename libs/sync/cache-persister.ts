import { CHANGE_TOPICS } from "@domain/realtime";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import { parseStoredJson, type KeyValueStorage } from "@/libs/storage";

/** Increase this when cached data changes shape. Older caches are then ignored and refetched. */
const CACHE_VERSION = 1;
const WRITE_DELAY_MS = 500;
const MAX_QUERIES_PER_TOPIC = 30;
const MAX_PAGES_PER_QUERY = 2;

// The identity is stored with the session's tokens.
const PERSISTED_TOPICS: string[] = CHANGE_TOPICS.filter(
  (topic) => topic !== "organisation" && topic !== "sessions",
);

interface StoredTopic {
  version: number;
  ownerId: string;
  queries: { queryKey: QueryKey; data: unknown; updatedAt: number }[];
}

function getStorageKey(topic: string): string {
  return `cache-${topic}.json`;
}

/** A refresh refetches every cached page in turn, so a long scroll must not outlast a restart. */
function limitPageCount(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_PAGES_PER_QUERY),
    pageParams: pageParams.slice(0, MAX_PAGES_PER_QUERY),
  };
}

/** Saves query data, one file per topic, so that a new history page does not rewrite every asset. */
export class CachePersister {
  private readonly changedTopics = new Set<string>();
  private readonly savedData = new WeakSet<object>();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly ownerId: string,
  ) {}

  async restore(): Promise<void> {
    // An unreadable file is skipped, and its topic is fetched in full.
    await Promise.allSettled(PERSISTED_TOPICS.map((topic) => this.restoreTopic(topic)));
    await this.queryClient.invalidateQueries({ refetchType: "none" });
  }

  subscribe(): () => void {
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "success") return;
      const [topic] = event.query.queryKey;
      if (!PERSISTED_TOPICS.includes(topic) || this.savedData.has(event.query.state.data)) return;
      this.changedTopics.add(topic);
      this.writeTimer ??= setTimeout(() => void this.flush(), WRITE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      this.cancelScheduledWrite();
    };
  }

  /** A failed write loses nothing, because the server has all of this data. */
  async flush(): Promise<void> {
    const topics = [...this.changedTopics];
    this.cancelScheduledWrite();
    await Promise.allSettled(topics.map((topic) => this.saveTopic(topic)));
  }

  async clear(): Promise<void> {
    await Promise.allSettled(
      PERSISTED_TOPICS.map((topic) => this.storage.removeItem(getStorageKey(topic))),
    );
  }

  private cancelScheduledWrite(): void {
    this.changedTopics.clear();
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
  }

  private async restoreTopic(topic: string): Promise<void> {
    const stored = parseStoredJson<StoredTopic>(await this.storage.getItem(getStorageKey(topic)));
    if (stored?.version !== CACHE_VERSION || stored.ownerId !== this.ownerId) return;
    for (const { queryKey, data, updatedAt } of stored.queries) {
      this.savedData.add(data as object);
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }

  private async saveTopic(topic: string): Promise<void> {
    const queries = this.queryClient
      .getQueryCache()
      .findAll({ queryKey: [topic], predicate: ({ state }) => state.data !== undefined })
      .map(({ queryKey, state }) => ({
        queryKey,
        data: limitPageCount(state.data),
        updatedAt: state.dataUpdatedAt,
      }))
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(0, MAX_QUERIES_PER_TOPIC);

    const stored: StoredTopic = { version: CACHE_VERSION, ownerId: this.ownerId, queries };
    await this.storage.setItem(getStorageKey(topic), JSON.stringify(stored));
    for (const { data } of queries) this.savedData.add(data as object);
  }
}
