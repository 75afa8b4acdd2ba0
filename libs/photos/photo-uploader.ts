import type { ApiClient } from "@/libs/api/api-client";
import { hasErrorCode } from "@/libs/api/errors";
import { getBackoffDelayMs } from "@/libs/backoff";
import { Observable } from "@/libs/observable";
import type { QueuedAction } from "@/libs/sync/queued-action";
import type { PhotoService } from "./photo-storage";
import { PHOTO_REQUEST_CONFIG } from "./photo-urls";
import { createUnsentPhotoKey, parseUnsentPhotoKey, type UnsentPhoto } from "./unsent-photo";

interface PhotoUploaderOptions {
  api: ApiClient;
  ownerId: string;
  photos: PhotoService;
  queuedActions: Observable<QueuedAction[]>;
  onUpload: () => Promise<void>;
  /** The server permanently rejected a photo, and the photo was deleted. */
  onRejection: () => void;
}

/** Keeps one owner's damage photos on the device, and uploads each once its report has been sent. */
export class PhotoUploader {
  readonly unsentPhotos = new Observable<UnsentPhoto[]>([]);
  private isFlushing = false;
  private isStarted = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: PhotoUploaderOptions) {}

  async start(): Promise<void> {
    const { ownerId, photos, queuedActions } = this.options;
    this.isStarted = true;
    this.unsubscribe = queuedActions.subscribe(() => void this.flush());

    const storedPhotos = (await photos.uploadStorage.listKeys()).sort().map(parseUnsentPhotoKey);
    this.unsentPhotos.setValue(storedPhotos.filter((photo) => photo.ownerId === ownerId));
    await this.flush();
  }

  stop(): void {
    this.isStarted = false;
    this.unsubscribe?.();
    clearTimeout(this.retryTimer);
  }

  /**
   * Stores the photos, then calls `queueReport`, so that a confirmed report has all of its photos.
   * They are kept only if it resolves with true.
   */
  async submitPhotos(
    reportId: string,
    uris: string[],
    queueReport: () => Promise<boolean>,
  ): Promise<boolean> {
    const { ownerId, photos } = this.options;
    const keys: string[] = [];
    let isQueued = false;
    try {
      for (const [index, uri] of uris.entries()) {
        const key = createUnsentPhotoKey({ ownerId, reportId, index });
        keys.push(key);
        await photos.uploadStorage.copyPhoto(key, uri);
      }
      isQueued = await queueReport();
    } finally {
      if (!isQueued) await Promise.all(keys.map((key) => photos.uploadStorage.removePhoto(key)));
    }
    if (!isQueued) return false;

    this.unsentPhotos.setValue([...this.unsentPhotos.getValue(), ...keys.map(parseUnsentPhotoKey)]);
    void this.flush();
    return true;
  }

  /** Deletes the photos of a discarded report, whoever its owner is. */
  async discardPhotos(reportId: string): Promise<void> {
    const { uploadStorage } = this.options.photos;
    this.unsentPhotos.setValue(
      this.unsentPhotos.getValue().filter((photo) => photo.reportId !== reportId),
    );
    const keys = (await uploadStorage.listKeys()).filter(
      (key) => parseUnsentPhotoKey(key).reportId === reportId,
    );
    await Promise.all(keys.map((key) => uploadStorage.removePhoto(key)));
  }

  /** Tries each photo once, so that one failure does not hold back the others. Never rejects. */
  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);

    const failedKeys = new Set<string>();
    let photo = this.findNextPhoto(failedKeys);
    while (photo) {
      const { key } = photo;
      await this.sendPhoto(photo).catch(() => failedKeys.add(key));
      photo = this.findNextPhoto(failedKeys);
    }

    this.isFlushing = false;
    this.failureCount = failedKeys.size > 0 ? this.failureCount + 1 : 0;
    if (this.failureCount > 0 && this.isStarted)
      this.retryTimer = setTimeout(() => void this.flush(), getBackoffDelayMs(this.failureCount));
  }

  private findNextPhoto(skippedKeys: Set<string>): UnsentPhoto | undefined {
    if (!this.isStarted) return undefined;
    const actions = this.options.queuedActions.getValue();
    const isReportQueued = (reportId: string): boolean =>
      actions.some(({ request }) => request.clientId === reportId);
    return this.unsentPhotos
      .getValue()
      .find(({ key, reportId }) => !skippedKeys.has(key) && !isReportQueued(reportId));
  }

  private async sendPhoto({ key, reportId, index }: UnsentPhoto): Promise<void> {
    const { api, photos, onUpload, onRejection } = this.options;
    const uri = await photos.uploadStorage.findUri(key);
    try {
      if (uri) {
        await api.put("/damage/{id}/photos/{index}", {
          path: { id: reportId, index },
          body: await photos.createUploadBody(uri),
          config: PHOTO_REQUEST_CONFIG,
        });
        await onUpload();
      }
    } catch (error) {
      if (hasErrorCode(error, "invalid_photo", "payload_too_large")) onRejection();
      // "not_found": the report left the queue without being stored, so its photos go too.
      else if (!hasErrorCode(error, "not_found")) throw error;
    }
    await photos.uploadStorage.removePhoto(key);
    this.unsentPhotos.setValue(this.unsentPhotos.getValue().filter((photo) => photo.key !== key));
  }
}
