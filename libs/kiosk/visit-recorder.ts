import { Observable } from "@/libs/observable";
import { parseStoredJson, type KeyValueStorage } from "@/libs/storage";
import type { ActionQueue } from "@/libs/sync/action-queue";
import type { ActionSender, SubmitOptions } from "@/libs/sync/action-sender";
import type { ActionDraft } from "@/libs/sync/queued-action";
import { SerialExecutor } from "@/libs/sync/serial-executor";
import type { Visit } from "./visit";
import { createVisitDrafts } from "./visit-drafts";

interface VisitRecorderOptions {
  orgId: string;
  queue: Pick<ActionQueue, "actions">;
  sender: Pick<ActionSender, "submitActions">;
  draftStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

/**
 * Holds the open visit, and stores its drafts at every change so that they survive a killed app.
 * They enter the queue only when the visit ends: until then, the member can still edit them.
 * Every method rejects when a storage write fails.
 */
export class VisitRecorder {
  readonly visit = new Observable<Visit | null>(null);
  private readonly executor = new SerialExecutor();
  private readonly draftsKey: string;
  private readonly pinKey: string;
  /** Null until the drafts that the previous run of the app stored have been read. */
  private unqueuedDrafts: ActionDraft[] | null = null;

  constructor(private readonly options: VisitRecorderOptions) {
    this.draftsKey = `kiosk-visit.v1.${options.orgId}`;
    this.pinKey = `kiosk-visit-pin.v1.${options.orgId}`;
  }

  startVisit(kioskPin: string, fields: Pick<Visit, "member" | "timeZone">): Promise<void> {
    return this.executor.runTask(async () => {
      // Leftover drafts need the stored PIN that `kioskPin` is about to replace.
      await this.enqueueDrafts();
      await this.options.secureStorage.setItem(this.pinKey, kioskPin);
      this.visit.setValue({ ...fields, jobNumber: "", dueDate: null, entries: [] });
    });
  }

  async updateVisit(getUpdatedVisit: (visit: Visit) => Visit): Promise<void> {
    const visit = this.visit.getValue();
    if (!visit) return;
    const updatedVisit = getUpdatedVisit(visit);
    this.visit.setValue(updatedVisit);

    await this.executor.runTask(() => {
      this.unqueuedDrafts = createVisitDrafts(updatedVisit);
      return this.options.draftStorage.setItem(this.draftsKey, JSON.stringify(this.unqueuedDrafts));
    });
  }

  /** Queues the drafts of the open visit, or of one that a killed app left behind. */
  endVisit(coordinates?: SubmitOptions["coordinates"]): Promise<void> {
    this.visit.setValue(null);
    return this.executor.runTask(() => this.enqueueDrafts(coordinates));
  }

  private async enqueueDrafts(coordinates?: SubmitOptions["coordinates"]): Promise<void> {
    const { queue, sender, draftStorage, secureStorage } = this.options;
    this.unqueuedDrafts ??=
      parseStoredJson<ActionDraft[]>(await draftStorage.getItem(this.draftsKey)) ?? [];

    // The app may have been killed after the queue write and before the stored drafts were removed.
    const queuedIds = new Set(queue.actions.getValue().map(({ request }) => request.clientId));
    const drafts = this.unqueuedDrafts.filter(({ request }) => !queuedIds.has(request.clientId));
    if (drafts.length > 0) {
      const kioskPin = (await secureStorage.getItem(this.pinKey)) ?? undefined;
      await sender.submitActions(drafts, { kioskPin, coordinates });
    }

    this.unqueuedDrafts = [];
    await draftStorage.removeItem(this.draftsKey);
    await secureStorage.removeItem(this.pinKey);
  }
}
