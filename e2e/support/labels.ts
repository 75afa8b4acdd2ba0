import { getButton } from "./app";
import { readQrCode } from "./barcodes";
import { readSharedFile } from "./imports";
import { cropRaster, DOTS_PER_MM, printHtml } from "./pdf";

const LETTER = [215.9, 279.4];
const A4 = [210, 297];

function defineSheet(page, label, grid, origin, pitch) {
  return { page, label, grid, origin, pitch };
}

function defineRoll(label) {
  return defineSheet(label, label, [1, 1], [0, 0], [0, 0]);
}

/** The label stock in millimetres, stated apart from the app's table so that it can check it. */
export const EXPECTED_GEOMETRY = {
  "avery-5160": defineSheet(LETTER, [66.68, 25.4], [3, 10], [4.76, 12.7], [69.85, 25.4]),
  "avery-5163": defineSheet(LETTER, [101.6, 50.8], [2, 5], [3.97, 12.7], [106.36, 50.8]),
  "avery-22806": defineSheet(LETTER, [50.8, 50.8], [3, 4], [15.88, 15.88], [66.68, 65.62]),
  "avery-l7160": defineSheet(A4, [63.5, 38.1], [3, 7], [7.21, 15.15], [66.04, 38.1]),
  "avery-l7163": defineSheet(A4, [99.06, 38.1], [2, 7], [4.67, 15.19], [101.6, 38.1]),
  "avery-l7651": defineSheet(A4, [38.1, 21.2], [5, 13], [4.7, 10.9], [40.6, 21.2]),
  "dymo-30252": defineRoll([89, 28]),
  "dymo-30334": defineRoll([57, 32]),
  "brother-dk-1201": defineRoll([90, 29]),
  "brother-dk-1209": defineRoll([62, 29]),
  "zebra-2x1": defineRoll([50.8, 25.4]),
};

export function listExpectedSlots(layoutId, offset = { x: 0, y: 0 }) {
  const { label, grid, origin, pitch } = EXPECTED_GEOMETRY[layoutId];
  return Array.from({ length: grid[0] * grid[1] }, (_, index) => ({
    left: origin[0] + (index % grid[0]) * pitch[0] + offset.x,
    top: origin[1] + Math.floor(index / grid[0]) * pitch[1] + offset.y,
    width: label[0],
    height: label[1],
  }));
}

/** Returns the text of the QR code in `slot`, and its centre in millimetres from the slot's corner. */
export async function readLabel(raster, slot) {
  const code = await readQrCode(cropRaster(raster, slot));
  if (!code) return { text: null };
  const { topLeft, bottomRight } = code.position;
  const getCentre = (axis) => (topLeft[axis] + bottomRight[axis]) / 2 / DOTS_PER_MM;
  return { text: code.text, x: getCentre("x"), y: getCentre("y") };
}

export async function selectLayout(page, name) {
  await getButton(page, /^Layout/).click();
  await page.getByRole("radio", { name }).click();
}

/** Presses Share PDF. The preview downloads the HTML, which `printPage` converts as a phone would. */
export async function downloadPdf(page, printPage) {
  return printHtml(printPage, await readSharedFile(page, "Share PDF"));
}
