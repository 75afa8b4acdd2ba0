import sharp from "sharp";
import { getBody } from "./client.ts";
import { createAsset } from "./factories.ts";

/** Returns a sharp pipeline, so that the caller chooses the format and the metadata. */
export function drawImage({ width = 64, height = 48, background = "orange" } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const JPEG_FILE = await drawImage().jpeg().toBuffer();

export function putPhoto(client, path, file = JPEG_FILE) {
  return client.put(path).attach("file", file, "photo.jpg");
}

export async function createAssetWithPhoto(admin, file = JPEG_FILE) {
  const { id } = await createAsset(admin);
  return getBody(putPhoto(admin, `/assets/${id}/photo`, file));
}
