import type { ImportEncoding } from "../../../domain/imports.ts";

export interface SheetRow {
  /** As a spreadsheet shows it: empty rows count, and line breaks within a cell do not. */
  rowNumber: number;
  cells: string[];
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export interface Sheet {
  name?: string;
  encoding?: ImportEncoding;
  rows: SheetRow[];
}

export function countValues(row: SheetRow | undefined): number {
  return row?.cells.filter(Boolean).length ?? 0;
}

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}
