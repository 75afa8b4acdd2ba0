import { createStore } from "jotai/vanilla";
import { createApiClient, type ApiClient } from "@/libs/api/api-client";
import { NetworkError } from "@/libs/api/errors";
import type { SendRequest } from "@/libs/api/transport";
import type { Session } from "@/libs/api/types";
import type { KeyValueStorage } from "@/libs/storage";
import type { ActionQueue } from "@/libs/sync/action-queue";
import { ActionSender } from "@/libs/sync/action-sender";
import { identityAtom, isOnlineAtom, queuedActionsAtom } from "@/libs/sync/atoms";
import { CachePersister } from "@/libs/sync/cache-persister";
import { LiveUpdates } from "@/libs/sync/live-updates";
import { getQueueOwner, type QueueOwner } from "@/libs/sync/queued-action";
import { ServerCache } from "@/libs/sync/server-cache";
import { Authenticator } from "./authenticator";

export interface SessionDependencies {
  apiUrl: string;
  transport: SendRequest;
  queue: ActionQueue;
  cacheStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  saveSession: (session: Session) => Promise<void>;
  onSessionEnd: () => void;
}

/** Everything that lives from sign-in to sign-out. No state passes from one session to the next. */
export class SessionRuntime {
  readonly store = createStore();
  readonly owner: QueueOwner;
  readonly authenticator: Authenticator;
  readonly api: ApiClient;
  readonly cache: ServerCache;
  readonly sender: ActionSender;
  private readonly persister: CachePersister;
  private readonly liveUpdates: LiveUpdates;
  private unsubscribeCallbacks: (() => void)[] = [];
  private isStopped = false;
  private isSuspended = false;

  constructor(
    { accessToken, refreshToken, ...identity }: Session,
    private readonly dependencies: SessionDependencies,
  ) {
    const { apiUrl, queue, cacheStorage, secureStorage } = dependencies;
    this.owner = getQueueOwner(identity);
    this.store.set(identityAtom, identity);

    this.authenticator = new Authenticator(
      this.sendAndTrackConnection,
      { accessToken, refreshToken },
      { onRefresh: () => this.saveSession(), onRejection: () => this.endSession() },
    );
    this.api = createApiClient(this.authenticator.sendRequest);
    this.cache = new ServerCache(this.api, this.store);
    this.persister = new CachePersister(this.cache.queryClient, cacheStorage, this.owner.id);
    this.sender = new ActionSender({
      api: this.api,
      queue,
      secureStorage,
      owner: this.owner,
      cache: this.cache,
      onIdle: () => {
        // Timers stop in the background, so a delayed write would miss the results of sent actions.
        if (this.isSuspended) void this.persister.flush();
      },
    });
    this.liveUpdates = new LiveUpdates({
      apiUrl,
      cache: this.cache,
      getAccessToken: () => this.authenticator.tokens.accessToken,
      isOnline: () => this.store.get(isOnlineAtom),
      onReconnect: () => void this.sender.flush(),
    });
  }

  /** Loads the cached data, then syncs in the background. */
  async start(): Promise<void> {
    const { actions } = this.dependencies.queue;
    const copyQueueToStore = (): void => this.store.set(queuedActionsAtom, actions.getValue());
    await this.persister.restore();
    copyQueueToStore();

    this.unsubscribeCallbacks = [
      actions.subscribe(copyQueueToStore),
      this.persister.subscribe(),
      this.cache.subscribe(),
      // After a failed write the next launch starts with the older identity, and fetches it again.
      this.store.sub(identityAtom, () => void this.saveSession().catch(() => undefined)),
      this.store.sub(isOnlineAtom, () => {
        if (this.store.get(isOnlineAtom)) void this.sender.flush();
      }),
    ];
    this.liveUpdates.start();
    void this.sender.flush();
  }

  /** For the return to the foreground, and for a change of network. */
  resume(): void {
    if (this.isStopped) return;
    this.isSuspended = false;
    this.liveUpdates.start();
    void this.syncSession();
  }

  /** For the move to the background, where the system may end the app without notice. */
  async suspend(): Promise<void> {
    this.isSuspended = true;
    this.liveUpdates.stop();
    await this.persister.flush();
  }

  async syncSession(): Promise<void> {
    await Promise.all([this.sender.flush(), this.cache.refreshTopics()]);
  }

  /** Ends all activity. Stored data stays. */
  stop(): void {
    this.isStopped = true;
    this.liveUpdates.stop();
    this.sender.stop();
    for (const unsubscribe of this.unsubscribeCallbacks) unsubscribe();
  }

  clearCache(): Promise<void> {
    return this.persister.clear();
  }

  private readonly sendAndTrackConnection: SendRequest = async (config) => {
    try {
      const body = await this.dependencies.transport(config);
      this.store.set(isOnlineAtom, true);
      return body;
    } catch (error) {
      this.store.set(isOnlineAtom, !(error instanceof NetworkError));
      throw error;
    }
  };

  // A reply that arrives after sign-out must not affect the next member's session.
  private async saveSession(): Promise<void> {
    const identity = this.store.get(identityAtom);
    if (identity && !this.isStopped)
      await this.dependencies.saveSession({ ...identity, ...this.authenticator.tokens });
  }

  private endSession(): void {
    if (!this.isStopped) this.dependencies.onSessionEnd();
  }
}
