import { createApiClient, type ApiClient } from "@/libs/api/api-client";
import type { SendRequest } from "@/libs/api/transport";
import type { Session } from "@/libs/api/types";
import { Observable } from "@/libs/observable";
import { parseStoredJson, type BatchStorage, type KeyValueStorage } from "@/libs/storage";
import { ActionQueue } from "@/libs/sync/action-queue";
import { SerialExecutor } from "@/libs/sync/serial-executor";
import { SessionRuntime } from "./session-runtime";

export const SESSION_STORAGE_KEY = "session.v1";

export interface AppDependencies {
  apiUrl: string;
  transport: SendRequest;
  secureStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  queueStorage: BatchStorage;
}

/** Everything that outlives a session: the action queue and the API that needs no token. */
export class AppRuntime {
  readonly session = new Observable<SessionRuntime | null>(null);
  readonly publicApi: ApiClient;
  readonly queue: ActionQueue;
  // A slow sign-out would otherwise end the session of a sign-in that began after it.
  private readonly sessionExecutor = new SerialExecutor();

  constructor(private readonly dependencies: AppDependencies) {
    this.publicApi = createApiClient(dependencies.transport);
    this.queue = new ActionQueue(dependencies.queueStorage);
  }

  /** Restores the queue and the stored session. It waits for no request. */
  async start(): Promise<void> {
    const [storedSession] = await Promise.all([
      // The read fails when the system has lost the encryption key. Signing in replaces the entry.
      this.dependencies.secureStorage.getItem(SESSION_STORAGE_KEY).catch(() => null),
      this.queue.load(),
    ]);
    const session = parseStoredJson<Session>(storedSession);
    if (session) await this.startSession(session);
  }

  /** Replaces the current session, if there is one. When it rejects, no one is signed in. */
  signIn(session: Session): Promise<void> {
    return this.sessionExecutor.runTask(async () => {
      await this.endCurrentSession();
      try {
        await this.saveSession(session);
        await this.startSession(session);
      } catch (error) {
        await this.deleteSession();
        throw error;
      }
    });
  }

  signOut(): Promise<void> {
    return this.sessionExecutor.runTask(async () => {
      await Promise.all([this.endCurrentSession(), this.deleteSession()]);
    });
  }

  private async deleteSession(): Promise<void> {
    try {
      await this.dependencies.secureStorage.removeItem(SESSION_STORAGE_KEY);
    } finally {
      this.session.setValue(null);
    }
  }

  private saveSession(session: Session): Promise<void> {
    return this.dependencies.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  private async startSession(session: Session): Promise<void> {
    const runtime = new SessionRuntime(session, {
      ...this.dependencies,
      queue: this.queue,
      saveSession: (updatedSession) => this.saveSession(updatedSession),
      onSessionEnd: () => void this.signOut(),
    });
    await runtime.start();
    this.session.setValue(runtime);
  }

  private async endCurrentSession(): Promise<void> {
    const runtime = this.session.getValue();
    if (!runtime) return;
    runtime.stop();

    // Signing out works offline: the tokens are deleted here, and the server's session expires unused.
    const body = { refreshToken: runtime.authenticator.tokens.refreshToken };
    this.publicApi.post("/auth/logout", { body }).catch(() => undefined);
    await runtime.clearCache();
  }
}
