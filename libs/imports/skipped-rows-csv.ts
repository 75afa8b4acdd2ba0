import { escapeCellText, isScientificNotation, unescapeCellText } from "@domain/spreadsheet-text";
import { describeRowIssue } from "./import-messages";
import type { ImportResult } from "./types";

const BYTE_ORDER_MARK = "\uFEFF";

function formatCell(cell: string): string {
  // Escaping a shortened number would make the next import accept it as deliberate text.
  const text = isScientificNotation(cell) ? cell : escapeCellText(unescapeCellText(cell));
  return `"${text.replaceAll('"', '""')}"`;
}

/** Keeps the file's own columns, so that the corrected rows can be imported as they are. */
export function formatSkippedRowsCsv({ layout: { columns }, rowResults }: ImportResult): string {
  const header = ["Row", "Reason skipped", ...columns.map((column) => column.header)];
  const rows = rowResults
    .filter(({ status }) => status === "skipped")
    .map((row) => [
      String(row.rowNumber),
      describeRowIssue(row),
      ...columns.map(({ index }) => row.cells?.[index] ?? ""),
    ]);
  const lines = [header, ...rows].map((cells) => `${cells.map(formatCell).join(",")}\r\n`);
  return BYTE_ORDER_MARK + lines.join("");
}
