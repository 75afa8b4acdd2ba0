import { createActionDraft } from "@/libs/actions/action-drafts";
import { ApiError, NetworkError } from "@/libs/api/errors";
import { createTransport } from "@/libs/api/transport";
import { AppRuntime, SESSION_STORAGE_KEY } from "@/libs/session/app-runtime";
import { syncedAssetsAtom } from "@/libs/sync/atoms";
import { applyPendingActions } from "@/libs/sync/pending-state";
import { listPendingActions } from "@/libs/sync/queued-action";
import { createMemoryStorage } from "@/test/memory-storage";
import { API_URL } from "./api";

/** What happens to one POST /transactions. "crash" ends the process after the server's commit. */
export const FAULTS = ["none", "dropRequest", "dropReply", "serverError", "crash"];

const sendToServer = createTransport(API_URL);

/** A process that has ended can no longer read or write. */
function bindStorage(storage, appProcess) {
  return new Proxy(storage, {
    get: (target, method) =>
      appProcess.isRunning ? target[method] : () => Promise.reject(new Error("process has ended")),
  });
}

/** The app's own runtime, with in-memory storage and a faulty connection to the real server. */
export class SimulatedDevice {
  isConnected = true;
  faults = [];
  submittedIds = [];

  constructor(storedSession) {
    this.member = storedSession.member;
    this.secureStorage = createMemoryStorage({
      [SESSION_STORAGE_KEY]: JSON.stringify(storedSession),
    });
    this.cacheStorage = createMemoryStorage();
    this.queueStorage = createMemoryStorage();
  }

  async start() {
    const appProcess = { isRunning: true };
    this.appProcess = appProcess;
    this.runtime = new AppRuntime({
      apiUrl: API_URL,
      transport: (config) => this.sendRequest(config, appProcess),
      secureStorage: bindStorage(this.secureStorage, appProcess),
      cacheStorage: bindStorage(this.cacheStorage, appProcess),
      queueStorage: bindStorage(this.queueStorage, appProcess),
    });
    await this.runtime.start();
    this.session = this.runtime.session.getValue();
  }

  /** Ends the process without notice: the cache is not saved, and replies are not read. */
  stop() {
    this.appProcess.isRunning = false;
    this.session.stop();
  }

  async restart() {
    this.stop();
    await this.start();
  }

  async restartIfCrashed() {
    if (!this.appProcess.isRunning) await this.restart();
  }

  /** Syncs, then saves the cache as the move to the background does. */
  async sync() {
    await this.session.sender.flush();
    await this.session.cache.refreshTopics();
    await this.session.suspend();
  }

  async submitAction(asset, fields) {
    const draft = createActionDraft(asset, this.member.id, fields);
    await this.session.sender.submitActions([draft]);
    this.submittedIds.push(draft.request.clientId);
  }

  listQueuedActions() {
    return this.runtime.queue.actions.getValue();
  }

  listPendingActions() {
    return listPendingActions(this.listQueuedActions(), this.member.id);
  }

  /** The assets as the screen shows them. */
  listAssets() {
    return applyPendingActions(
      this.session.store.get(syncedAssetsAtom).items,
      this.listPendingActions(),
    );
  }

  async sendRequest(config, appProcess) {
    if (!appProcess.isRunning || !this.isConnected)
      throw new NetworkError("device is disconnected");
    const fault = config.url === "/transactions" ? this.faults.shift() : "none";
    if (fault === "dropRequest") throw new NetworkError("request dropped");
    if (fault === "serverError")
      throw new ApiError(500, { code: "internal_error", message: "injected fault" });

    const response = sendToServer(config);
    await Promise.allSettled([response]);
    if (fault === "crash") appProcess.isRunning = false;
    if (fault === "dropReply" || !appProcess.isRunning || !this.isConnected)
      throw new NetworkError("reply dropped");
    return response;
  }
}
