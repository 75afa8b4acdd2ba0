import type { ImportField } from "../../../domain/imports.ts";
import { countValues, type SheetRow } from "./sheet.ts";

export const HEADER_SEARCH_ROW_COUNT = 30;

/**
 * Normalised headers, most specific first. "Tags" usually holds keywords and "Full Name" a person,
 * so only whole headers match.
 */
export const HEADERS_BY_FIELD: Record<ImportField, string[]> = {
  name: [
    "assetname",
    "itemname",
    "entryname",
    "toolname",
    "equipmentname",
    "productname",
    "name",
    "title",
  ],
  tagCode: [
    "tagcode",
    "assettag",
    "assettagid",
    "assettagnumber",
    "tag",
    "tagid",
    "tagnumber",
    "barcode",
    "barcodenumber",
    "qrcode",
    "assetid",
    "assetnumber",
    "toolnumber",
    "inventorynumber",
  ],
  category: ["category", "categoryname", "assetcategory", "assettype", "equipmenttype", "type"],
  serial: ["serialnumber", "serial", "sn"],
  notes: ["notes", "note", "comments", "comment", "remarks", "description"],
  codeFormat: ["codeformat"],
};

/** These are also common as titles and categories, so they do not identify the header row. */
export const GENERIC_NAME_HEADERS = ["asset", "item", "tool", "equipment"];

const KNOWN_HEADERS = new Set(Object.values(HEADERS_BY_FIELD).flat());

/** "Serial No.", "serial_number" and "Serial #" all give "serialnumber". */
export function normalizeHeader(header: string): string {
  return header
    .toLowerCase()
    .replace(/#|(\b|_)(no|num)\b/g, "number")
    .replace(/[^\p{L}\p{N},;\t|]/gu, "");
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => KNOWN_HEADERS.has(normalizeHeader(cell))).length;
}

export function hasNameHeader(row: SheetRow | undefined): boolean {
  const nameHeaders = [...HEADERS_BY_FIELD.name, ...GENERIC_NAME_HEADERS];
  return row?.cells.some((cell) => nameHeaders.includes(normalizeHeader(cell))) ?? false;
}

/** Returns the first row with the most known headers, or else the first that is too wide for a title. */
export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerCounts = candidates.map(({ cells }) => countKnownHeaders(cells));
  const maxHeaderCount = Math.max(...headerCounts);
  if (maxHeaderCount > 0) return candidates[headerCounts.indexOf(maxHeaderCount)];

  const maxValueCount = Math.max(...candidates.map(countValues));
  return candidates.find((row) => countValues(row) > maxValueCount / 2);
}
