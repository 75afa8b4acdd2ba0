import QRCode, { type BitMatrix } from "qrcode";
import { getLabelDesign } from "./label-design";
import type { LabelLayout } from "./layouts";
import type { Rectangle } from "./page-geometry";

const QUIET_ZONE_MODULE_COUNT = 4;
// 2.7 dots of a 203 dpi thermal printer. At 2.55 dots, some codes did not decode.
const MIN_MODULE_SIZE = 0.34;

/** The capacity of QR versions 1 to 19 at level L. The last holds the longest possible tag. */
const BYTE_CAPACITIES = [
  17, 32, 53, 78, 106, 134, 154, 192, 230, 271, 321, 367, 425, 458, 520, 586, 644, 718, 792,
];

type ErrorCorrectionLevel = "L" | "M" | "Q";

export interface QrSymbol {
  errorCorrectionLevel: ErrorCorrectionLevel;
  modules: BitMatrix;
  /** The symbol's position in its label, without the quiet zone. */
  rectangle: Rectangle;
}

function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** A short tag gets redundancy against scratches. A long one needs the area for larger modules. */
function selectErrorCorrectionLevel(tagCode: string): ErrorCorrectionLevel {
  const byteLength = getByteLength(tagCode);
  if (byteLength <= 32) return "Q";
  return byteLength <= 106 ? "M" : "L";
}

function getModuleSize({ codeSize, inset }: LabelLayout, moduleCount: number): number {
  return Math.min(
    codeSize / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT),
    (codeSize - 2 * inset.y) / moduleCount,
  );
}

/** Whether the code's modules are large enough to scan. It encodes nothing, so it suits long lists. */
export function isTagPrintable(layout: LabelLayout, tagCode: string): boolean {
  const byteLength = getByteLength(tagCode);
  const version = BYTE_CAPACITIES.findIndex((capacity) => capacity >= byteLength) + 1;
  const moduleCount = 17 + 4 * version;
  return version > 0 && getModuleSize(layout, moduleCount) >= MIN_MODULE_SIZE;
}

export function createQrSymbol(layout: LabelLayout, tagCode: string): QrSymbol {
  const errorCorrectionLevel = selectErrorCorrectionLevel(tagCode);
  const { modules } = QRCode.create(tagCode, { errorCorrectionLevel });
  const size = modules.size * getModuleSize(layout, modules.size);
  const margin = (layout.codeSize - size) / 2;
  const { left, top } = getLabelDesign(layout).codeBox;
  return {
    errorCorrectionLevel,
    modules,
    rectangle: { left: left + margin, top: top + margin, width: size, height: size },
  };
}

/**
 * Draws each run of dark modules as a filled rectangle. The library's own SVG uses strokes, which a
 * PDF rasteriser can thin to one dot, and a dense code then does not scan.
 */
export function renderQrSvg({ size, data }: BitMatrix): string {
  let path = "";
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const bits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join("");
    for (const run of bits.matchAll(/1+/g)) {
      path += `M${run.index} ${rowIndex}h${run[0].length}v1H${run.index}z`;
    }
  }
  return `<svg viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`;
}
