import { buildAsset, buildSession, member } from "@/test/builders";
import { buildSyncPage } from "@/test/fake-api";
import { buildDraft } from "@/test/queued-actions";
import { startTestDevice } from "@/test/test-device";
import { SESSION_STORAGE_KEY } from "@/libs/session/app-runtime";
import { queryKeys } from "../query-keys";

jest.useFakeTimers();

const asset = buildAsset({ name: "Drill", version: 2 });

let device;

beforeEach(async () => {
  device = await startTestDevice({ assets: [asset] });
  await device.session.suspend();
});

afterEach(() => device.session.stop());

it("restores the assets after a restart with no connection", async () => {
  delete device.handlers["GET /assets"];

  await device.restart();

  expect(device.listAssets()).toEqual([asset]);
});

it("continues from the stored cursor after a restart", async () => {
  await device.restart();

  expect(device.listRequests("GET /assets").at(-1).query).toEqual({ since: "cursor" });
});

describe.each([
  ["truncated", (text) => text.slice(0, 40)],
  ["of another version", (text) => text.replace('"version":1', '"version":0')],
  ["of the wrong shape", (text) => text.replace('"queries"', '"other"')],
  ["unreadable", () => Promise.reject(new Error("I/O error"))],
])("a cache file that is %s", (_description, readFile) => {
  beforeEach(() => {
    device.cacheStorage.getItem = async (key) =>
      readFile(device.cacheStorage.entries.get(key) ?? "");
  });

  it("is fetched again in full", async () => {
    await device.restart();

    expect(device.listRequests("GET /assets").at(-1).query).toEqual({});
    expect(device.listAssets()).toEqual([asset]);
  });

  it("leaves the queue intact", async () => {
    await device.submitActions([buildDraft()]);

    await device.restart();

    expect(device.listQueuedActions()).toHaveLength(1);
  });
});

it("ignores the cache of another member", async () => {
  await device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(buildSession(member)));
  delete device.handlers["GET /assets"];

  await device.restart();

  expect(device.listAssets()).toBeUndefined();
});

it("saves the result of an action at once when it arrives in the background", async () => {
  const updatedAsset = { ...asset, status: "checked_out", version: 3 };
  device.handlers["POST /transactions"] = () => ({ asset: updatedAsset });
  delete device.handlers["GET /assets"];

  await device.submitActions([buildDraft({ assetId: asset.id })]);
  await device.restart();

  expect(device.listAssets()).toEqual([updatedAsset]);
});

it("saves the first two pages of a paged query", async () => {
  const queryKey = queryKeys.history({});
  device.session.cache.queryClient.setQueryData(queryKey, {
    pages: [1, 2, 3],
    pageParams: [null, "a", "b"],
  });
  await device.session.suspend();

  await device.restart();

  expect(device.session.cache.queryClient.getQueryData(queryKey)).toEqual({
    pages: [1, 2],
    pageParams: [null, "a"],
  });
});

it("writes no file when a sync brings no change", async () => {
  device.handlers["GET /assets"] = () => ({ items: [], cursor: "next", isFullSync: false });
  const setItem = jest.spyOn(device.cacheStorage, "setItem");

  await device.session.syncSession();
  await device.session.suspend();

  expect(setItem).not.toHaveBeenCalled();
});

it("merges an incremental page in name order", async () => {
  const addedAsset = buildAsset({ name: "Auger" });
  device.handlers["GET /assets"] = () => ({
    items: [addedAsset],
    cursor: "next",
    isFullSync: false,
  });

  await device.session.syncSession();

  expect(device.listAssets()).toEqual([addedAsset, asset]);
});

it("replaces every asset on a full sync", async () => {
  const restoredAsset = { ...asset, version: 1 };
  device.handlers["GET /assets"] = () => buildSyncPage([restoredAsset]);

  await device.session.syncSession();

  expect(device.listAssets()).toEqual([restoredAsset]);
});

it("keeps the later version when a delayed response brings an earlier one", () => {
  device.session.cache.upsertAsset({ ...asset, name: "Old name", version: 1 });

  expect(device.listAssets()).toEqual([asset]);
});

it("follows a slow request with one more for a burst of refreshes", async () => {
  const listAssets = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, 1000, buildSyncPage([]))),
  );
  device.handlers["GET /assets"] = listAssets;

  for (let index = 0; index < 5; index++) {
    void device.session.cache.refreshTopics(["assets"]);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(listAssets).toHaveBeenCalledTimes(2);
});
