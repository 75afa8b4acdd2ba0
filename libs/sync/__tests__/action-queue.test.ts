import { createMemoryStorage } from "@/test/memory-storage";
import { buildDraft, buildQueueOwner } from "@/test/queued-actions";
import { ActionQueue } from "../action-queue";

const owner = buildQueueOwner();

let storage;
let queue;

beforeEach(() => {
  storage = createMemoryStorage();
  queue = new ActionQueue(storage);
});

async function loadActions() {
  const loadedQueue = new ActionQueue(storage);
  await loadedQueue.load();
  return loadedQueue.actions.getValue();
}

it("restores the order of concurrent writes, whatever the order of the keys", async () => {
  const drafts = [buildDraft(), buildDraft(), buildDraft()];
  await Promise.all(drafts.map((draft) => queue.enqueueActions(owner, [draft])));
  storage.getAllKeys = async () => [...storage.entries.keys()].reverse();

  expect(await loadActions()).toMatchObject(drafts);
});

it("loads the other actions when one entry is corrupt", async () => {
  const draft = buildDraft();
  await queue.enqueueActions(owner, [draft]);
  await storage.setItem("action-queue.v1.corrupt", '{"request":');

  expect(await loadActions()).toMatchObject([draft]);
});

it("queues no part of a batch whose write fails halfway", async () => {
  jest.spyOn(storage, "multiSet").mockImplementationOnce(async ([firstEntry]) => {
    await storage.setItem(...firstEntry);
    throw new Error("disk full");
  });

  await expect(queue.enqueueActions(owner, [buildDraft(), buildDraft()])).rejects.toThrow(
    "disk full",
  );

  expect(queue.actions.getValue()).toEqual([]);
  expect(await loadActions()).toEqual([]);
});

it("accepts a write after one has failed", async () => {
  jest.spyOn(storage, "multiSet").mockRejectedValueOnce(new Error("disk full"));
  const draft = buildDraft();

  await Promise.allSettled([
    queue.enqueueActions(owner, [buildDraft()]),
    queue.enqueueActions(owner, [draft]),
  ]);

  expect(await loadActions()).toMatchObject([draft]);
});

it("does not store a removed action again on a late update", async () => {
  const draft = buildDraft();
  await queue.enqueueActions(owner, [draft]);

  await queue.removeActions([draft.request.clientId]);
  await queue.updateActions([draft.request.clientId], (action) => ({ ...action, state: "failed" }));

  expect(await loadActions()).toEqual([]);
});
