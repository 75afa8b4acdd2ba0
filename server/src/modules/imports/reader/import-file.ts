import { ApiError, ValidationError } from "../../../http/errors.ts";
import type { Layout, ReadOptions } from "../schemas.ts";
import { parseAssetRow, type ParsedRow } from "./asset-rows.ts";
import { findHeaderRow, hasNameHeader } from "./headers.ts";
import { resolveMapping, suggestMapping } from "./mapping.ts";
import type { Sheet } from "./sheet.ts";
import { describeLeadingRows, extractTable } from "./table.ts";

const ZIP_SIGNATURE = "504b0304";
// The container of .xls files, and of .xlsx files that have a password.
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

export interface ImportFile {
  layout: Layout;
  rows: ParsedRow[];
}

/** Tells the format by content, because pickers report names and media types unreliably. */
async function loadSheets(file: Buffer, { encoding }: ReadOptions): Promise<Sheet[]> {
  const signature = file.toString("hex", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    const message = "file is an .xls or password-protected workbook: save it as .xlsx or CSV";
    throw new ApiError(422, "unsupported_workbook", message);
  }
  // Each file starts a new process, so loading only one format's libraries shortens every request.
  if (signature === ZIP_SIGNATURE) return (await import("./workbook.ts")).readWorkbook(file);
  return [(await import("./csv.ts")).readCsv(file, encoding)];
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

export async function readImportFile(file: Buffer, options: ReadOptions = {}): Promise<ImportFile> {
  const sheets = await loadSheets(file, options);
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
