import { MAX_IMPORT_COLUMN_COUNT, type ImportEncoding } from "@domain/imports";
import { FIELD_LIMITS, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "@domain/limits";
import { CODE_FORMATS } from "@domain/tag-codes";
import type { ErrorMessages } from "@/libs/api/error-messages";
import { formatCount } from "@/libs/text";
import { TARGET_LABELS } from "./column-mapping";
import type { RowIssue, RowResult } from "./types";

export const MAX_SIZE_LABEL = `${MAX_IMPORT_BYTES / 1024 / 1024} MB`;
export const MAX_ROWS_LABEL = formatCount(MAX_IMPORT_ROW_COUNT, "row");

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {
  payload_too_large: `This file is over ${MAX_SIZE_LABEL}. Split it and import each part.`,
  too_many_rows: `This file has more than ${MAX_ROWS_LABEL}. Split it and import each part.`,
  too_many_columns: `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Delete the ones you do not need.`,
  content_too_large: "This file holds too much to read. Copy your list into a new file.",
  not_a_table: "This file is not a table. Choose a CSV or Excel (.xlsx) file.",
  unsupported_workbook:
    "This Excel file is in the old .xls format or has a password. Save it as CSV and try again.",
  no_rows: "This file has no rows to import.",
  unclosed_quote: ({ rowNumber }) =>
    `A cell in row ${rowNumber} starts with a quote mark (") but does not end with one. Fix it and try again.`,
};

export const ENCODING_LABELS: Record<ImportEncoding, { label: string; detail: string }> = {
  "utf-8": { label: "UTF-8", detail: "Any language" },
  "utf-16le": { label: "UTF-16", detail: "Unicode Text in Excel" },
  "utf-16be": { label: "UTF-16 BE", detail: "Any language" },
  "windows-1252": { label: "Windows-1252", detail: "Western European" },
  macintosh: { label: "Mac Roman", detail: "Western European, from a Mac" },
  cp850: { label: "DOS 850", detail: "Western European, from MS-DOS" },
  "windows-1250": { label: "Windows-1250", detail: "Central European" },
  "windows-1251": { label: "Windows-1251", detail: "Cyrillic" },
  "windows-1253": { label: "Windows-1253", detail: "Greek" },
  "windows-1254": { label: "Windows-1254", detail: "Turkish" },
  shift_jis: { label: "Shift JIS", detail: "Japanese" },
  gb18030: { label: "GB 18030", detail: "Simplified Chinese" },
  big5: { label: "Big5", detail: "Traditional Chinese" },
  "euc-kr": { label: "EUC-KR", detail: "Korean" },
};

function describeIssue(issue: RowIssue, tagCode: string): string {
  const { code, field = "name" } = issue;
  if (field === "codeFormat") return `The code format is not one of ${CODE_FORMATS.join(", ")}`;

  switch (code) {
    case "missing_name":
      return "The name is empty";
    case "too_long":
      return `${TARGET_LABELS[field]} can be up to ${formatCount(FIELD_LIMITS[field], "character")}`;
    case "invalid_value":
      return `There is an unreadable character under ${TARGET_LABELS[field]}`;
    case "scientific_notation":
      return field === "tagCode"
        ? `The spreadsheet shortened the tag to ${tagCode}. Retype it as text`
        : "The spreadsheet shortened the serial number, so digits are missing";
    case "extra_cells":
      return "It has more cells than there are headings. Look for a stray comma";
    case "total_row":
      return "This looks like a total, not an asset";
    case "duplicate_tag":
      return `Tag ${tagCode} is already on ${issue.assetName ?? `row ${issue.rowNumber}`}`;
    case "asset_limit_reached":
      return "Your plan has no room for it";
  }
}

/** Returns the row's error or warning in the user's words, or "" when it has neither. */
export function describeRowIssue({ error, warning, tagCode }: RowResult): string {
  const issue = error ?? warning;
  return issue ? describeIssue(issue, tagCode) : "";
}
