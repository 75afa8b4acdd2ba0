import { ApiError, NetworkError } from "@/libs/api/errors";
import { Observable } from "@/libs/observable";
import { nativePhotoService as photos } from "@/platform/photos";
import { clearPhotoStorage, createPhotoFile } from "@/test/photos";
import { PhotoUploader } from "../photo-uploader";

const QUEUED_REPORT = { request: { clientId: "report" } };

beforeEach(async () => {
  jest.useFakeTimers();
  await clearPhotoStorage();
});

afterEach(() => jest.clearAllTimers());

async function startUploader({ ownerId = "priya", actions = [] } = {}) {
  const put = jest.fn(async () => ({}));
  const onRejection = jest.fn();
  const queuedActions = new Observable(actions);
  const uploader = new PhotoUploader({
    api: { put },
    ownerId,
    photos,
    queuedActions,
    onUpload: async () => undefined,
    onRejection,
  });
  await uploader.start();
  return { uploader, put, queuedActions, onRejection };
}

async function submitPhotos(uploader, photoCount, queueReport = async () => true) {
  const uris = Array.from({ length: photoCount }, createPhotoFile);
  await uploader.submitPhotos("report", uris, queueReport);
  await jest.advanceTimersByTimeAsync(0);
}

function listSentIndexes(put) {
  return put.mock.calls.map(([, { path }]) => path.index);
}

function buildApiError(status, code) {
  return new ApiError(status, { code, message: code });
}

it("uploads each photo at its index, then deletes it", async () => {
  const { uploader, put } = await startUploader();

  await submitPhotos(uploader, 3);

  expect(listSentIndexes(put)).toEqual([0, 1, 2]);
  expect(await photos.uploadStorage.listKeys()).toEqual([]);
});

it("waits until the report has left the queue", async () => {
  const { uploader, put, queuedActions } = await startUploader({ actions: [QUEUED_REPORT] });
  await submitPhotos(uploader, 1);
  expect(put).not.toHaveBeenCalled();

  queuedActions.setValue([]);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentIndexes(put)).toEqual([0]);
});

it.each([
  ["a network error", new NetworkError("timeout")],
  ["a server error", buildApiError(500, "internal_error")],
  ["a rate limit", buildApiError(429, "rate_limited")],
])("sends the other photos after %s, then retries", async (_name, error) => {
  const { uploader, put } = await startUploader();
  put.mockRejectedValueOnce(error);

  await submitPhotos(uploader, 2);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentIndexes(put)).toEqual([0, 1, 0]);
});

it("does not retry after it is stopped", async () => {
  const { uploader, put } = await startUploader();
  put.mockRejectedValue(new NetworkError("timeout"));
  await submitPhotos(uploader, 1);

  uploader.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(put).toHaveBeenCalledTimes(1);
});

it.each([
  ["priya", [0, 1]],
  ["luc", []],
])("sends priya's stored photos in a later session of %s as %j", async (ownerId, indexes) => {
  const { uploader } = await startUploader({ ownerId: "priya", actions: [QUEUED_REPORT] });
  await submitPhotos(uploader, 2);
  uploader.stop();

  const { put } = await startUploader({ ownerId });

  expect(listSentIndexes(put)).toEqual(indexes);
});

it("reports and deletes a photo that the server cannot read", async () => {
  const { uploader, put, onRejection } = await startUploader();
  put.mockRejectedValue(buildApiError(400, "invalid_photo"));

  await submitPhotos(uploader, 1);

  expect(onRejection).toHaveBeenCalledTimes(1);
  expect(await photos.uploadStorage.listKeys()).toEqual([]);
});

it("deletes the photos of a discarded report", async () => {
  const { uploader, put } = await startUploader();
  put.mockRejectedValue(buildApiError(404, "not_found"));

  await submitPhotos(uploader, 1);

  expect(await photos.uploadStorage.listKeys()).toEqual([]);
});

it("keeps no photo when the report cannot be queued", async () => {
  const { uploader } = await startUploader();

  await submitPhotos(uploader, 2, async () => false);

  expect(await photos.uploadStorage.listKeys()).toEqual([]);
});

it("queues no report when a photo cannot be stored", async () => {
  const { uploader } = await startUploader();
  const queueReport = jest.fn();

  const result = uploader.submitPhotos("report", ["file:///missing.jpg"], queueReport);

  await expect(result).rejects.toThrow();
  expect(queueReport).not.toHaveBeenCalled();
});
