import { createTransport } from "@/libs/api/transport";
import { AppRuntime, SESSION_STORAGE_KEY } from "@/libs/session/app-runtime";
import { syncedAssetsAtom } from "@/libs/sync/atoms";
import { buildAsset, buildSession } from "./builders";
import { buildSyncPage, installFakeApi, installFakeSocket } from "./fake-api";
import { createMemoryStorage } from "./memory-storage";

const API_URL = "http://api.test";

export function acceptTransaction() {
  return { asset: buildAsset() };
}

/** Starts an `AppRuntime` without React, against a fake API whose `handlers` a test may change. It needs fake timers. */
export async function startTestDevice({ storedSession = buildSession(), assets = [] } = {}) {
  const handlers = { "GET /assets": () => buildSyncPage(assets) };
  const requests = installFakeApi(handlers);
  const storages = {
    secureStorage: createMemoryStorage({ [SESSION_STORAGE_KEY]: JSON.stringify(storedSession) }),
    cacheStorage: createMemoryStorage(),
    queueStorage: createMemoryStorage(),
  };

  const device = {
    ...storages,
    handlers,
    sockets: installFakeSocket(),
    listRequests: (route) => requests.filter((request) => request.route === route),
    listSentBodies: () => device.listRequests("POST /transactions").map(({ body }) => body),
    listQueuedActions: () => device.runtime.queue.actions.getValue(),
    listAssets: () => device.session.store.get(syncedAssetsAtom).items,
    async submitActions(drafts, options?) {
      await device.session.sender.submitActions(drafts, options);
      await jest.advanceTimersByTimeAsync(0);
    },
    async restart() {
      device.session?.stop();
      device.runtime = new AppRuntime({
        apiUrl: API_URL,
        transport: createTransport(API_URL),
        ...storages,
      });
      const { session } = device.runtime;
      device.session = session.getValue();
      session.subscribe(() => (device.session = session.getValue()));
      await device.runtime.start();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  await device.restart();
  return device;
}
