import type { ApiClient } from "@/libs/api/api-client";
import { ApiError } from "@/libs/api/errors";
import { getBackoffDelayMs } from "@/libs/backoff";
import type { KeyValueStorage } from "@/libs/storage";
import type { ActionQueue } from "./action-queue";
import {
  listPendingActions,
  type ActionDraft,
  type Coordinates,
  type QueuedAction,
  type QueueOwner,
} from "./queued-action";
import type { ServerCache } from "./server-cache";

interface ActionSenderOptions {
  api: ApiClient;
  queue: ActionQueue;
  owner: QueueOwner;
  secureStorage: KeyValueStorage;
  cache: Pick<ServerCache, "upsertAsset" | "refreshTopics">;
}

export interface SubmitOptions {
  /** Sending waits for this. The caller does not. */
  coordinates?: Promise<Coordinates | null>;
  /** Kept in secure storage, apart from the queue, until the action is sent. */
  kioskPin?: string;
}

/** False for every failure after which the same request may still succeed. */
function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

function getPinKey(clientId: string): string {
  return `kiosk-pin.v1.${clientId}`;
}

/** Sends one owner's queued actions in order, each until the server accepts or rejects it. */
export class ActionSender {
  private readonly coordinateWrites = new Map<string, Promise<void>>();
  private runningFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly options: ActionSenderOptions) {}

  /** Resolves once the actions are stored on the device, and rejects if they could not be. */
  async submitActions(
    drafts: ActionDraft[],
    { coordinates, kioskPin }: SubmitOptions = {},
  ): Promise<void> {
    const { queue, owner, secureStorage } = this.options;
    const clientIds = drafts.map(({ request }) => request.clientId);

    if (kioskPin)
      await Promise.all(
        clientIds.map((clientId) => secureStorage.setItem(getPinKey(clientId), kioskPin)),
      );
    const queueWrite = queue.enqueueActions(owner, drafts);
    if (coordinates) this.attachCoordinates(clientIds, coordinates);
    await queueWrite;
    void this.flush();
  }

  async retryAction(clientId: string): Promise<void> {
    await this.options.queue.updateActions([clientId], (action) => ({
      ...action,
      state: "pending",
      rejection: null,
    }));
    await this.flush();
  }

  async removeAction(clientId: string): Promise<void> {
    await this.options.queue.removeAction(clientId);
    await this.options.secureStorage.removeItem(getPinKey(clientId));
  }

  /** Resolves when the queue is empty or a retry is scheduled. Never rejects. */
  async flush(): Promise<void> {
    if (!this.runningFlush && this.findNextAction()) this.runningFlush = this.sendPendingActions();
    await this.runningFlush;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private attachCoordinates(
    clientIds: string[],
    pendingCoordinates: Promise<Coordinates | null>,
  ): void {
    const write = pendingCoordinates
      .then(async (coordinates) => {
        if (!coordinates) return;
        await this.options.queue.updateActions(clientIds, (action) => ({
          ...action,
          request: { ...action.request, ...coordinates },
        }));
      })
      // An action is complete without coordinates.
      .catch(() => undefined)
      .finally(() => clientIds.forEach((clientId) => this.coordinateWrites.delete(clientId)));
    for (const clientId of clientIds) this.coordinateWrites.set(clientId, write);
  }

  private findNextAction(): QueuedAction | undefined {
    const { queue, owner } = this.options;
    return this.isStopped ? undefined : listPendingActions(queue.actions.getValue(), owner.id)[0];
  }

  private async sendPendingActions(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      for (let action = this.findNextAction(); action; action = this.findNextAction()) {
        // After a coordinate write, the next iteration reads the action again.
        await (this.coordinateWrites.get(action.request.clientId) ?? this.sendAction(action));
        this.failureCount = 0;
      }
      void this.options.cache.refreshTopics(["history", "damage"]);
    } catch {
      if (!this.isStopped)
        this.retryTimer = setTimeout(
          () => void this.flush(),
          getBackoffDelayMs(this.failureCount++),
        );
    } finally {
      this.runningFlush = null;
    }
  }

  private async sendAction({ request }: QueuedAction): Promise<void> {
    const { api, cache, secureStorage } = this.options;
    const kioskPin = (await secureStorage.getItem(getPinKey(request.clientId))) ?? undefined;
    try {
      const { asset } = await api.post("/transactions", {
        body: { ...request, kioskPin, sentAt: new Date().toISOString() },
      });
      cache.upsertAsset(asset);
      await this.removeAction(request.clientId);
    } catch (error) {
      if (!isRejection(error)) throw error;
      await this.recordRejection(request.clientId, error);
    }
  }

  private async recordRejection(
    clientId: string,
    { status, code, message, details }: ApiError,
  ): Promise<void> {
    const { queue, cache, secureStorage } = this.options;
    const state = status === 409 ? "conflict" : "failed";
    // The explanation names the current holder, who may be new to this device.
    await cache.refreshTopics(["assets", "members"]);
    await queue.updateActions([clientId], (action) => ({
      ...action,
      state,
      rejection: { status, code, message, details },
    }));
    if (state === "conflict") await secureStorage.removeItem(getPinKey(clientId));
  }
}
