export const CODE_FORMATS = [
  "qr",
  "code128",
  "code39",
  "ean13",
  "upc",
  "datamatrix",
  "other",
] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

// eslint-disable-next-line no-control-regex -- GS1 barcodes and keyboard scanners emit control characters.
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;

function isValidUpcA(code: string): boolean {
  if (!/^\d{12}$/.test(code)) return false;
  const checksum = [...code].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0;
}

/** Returns the tag as it is stored and shown: without control characters or surrounding whitespace. */
export function sanitizeTagCode(tagCode: string): string {
  return tagCode.replace(CONTROL_CHARACTERS, "").trim();
}

/** Returns the key by which tags are matched and kept unique. */
export function normalizeTagCode(tagCode: string): string {
  const code = sanitizeTagCode(tagCode).toUpperCase();
  // Scanners report the same retail barcode as 12-digit UPC-A or as EAN-13 with a leading zero.
  return isValidUpcA(code) ? `0${code}` : code;
}
