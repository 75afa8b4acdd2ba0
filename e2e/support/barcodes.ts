import { readFileSync } from "node:fs";
import { prepareZXingModule, readBarcodes, writeBarcode } from "zxing-wasm/full";

// The library would fetch this file from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve("zxing-wasm/full/zxing_full.wasm")) },
});

export async function createBarcodePng(format, text) {
  const { image, error } = await writeBarcode(text, {
    format,
    scale: format === "DataMatrix" ? 8 : 2,
  });
  if (error) throw new Error(`writing ${text} as ${format} failed: ${error}`);
  return Buffer.from(await image.arrayBuffer());
}

/** Returns the text and corner pixels of the QR code in `imageData`, or undefined. */
export async function readQrCode(imageData) {
  const [code] = await readBarcodes(imageData, { formats: ["QRCode"], maxNumberOfSymbols: 1 });
  return code;
}
