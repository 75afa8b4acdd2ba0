/** The asset fields that a column of an imported file can fill. */
export const IMPORT_FIELDS = [
  "name",
  "tagCode",
  "category",
  "serial",
  "notes",
  "codeFormat",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_ENCODINGS = [
  "utf-8",
  "utf-16le",
  "utf-16be",
  "windows-1252",
  "macintosh",
  "cp850",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "shift_jis",
  "gb18030",
  "big5",
  "euc-kr",
] as const;
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];

export const MAX_IMPORT_COLUMN_COUNT = 256;

/** Returns a spreadsheet's name for the column: A for index 0, AA for index 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? "" : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
