import { File, Paths } from "expo-file-system";
import { randomUUID } from "node:crypto";
import { nativePhotoService } from "@/platform/photos";

/** Writes a file to the mocked file system, and returns its URI. */
export function createPhotoFile() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array([0xff, 0xd8, 0xff]));
  return file.uri;
}

export async function clearPhotoStorage() {
  await nativePhotoService.downloadStorage.clear();
  await nativePhotoService.uploadStorage.clear();
}
