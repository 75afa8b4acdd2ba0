import { nativePhotoService } from "@/platform/photos";
import { clearPhotoStorage } from "@/test/photos";
import { PhotoCache } from "../photo-cache";

const { downloadStorage } = nativePhotoService;

let requests;
let cache;

beforeEach(async () => {
  jest.useFakeTimers();
  await clearPhotoStorage();
  requests = [];
  const sendRequest = ({ url }) =>
    new Promise((resolve, reject) =>
      requests.push({ url, reject, respond: () => resolve(new ArrayBuffer(4)) }),
    );
  cache = new PhotoCache(sendRequest, downloadStorage);
});

async function startLoads(photoIds, signal = new AbortController().signal) {
  for (const photoId of photoIds) cache.loadPhoto(`/photos/${photoId}`, signal).catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
}

async function respondToRequests() {
  for (const request of requests) request.respond();
  await jest.advanceTimersByTimeAsync(0);
}

it("downloads a photo once", async () => {
  await startLoads(["a"]);
  await respondToRequests();

  const uri = await cache.loadPhoto("/photos/a", new AbortController().signal);

  expect(uri).toMatch(/^file:.*photos-a\.jpg$/);
  expect(requests).toHaveLength(1);
});

it("runs three downloads at a time", async () => {
  await startLoads([..."abcdefgh"]);
  expect(requests).toHaveLength(3);

  await respondToRequests();

  expect(requests).toHaveLength(6);
});

it("starts the next download after a failure", async () => {
  await startLoads([..."abcd"]);

  requests[0].reject(new Error("timeout"));
  await jest.advanceTimersByTimeAsync(0);

  expect(requests.at(-1).url).toBe("/photos/d");
});

it("skips a waiting download whose signal is aborted", async () => {
  const controller = new AbortController();
  await startLoads([..."abcd"], controller.signal);

  controller.abort();
  await respondToRequests();

  expect(requests).toHaveLength(3);
});

it("does not store a download that ends after the cache was cleared", async () => {
  await startLoads(["a"]);

  await cache.clear();
  await respondToRequests();

  expect(await downloadStorage.listKeys()).toEqual([]);
});
