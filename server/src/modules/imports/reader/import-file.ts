import { ValidationError } from "../../../http/errors.ts";
import type { Layout, ReadOptions } from "../schemas.ts";
import { parseAssetRow, type ParsedRow } from "./asset-rows.ts";
import { readCsv } from "./csv.ts";
import { findHeaderRow, hasNameHeader } from "./headers.ts";
import { resolveMapping, suggestMapping } from "./mapping.ts";
import type { Sheet } from "./sheet.ts";
import { describeLeadingRows, extractTable } from "./table.ts";
import { isWorkbook, readWorkbook } from "./workbook.ts";

export interface ImportFile {
  layout: Layout;
  rows: ParsedRow[];
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
  if (sheetName === undefined) {
    const assetSheet = sheets.find(({ rows }) => hasNameHeader(findHeaderRow(rows)));
    return assetSheet ?? sheets[0] ?? { rows: [] };
  }
  const sheet = sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw new ValidationError("sheetName", `${sheetName} matches no sheet with values`);
  return sheet;
}

/** Tells a workbook from CSV by content, because pickers report names and media types unreliably. */
export async function readImportFile(file: Buffer, options: ReadOptions = {}): Promise<ImportFile> {
  const sheets = isWorkbook(file) ? await readWorkbook(file) : [readCsv(file, options.encoding)];
  const sheet = selectSheet(sheets, options.sheetName);
  const table = extractTable(sheet.rows, options.headerRowNumber);
  const mapping = options.mapping
    ? resolveMapping(options.mapping, table.columns)
    : suggestMapping(table.columns);

  return {
    layout: {
      encoding: sheet.encoding,
      sheetName: sheet.name,
      sheetNames: sheets.flatMap(({ name }) => name ?? []),
      headerRowNumber: table.header?.rowNumber ?? 0,
      leadingRows: describeLeadingRows(sheet.rows),
      rowCount: table.rows.length,
      columns: table.columns,
      mapping,
    },
    rows: table.rows.map((row) => parseAssetRow(row, table.header, mapping)),
  };
}
