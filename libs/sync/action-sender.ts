import type { ApiClient } from "@/libs/api/api-client";
import type { ApiError } from "@/libs/api/errors";
import { getBackoffDelayMs } from "@/libs/backoff";
import { Observable } from "@/libs/observable";
import type { KeyValueStorage } from "@/libs/storage";
import type { ActionQueue } from "./action-queue";
import { KioskPinStore } from "./kiosk-pin-store";
import {
  isKioskOwner,
  listPendingActions,
  type ActionDraft,
  type Coordinates,
  type QueuedAction,
  type QueueOwner,
} from "./queued-action";
import type { ServerCache } from "./server-cache";
import { isRejection, postTransaction } from "./transaction-request";

interface ActionSenderOptions {
  api: ApiClient;
  queue: ActionQueue;
  owner: QueueOwner;
  secureStorage: KeyValueStorage;
  cache: Pick<ServerCache, "upsertAsset" | "refreshTopics">;
  /** Called when the queue is empty or a retry is scheduled. */
  onIdle: () => void;
}

export interface SubmitOptions {
  /** Sending waits for this. The caller does not. */
  coordinates?: Promise<Coordinates | null>;
  /** Kept in secure storage, apart from the queue, until the action is sent. */
  kioskPin?: string;
}

/** Sends one owner's queued actions in order, each until the server accepts or rejects it. */
export class ActionSender {
  /** The number of consecutive attempts that ended in a retry. */
  readonly failureCount = new Observable(0);
  /** Set once per run of sending, so that a rejected batch is reported together. */
  readonly lastRejectedActions = new Observable<QueuedAction[]>([]);
  private readonly pinStore: KioskPinStore;
  private readonly coordinateWrites = new Map<string, Promise<void>>();
  private runningFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: ActionSenderOptions) {
    this.pinStore = new KioskPinStore(options.secureStorage);
  }

  /** Resolves once the actions are stored on the device, and rejects if they could not be. */
  async submitActions(
    drafts: ActionDraft[],
    { coordinates, kioskPin }: SubmitOptions = {},
  ): Promise<void> {
    const { queue, owner } = this.options;
    const clientIds = drafts.map(({ request }) => request.clientId);
    try {
      if (kioskPin) await this.pinStore.savePin(clientIds, kioskPin);
      const queueWrite = queue.enqueueActions(owner, drafts);
      if (coordinates) this.attachCoordinates(clientIds, coordinates);
      await queueWrite;
    } catch (error) {
      await this.pinStore.removePins(clientIds);
      throw error;
    }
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

  async removeActions(clientIds: string[]): Promise<void> {
    await this.options.queue.removeActions(clientIds);
    if (!this.findNextAction()) this.failureCount.setValue(0);
    await this.pinStore.removePins(clientIds);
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
    const { queue, cache, onIdle } = this.options;
    const attemptedIds = new Set<string>();
    clearTimeout(this.retryTimer);
    try {
      for (let action = this.findNextAction(); action; action = this.findNextAction()) {
        attemptedIds.add(action.request.clientId);
        // After a coordinate write, the next iteration reads the action again.
        await (this.coordinateWrites.get(action.request.clientId) ?? this.sendAction(action));
        this.failureCount.setValue(0);
      }
      void cache.refreshTopics(["assets", "history", "damage"]);
    } catch {
      this.scheduleRetry();
    }
    this.runningFlush = null;
    onIdle();

    const rejectedActions = queue.actions
      .getValue()
      .filter(({ state, request }) => state !== "pending" && attemptedIds.has(request.clientId));
    if (rejectedActions.length > 0) this.lastRejectedActions.setValue(rejectedActions);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const failureCount = this.failureCount.getValue();
    this.retryTimer = setTimeout(() => void this.flush(), getBackoffDelayMs(failureCount));
    this.failureCount.setValue(failureCount + 1);
  }

  private async sendAction({ request, owner }: QueuedAction): Promise<void> {
    const { api, cache } = this.options;
    const kioskPin = isKioskOwner(owner)
      ? await this.pinStore.readPin(request.clientId)
      : undefined;
    try {
      const { asset } = await postTransaction(api, { ...request, kioskPin });
      cache.upsertAsset(asset);
      await this.removeActions([request.clientId]);
    } catch (error) {
      if (!isRejection(error)) throw error;
      await this.recordRejection(request.clientId, error);
    }
  }

  private async recordRejection(
    clientId: string,
    { status, code, message, details }: ApiError,
  ): Promise<void> {
    const { queue, cache } = this.options;
    const state = status === 409 ? "conflict" : "failed";
    // The explanation names the current holder, who may be new to this device.
    await cache.refreshTopics(["assets", "members"]);
    await queue.updateActions([clientId], (action) => ({
      ...action,
      state,
      rejection: { status, code, message, details },
    }));
    if (state === "conflict") await this.pinStore.removePins([clientId]);
  }
}
