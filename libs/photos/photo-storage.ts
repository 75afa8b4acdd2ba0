/** A set of JPEG files on the device. A key must be valid as a file name. */
export interface PhotoStorage {
  listKeys(): Promise<string[]>;
  findUri(key: string): Promise<string | null>;
  /** Returns the stored photo's URI. */
  writePhoto(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  copyPhoto(key: string, sourceUri: string): Promise<void>;
  removePhoto(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PhotoService {
  /** Copies of the server's photos. The system may delete them to free space. */
  downloadStorage: PhotoStorage;
  /** Photos that the server does not have yet. */
  uploadStorage: PhotoStorage;
  /** Returns a request body with the photo at `uri` as its part `file`. */
  createUploadBody(uri: string): Promise<FormData>;
}
