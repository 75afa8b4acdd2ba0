import type { AxiosResponseHeaders } from "axios";
import type { SendRequest } from "@/libs/api/transport";
import type { PhotoStorage } from "./photo-storage";
import { PHOTO_REQUEST_CONFIG } from "./photo-urls";

// Phones open few connections to one host, and an action must never wait behind thumbnails.
const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

/** An error's body must be parsed for its code, on which the token refresh depends. */
function decodeErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = String(headers["content-type"]).startsWith("application/json");
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** One session's copies of server photos. The photo at a path never changes, so none goes stale. */
export class PhotoCache {
  private readonly runningDownloads = new Set<Promise<unknown>>();
  private isCleared = false;

  constructor(
    private readonly sendRequest: SendRequest,
    private readonly storage: PhotoStorage,
  ) {}

  /** Returns the URI of the local copy. `signal` skips a download that has not started yet. */
  async loadPhoto(path: string, signal: AbortSignal): Promise<string> {
    const key = path.slice(1).replaceAll("/", "-");
    const cachedUri = await this.storage.findUri(key);
    if (cachedUri) return cachedUri;

    const bytes = await this.downloadPhoto(path, signal);
    if (this.isCleared) throw new Error(`session ended during the download of ${path}`);
    return this.storage.writePhoto(key, new Uint8Array(bytes));
  }

  clear(): Promise<void> {
    this.isCleared = true;
    return this.storage.clear();
  }

  private async downloadPhoto(path: string, signal: AbortSignal): Promise<ArrayBuffer> {
    while (!signal.aborted && this.runningDownloads.size >= MAX_CONCURRENT_DOWNLOAD_COUNT)
      await Promise.race(this.runningDownloads).catch(() => undefined);
    if (signal.aborted) throw new Error(`download of ${path} was aborted`);

    const download = this.sendRequest({
      ...PHOTO_REQUEST_CONFIG,
      method: "get",
      url: path,
      responseType: "arraybuffer",
      transformResponse: decodeErrorBody,
    }).finally(() => this.runningDownloads.delete(download));
    this.runningDownloads.add(download);
    return download as Promise<ArrayBuffer>;
  }
}
