import { execFileSync } from "node:child_process";

const THERMAL_PRINTER_DPI = 203;
const INK_THRESHOLD = 128;

export const DOTS_PER_MM = THERMAL_PRINTER_DPI / 25.4;

function runPoppler(command, options, pdf) {
  return execFileSync(command, [...options.map(String), "-"], { input: pdf, maxBuffer: 2 ** 26 });
}

function renderPage(pdf, pageNumber, options) {
  const pageRange = ["-f", pageNumber, "-l", pageNumber];
  return runPoppler("pdftoppm", ["-r", THERMAL_PRINTER_DPI, ...pageRange, ...options], pdf);
}

function convertToDots(rectangle) {
  return Object.fromEntries(
    Object.entries(rectangle).map(([key, length]) => [key, Math.round(length * DOTS_PER_MM)]),
  );
}

export async function printHtml(page, html) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** The size is in millimetres. */
export function readPdfInfo(pdf) {
  const info = runPoppler("pdfinfo", [], pdf).toString();
  const [, width, height] = info.match(/^Page size: +([\d.]+) x ([\d.]+) pts/m);
  const pageCount = Number(info.match(/^Pages: +(\d+)/m)[1]);
  return { pageCount, width: (width * 25.4) / 72, height: (height * 25.4) / 72 };
}

/** Renders one page as a thermal printer would: at 203 dpi, with every dot black or white. */
export function rasterizePage(pdf, pageNumber) {
  const pgm = renderPage(pdf, pageNumber, ["-gray"]);
  const [header, pageWidth] = pgm.toString("latin1", 0, 32).match(/^P5\s(\d+) \d+\s255\s/);
  const hasInk = (x, y) => x < pageWidth && pgm[header.length + y * pageWidth + x] < INK_THRESHOLD;
  return { hasInk };
}

/** Returns the part of `raster` inside `rectangle`, which is in millimetres, as ImageData. */
export function cropRaster(raster, rectangle) {
  const { left, top, width, height } = convertToDots(rectangle);
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    if (raster.hasInk(left + (index % width), top + Math.floor(index / width)))
      data.fill(0, index * 4, index * 4 + 3);
  }
  return { data, width, height };
}

/** Returns the page coordinates, in millimetres, that bound the ink inside `rectangle`, or null. */
export function findInkBounds(raster, rectangle) {
  const { left, top, width, height } = convertToDots(rectangle);
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      if (!raster.hasInk(x, y)) continue;
      bounds.left = Math.min(bounds.left, x / DOTS_PER_MM);
      bounds.top = Math.min(bounds.top, y / DOTS_PER_MM);
      bounds.right = Math.max(bounds.right, (x + 1) / DOTS_PER_MM);
      bounds.bottom = Math.max(bounds.bottom, (y + 1) / DOTS_PER_MM);
    }
  }
  return bounds.right === 0 ? null : bounds;
}

/** Returns a PNG of `rectangle`, in millimetres, on the first page. */
export function renderPng(pdf, rectangle) {
  const { left, top, width, height } = convertToDots(rectangle);
  return renderPage(pdf, 1, ["-png", "-x", left, "-y", top, "-W", width, "-H", height]);
}
