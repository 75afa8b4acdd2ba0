import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoService, PhotoStorage } from "@/libs/photos/photo-storage";

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function createBlobStorage(databaseName: string): PhotoStorage {
  const store = createStore(databaseName, "photos");
  return {
    listKeys: () => keys<string>(store),
    async findUri(key) {
      const blob = await get<Blob>(key, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async writePhoto(key, bytes) {
      const blob = new Blob([bytes], { type: "image/jpeg" });
      await set(key, blob, store);
      return URL.createObjectURL(blob);
    },
    copyPhoto: async (key, sourceUri) => set(key, await readBlob(sourceUri), store),
    removePhoto: (key) => del(key, store),
    clear: () => clear(store),
  };
}

export const browserPhotoService: PhotoService = {
  downloadStorage: createBlobStorage("photos"),
  uploadStorage: createBlobStorage("unsent-photos"),
  async createUploadBody(uri) {
    const body = new FormData();
    body.append("file", await readBlob(uri), "photo.jpg");
    return body;
  },
};
