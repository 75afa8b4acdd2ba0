import { isUtf8 } from "node:buffer";
import { analyse } from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { IMPORT_ENCODINGS, type ImportEncoding } from "../../../domain/imports.ts";
import { MAX_IMPORT_ROW_COUNT } from "../../../domain/limits.ts";
import { ApiError } from "../../../http/errors.ts";
import { NotATableError, RowLimitError } from "./errors.ts";
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from "./headers.ts";
import { normalizeLineEnds, type Sheet, type SheetRow } from "./sheet.ts";

const SAMPLE_LENGTH = 32 * 1024;
const MIN_ENCODING_CONFIDENCE = 50;
const MAX_CONTROL_CHARACTER_RATIO = 0.05;

// Tab wins a tie, so that a list with one column keeps the commas in its names.
const DELIMITERS = ["\t", ",", ";", "|"];

// Excel reads the delimiter from this line, and does not show it as a row.
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
// These lines surround a table that was copied from a chat or a wiki.
const CODE_FENCE = /^```\w*$/;
const PDF_MARKUP_OR_JSON = /^\s*(%PDF|<[?!a-z]|\{|\[\s*[[{])/i;

function detectEncoding(file: Buffer): ImportEncoding {
  // chardet scores by language, and can rank Latin-1 above valid UTF-8 that has few accents.
  if (isUtf8(file) && !file.includes(0)) return "utf-8";
  const match = analyse(file.subarray(0, SAMPLE_LENGTH)).find(
    ({ confidence }) => confidence >= MIN_ENCODING_CONFIDENCE,
  );
  return IMPORT_ENCODINGS.find((name) => name === match?.name.toLowerCase()) ?? "windows-1252";
}

function assertDelimitedText(sample: string): void {
  const controlCharacterCount = sample.match(/(?![\t\n])\p{Cc}/gu)?.length ?? 0;
  if (controlCharacterCount > Math.max(1, sample.length * MAX_CONTROL_CHARACTER_RATIO))
    throw new NotATableError("content is binary");
  if (PDF_MARKUP_OR_JSON.test(sample)) throw new NotATableError("content is PDF, markup or JSON");
}

/** Returns the delimiter that reveals the most known headers. Title rows mislead Papa's own guess. */
function findHeaderDelimiter(sample: string): string | undefined {
  const headerCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return Math.max(0, ...data.map(countKnownHeaders));
  });
  const maxHeaderCount = Math.max(...headerCounts);
  return maxHeaderCount > 0 ? DELIMITERS[headerCounts.indexOf(maxHeaderCount)] : undefined;
}

function parseRows(text: string, delimiter: string | undefined): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      rowNumber++;
      // The cell has absorbed the rows after it, so skipping this row would lose them unreported.
      if (errors.some(({ type }) => type === "Quotes")) {
        const message = `row ${rowNumber} has a cell that starts with a quote and does not end with one`;
        throw new ApiError(422, "unclosed_quote", message, { rowNumber });
      }
      const cells = data.map((cell) => cell.replaceAll("\0", "").trim());
      if (cells.some((cell) => cell && !CODE_FENCE.test(cell))) rows.push({ rowNumber, cells });
      if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw new RowLimitError();
    },
  });
  return rows;
}

export function readCsv(file: Buffer, encoding = detectEncoding(file)): Sheet {
  const text = normalizeLineEnds(iconv.decode(file, encoding));
  const sample = text.slice(0, SAMPLE_LENGTH);
  assertDelimitedText(sample);

  const delimiter = SEPARATOR_LINE.exec(sample)?.[1] ?? findHeaderDelimiter(sample);
  return { encoding, rows: parseRows(text.replace(SEPARATOR_LINE, ""), delimiter) };
}
