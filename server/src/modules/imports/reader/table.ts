import { MAX_IMPORT_COLUMN_COUNT } from "../../../domain/imports.ts";
import { MAX_IMPORT_ROW_COUNT } from "../../../domain/limits.ts";
import { unescapeCellText } from "../../../domain/spreadsheet-text.ts";
import { ApiError, ValidationError } from "../../../http/errors.ts";
import type { Column, Layout } from "../schemas.ts";
import { RowLimitError } from "./errors.ts";
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from "./headers.ts";
import type { SheetRow } from "./sheet.ts";

const SAMPLE_VALUE_COUNT = 3;
const MAX_EXCERPT_LENGTH = 100;

interface Table {
  header: SheetRow | undefined;
  rows: SheetRow[];
  /** Omits the columns that have neither a header nor a value. */
  columns: Column[];
}

function getExcerpt(cell: string): string {
  return unescapeCellText(cell).slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ").toWellFormed();
}

function listSampleValues(rows: SheetRow[], columnIndex: number): string[] {
  const sampleValues = new Set<string>();
  for (const { cells } of rows) {
    if (cells[columnIndex]) sampleValues.add(getExcerpt(cells[columnIndex]));
    if (sampleValues.size === SAMPLE_VALUE_COUNT) break;
  }
  return [...sampleValues];
}

function describeColumns(headers: string[], rows: SheetRow[]): Column[] {
  const columnCount = rows.reduce(
    (maxCount, { cells }) => Math.max(maxCount, cells.findLastIndex(Boolean) + 1),
    headers.findLastIndex(Boolean) + 1,
  );
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    const message = `file column count ${columnCount} exceeds maximum ${MAX_IMPORT_COLUMN_COUNT}`;
    throw new ApiError(413, "too_many_columns", message);
  }
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: getExcerpt(headers[index] ?? ""),
    sampleValues: listSampleValues(rows, index),
  })).filter(({ header, sampleValues }) => header || sampleValues.length > 0);
}

function selectHeaderRow(rows: SheetRow[], rowNumber: number | undefined): SheetRow | undefined {
  if (rowNumber === undefined) return findHeaderRow(rows);
  const header = rows.find((row) => row.rowNumber === rowNumber);
  if (!header && rowNumber !== 0)
    throw new ValidationError("headerRowNumber", `${rowNumber} is an empty row`);
  return header;
}

// Reports repeat the header on every page, as do files that were joined together.
function isRepeatedHeader({ cells }: SheetRow, headers: string[]): boolean {
  return cells.length === headers.length && cells.every((cell, index) => cell === headers[index]);
}

/** `headerRowNumber` is 0 for a table without a header, and undefined to detect it. */
export function extractTable(sheetRows: SheetRow[], headerRowNumber: number | undefined): Table {
  const header = selectHeaderRow(sheetRows, headerRowNumber);
  const headers = header?.cells ?? [];
  const rows = sheetRows.filter(
    (row) => row.rowNumber > (header?.rowNumber ?? 0) && !isRepeatedHeader(row, headers),
  );
  if (rows.length === 0) throw new ApiError(422, "no_rows", "file has no rows below a header");
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new RowLimitError();
  return { header, rows, columns: describeColumns(headers, rows) };
}

export function describeLeadingRows(sheetRows: SheetRow[]): Layout["leadingRows"] {
  return sheetRows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }) => ({
    rowNumber,
    text: getExcerpt(cells.filter(Boolean).join(", ")),
  }));
}
