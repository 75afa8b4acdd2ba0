import readXlsxFile, { type CellValue } from "read-excel-file/node";
import { getColumnLetters } from "../../../domain/imports.ts";
import { applyDigitFormat, readDigitFormats } from "./digit-formats.ts";
import { NotATableError } from "./errors.ts";
import { countValues, normalizeLineEnds, type Sheet } from "./sheet.ts";

const EXCEL_PRECISION = 15;

function formatNumber(storedText: string): string {
  const value = Number(storedText);
  if (Math.abs(value) < 10 ** EXCEL_PRECISION)
    return String(Number(value.toPrecision(EXCEL_PRECISION)));
  // Excel replaces the digits after the 15th with zeros. Scientific notation gets the row reported.
  return /^\d+[1-9]$/.test(storedText) ? storedText : value.toExponential().toUpperCase();
}

function formatCell(value: CellValue<string> | null, digitFormat: string | undefined): string {
  if (value instanceof Date)
    return (value.toJSON() ?? "").slice(0, 19).replace("T00:00:00", "").replace("T", " ");
  const text = normalizeLineEnds(String(value ?? ""));
  return digitFormat ? applyDigitFormat(text, digitFormat) : text;
}

async function readSheets(file: Buffer): Promise<Sheet[]> {
  const sheets = await readXlsxFile(file, { parseNumber: formatNumber });
  const digitFormatsBySheet = readDigitFormats(file);

  return sheets.map(({ sheet: name, data }) => {
    const digitFormats = digitFormatsBySheet.get(name);
    const rows = data.map((values, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: values.map((value, columnIndex) =>
        formatCell(value, digitFormats?.get(`${getColumnLetters(columnIndex)}${rowIndex + 1}`)),
      ),
    }));
    return { name, rows: rows.filter((row) => countValues(row) > 0) };
  });
}

/** Returns the sheets that have values. */
export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  const sheets = await readSheets(file).catch((error: Error) => {
    throw new NotATableError(error.message);
  });
  return sheets.filter(({ rows }) => rows.length > 0);
}
