import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { stringify, type Options } from "csv-stringify/sync";
import type { Response } from "express";
import { escapeCellText } from "../../domain/spreadsheet-text.ts";

const ROWS_PER_CHUNK = 250;

const CSV_OPTIONS: Options = {
  record_delimiter: "windows",
  // Where the list separator is a semicolon, Excel would otherwise start a new cell at one.
  quoted_match: /[;\t\r\n]/,
  cast: { string: escapeCellText },
};

export type CsvRow = (string | number | null | undefined)[];

export interface CsvDocument {
  fileName: string;
  header: string[];
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>;
}

async function* generateChunks({ header, rows }: CsvDocument): AsyncGenerator<string> {
  // Without the byte order mark, Excel does not read the file as UTF-8.
  yield stringify([header], { ...CSV_OPTIONS, bom: true });
  const pendingRows: CsvRow[] = [];
  for await (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === ROWS_PER_CHUNK) yield stringify(pendingRows.splice(0), CSV_OPTIONS);
  }
  yield stringify(pendingRows, CSV_OPTIONS);
}

/** Streams `document` as a CSV attachment. Its `rows` are read only as fast as the client downloads. */
export async function sendCsv(response: Response, document: CsvDocument): Promise<void> {
  response.attachment(document.fileName).type("text/csv");
  try {
    await pipeline(Readable.from(generateChunks(document), { objectMode: false }), response);
  } catch (error) {
    const isClientAbort = (error as NodeJS.ErrnoException).code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!isClientAbort) throw error;
  }
}
