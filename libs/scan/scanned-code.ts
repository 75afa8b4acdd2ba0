import { sanitizeTagCode, type CodeFormat } from "@domain/tag-codes";
import type { BarcodeScanningResult } from "expo-camera";

export interface ScannedCode {
  tagCode: string;
  codeFormat: CodeFormat;
}

const CODE_FORMATS_BY_TYPE: Record<string, CodeFormat> = {
  qr: "qr",
  code128: "code128",
  code39: "code39",
  // iOS reports Apple's constant for this type.
  "org.iso.Code39": "code39",
  ean13: "ean13",
  upc_a: "upc",
  upc_e: "upc",
  datamatrix: "datamatrix",
};

/** Returns null when the barcode holds no text. */
export function parseScanResult({
  type,
  data,
  raw,
}: Pick<BarcodeScanningResult, "type" | "data" | "raw">): ScannedCode | null {
  // On Android, `data` is a display form of `raw`, and a missing value is the string "null".
  const text = [raw, data].find((value) => value && value !== "null");
  const tagCode = sanitizeTagCode(text ?? "");
  if (!tagCode) return null;

  // iOS reports UPC-A as EAN-13 without its leading zero.
  const isUpcA = type === "ean13" && tagCode.length === 12;
  return { tagCode, codeFormat: isUpcA ? "upc" : (CODE_FORMATS_BY_TYPE[type] ?? "other") };
}
