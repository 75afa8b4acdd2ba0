import { readFile } from "node:fs/promises";
import { API_URL, createAsset, createTransaction } from "./api";
import { expect, getButton } from "./app";

const PHOTO_PATH = "assets/icon.png";

function drawImage({ width, height, hue }) {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  context.fillStyle = `hsl(${hue} 35% 72%)`;
  context.fillRect(0, 0, width, height);
  context.fillStyle = `hsl(${hue} 60% 38%)`;
  context.arc(width / 2, height / 2, height / 3, 0, 2 * Math.PI);
  context.fill();
  return canvas.toDataURL("image/jpeg").split(",")[1];
}

/** Taps `source` and answers its picker with drawn images. */
export async function choosePhotos(
  page,
  { source = "Library", count = 1, width = 800, height = 600 } = {},
) {
  const files = [];
  for (let index = 0; index < count; index++) {
    const base64 = await page.evaluate(drawImage, { width, height, hue: 30 + index * 60 });
    files.push({
      name: `${index}.jpg`,
      mimeType: "image/jpeg",
      buffer: Buffer.from(base64, "base64"),
    });
  }
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, source).click();
  await (await fileChooser).setFiles(files);
  await getButton(page, "Remove photo 1").waitFor();
}

export async function createAssetWithPhoto(admin, fields = {}) {
  const { id } = await createAsset(admin, fields);
  const body = new FormData();
  body.append("file", new Blob([await readFile(PHOTO_PATH)]), "photo.png");
  const headers = { Authorization: `Bearer ${admin.accessToken}` };
  const response = await fetch(`${API_URL}/assets/${id}/photo`, { method: "PUT", headers, body });
  expect(response.status).toBe(200);
  return response.json();
}

export function reportDamage(session, asset, notes = "Cracked housing") {
  return createTransaction(session, { assetId: asset.id, type: "damage", notes });
}

export function getPhotos(scope) {
  return scope.locator('img[src^="blob:"]');
}
