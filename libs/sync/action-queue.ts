import { Observable } from "@/libs/observable";
import { parseStoredJson, type BatchStorage } from "@/libs/storage";
import type { ActionDraft, QueuedAction, QueueOwner } from "./queued-action";
import { SerialExecutor } from "./serial-executor";

const KEY_PREFIX = "action-queue.v1.";

/**
 * The device's unsent actions, one storage key each, so that no write can damage another action.
 * `actions` changes only after the storage write has succeeded.
 */
export class ActionQueue {
  readonly actions = new Observable<QueuedAction[]>([]);
  private readonly writeExecutor = new SerialExecutor();

  constructor(private readonly storage: BatchStorage) {}

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const entries = await this.storage.multiGet(keys);
    const actions = entries.flatMap(([, text]) => parseStoredJson<QueuedAction>(text) ?? []);
    this.actions.setValue(actions.sort((first, second) => first.sequence - second.sequence));
  }

  /** Rejects, and queues nothing, when the storage write fails. */
  enqueueActions(owner: QueueOwner, drafts: ActionDraft[]): Promise<void> {
    return this.runWrite(async (actions) => {
      const firstSequence = (actions.at(-1)?.sequence ?? 0) + 1;
      const added = drafts.map((draft, index): QueuedAction => ({
        ...draft,
        owner,
        sequence: firstSequence + index,
        state: "pending",
        rejection: null,
      }));
      try {
        await this.saveActions(added);
      } catch (error) {
        // On iOS `multiSet` is not atomic, and a stored part would be sent after the next restart.
        await this.deleteKeys(added.map(({ request }) => request.clientId));
        throw error;
      }
      return [...actions, ...added];
    });
  }

  updateActions(
    clientIds: string[],
    getUpdatedAction: (action: QueuedAction) => QueuedAction,
  ): Promise<void> {
    const isSelected = ({ request }: QueuedAction): boolean => clientIds.includes(request.clientId);
    return this.runWrite(async (actions) => {
      const updatedActions = actions.map((action) =>
        isSelected(action) ? getUpdatedAction(action) : action,
      );
      await this.saveActions(updatedActions.filter(isSelected));
      return updatedActions;
    });
  }

  removeActions(clientIds: string[]): Promise<void> {
    return this.runWrite(async (actions) => {
      await this.deleteKeys(clientIds);
      return actions.filter(({ request }) => !clientIds.includes(request.clientId));
    });
  }

  private deleteKeys(clientIds: string[]): Promise<void> {
    return this.storage.multiRemove(clientIds.map((clientId) => KEY_PREFIX + clientId));
  }

  private async saveActions(actions: QueuedAction[]): Promise<void> {
    // AsyncStorage throws on an empty list.
    if (actions.length === 0) return;
    await this.storage.multiSet(
      actions.map((action) => [KEY_PREFIX + action.request.clientId, JSON.stringify(action)]),
    );
  }

  /** Runs writes one at a time, each on the result of the last. */
  private runWrite(write: (actions: QueuedAction[]) => Promise<QueuedAction[]>): Promise<void> {
    return this.writeExecutor.runTask(async () =>
      this.actions.setValue(await write(this.actions.getValue())),
    );
  }
}
