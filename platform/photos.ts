import { Directory, File, Paths } from "expo-file-system";
import { v4 as generateUuid } from "uuid";
import type { PhotoService, PhotoStorage } from "@/libs/photos/photo-storage";

export type { PhotoService };

const EXTENSION = ".jpg";

function createFileStorage(directory: Directory): PhotoStorage {
  const getFile = (key: string): File => new File(directory, key + EXTENSION);

  async function writePhoto(key: string, bytes: Uint8Array): Promise<string> {
    directory.create({ idempotent: true });
    // An interrupted write must not leave half a photo under `key`.
    const temporaryFile = new File(Paths.cache, generateUuid());
    temporaryFile.write(bytes);
    await temporaryFile.move(getFile(key), { overwrite: true });
    return getFile(key).uri;
  }

  return {
    writePhoto,
    async copyPhoto(key, sourceUri) {
      await writePhoto(key, await new File(sourceUri).bytes());
    },
    async listKeys() {
      return directory.exists
        ? directory.list().map(({ name }) => name.replace(EXTENSION, ""))
        : [];
    },
    async findUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },
    async removePhoto(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}

export const nativePhotoService: PhotoService = {
  downloadStorage: createFileStorage(new Directory(Paths.cache, "photos")),
  uploadStorage: createFileStorage(new Directory(Paths.document, "unsent-photos")),
  async createUploadBody(uri) {
    const body = new FormData();
    // React Native's FormData takes this descriptor where the DOM type has a Blob.
    body.append("file", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
    return body;
  },
};
