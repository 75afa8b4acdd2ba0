import { expect, launchApp } from "./app";
import { interceptNetwork } from "./network";

/** Runs in the page, where the preview keeps the cache in idb-keyval's default store. */
async function listCacheKeys() {
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  if ((await indexedDB.databases()).length === 0) return [];
  const database = await waitForResult(indexedDB.open("keyval-store"));
  return waitForResult(database.transaction("keyval").objectStore("keyval").getAllKeys());
}

/** Opens the app, waits until it has saved its cache, and then cuts it off from the API. */
export async function launchOffline(page, session, path = "/") {
  const network = await interceptNetwork(page);
  await launchApp(page, session, path);
  await expect
    .poll(() => page.evaluate(listCacheKeys))
    .toEqual(expect.arrayContaining(["cache-assets.json", "cache-members.json"]));
  await network.disconnect();
  return network;
}
