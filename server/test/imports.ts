import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import writeXlsxFile from "write-excel-file/node";
import { getBody } from "./client.ts";

export function postImport(admin, content, fields = {}, path = "/assets/import") {
  return admin
    .post(path)
    .field({ clientId: randomUUID(), ...fields })
    .attach("file", Buffer.from(content), "assets.csv");
}

export function importFile(admin, content, fields = {}) {
  return getBody(postImport(admin, content, fields));
}

export function generateCsv(rowCount) {
  return ["Name", ...Array.from({ length: rowCount }, (_, index) => `Drill ${index + 1}`)].join(
    "\n",
  );
}

/** `rowsBySheet` maps each sheet's name to its rows. */
export function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(sheets).toBuffer();
}

export async function fetchAssets(client) {
  return (await getBody(client.get("/assets"))).items;
}

/** Returns one object per row, keyed by header. */
export async function fetchCsvRows(client, path, query = {}) {
  const { text } = await client.get(path).query(query).expect(200);
  return Papa.parse(text, { header: true, delimiter: ",", newline: "\r\n", skipEmptyLines: true })
    .data;
}
