import { ActionQueue } from "@/libs/sync/action-queue";
import { buildAsset, member, organisation } from "@/test/builders";
import { buildScan } from "@/test/kiosk-builders";
import { createMemoryStorage } from "@/test/memory-storage";
import { addScan } from "../visit";
import { VisitRecorder } from "../visit-recorder";

const asset = buildAsset();
const visitFields = { member, timeZone: "UTC" };

let options, recorder;

beforeEach(async () => {
  const queue = new ActionQueue(createMemoryStorage());
  options = {
    orgId: organisation.id,
    queue,
    sender: { submitActions: jest.fn((drafts) => queue.enqueueActions({ id: "kiosk" }, drafts)) },
    draftStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  };
  recorder = new VisitRecorder(options);
  await recorder.startVisit("7305", visitFields);
  await recorder.updateVisit((visit) => addScan(visit, buildScan(asset)));
});

function listQueuedAssetIds() {
  return options.queue.actions.getValue().map(({ request }) => request.assetId);
}

function getLastSubmittedPin() {
  return options.sender.submitActions.mock.lastCall[1].kioskPin;
}

it("keeps the PIN out of the draft storage", () => {
  expect([...options.draftStorage.entries.values()].join()).not.toContain('"7305"');
});

it("stores nothing of a visit that has ended", async () => {
  await recorder.endVisit();

  expect([...options.draftStorage.entries, ...options.secureStorage.entries]).toEqual([]);
});

it("queues the scans of a killed app with their PIN", async () => {
  await new VisitRecorder(options).endVisit();

  expect(listQueuedAssetIds()).toEqual([asset.id]);
  expect(getLastSubmittedPin()).toBe("7305");
});

it("queues a scan once when the app is killed just after the queue write", async () => {
  jest.spyOn(options.draftStorage, "removeItem").mockRejectedValueOnce(new Error("killed"));
  await expect(recorder.endVisit()).rejects.toThrow("killed");

  await new VisitRecorder(options).endVisit();

  expect(listQueuedAssetIds()).toEqual([asset.id]);
});

it("retries a failed queue write with its own PIN before the next visit", async () => {
  options.sender.submitActions.mockRejectedValueOnce(new Error("disk is full"));
  await expect(recorder.endVisit()).rejects.toThrow("disk is full");

  await recorder.startVisit("4821", visitFields);

  expect(listQueuedAssetIds()).toEqual([asset.id]);
  expect(getLastSubmittedPin()).toBe("7305");
});

it("queues a scan whose write was still running when the visit ended", async () => {
  const secondAsset = buildAsset();

  void recorder.updateVisit((visit) => addScan(visit, buildScan(secondAsset)));
  await recorder.endVisit();

  expect(listQueuedAssetIds()).toEqual([asset.id, secondAsset.id]);
});
