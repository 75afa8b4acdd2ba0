import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { beforeEach, expect, it } from "vitest";
import { createOrganisation } from "../../../../test/factories.ts";
import { createWorkbook, generateCsv, importFile, postImport } from "../../../../test/imports.ts";
import { MAX_IMPORT_BYTES } from "../../../domain/limits.ts";

const SHEET_PATH = "xl/worksheets/sheet1.xml";

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
});

async function createWorkbookWithSheet(transformSheet) {
  const entries = unzipSync(await createWorkbook({ Tools: [["Name"], ["Drill"]] }));
  return zipSync({ ...entries, [SHEET_PATH]: transformSheet(strFromU8(entries[SHEET_PATH])) });
}

async function expectTooLarge(content, code) {
  expect(await postImport(admin, content)).toMatchObject({ status: 413, body: { code } });
}

it("imports 20,000 rows", async () => {
  expect((await importFile(admin, generateCsv(20_000))).createdCount).toBe(20_000);
});

it("rejects 20,001 rows", async () => {
  await expectTooLarge(generateCsv(20_001), "too_many_rows");
});

it("rejects 257 columns", async () => {
  await expectTooLarge(`Name${",Extra".repeat(256)}\nDrill`, "too_many_columns");
});

it("rejects a file above 5 MB", async () => {
  await expectTooLarge("x".repeat(MAX_IMPORT_BYTES + 1), "payload_too_large");
});

it("rejects a small workbook that decompresses to 300 MB", async () => {
  const workbook = await createWorkbookWithSheet(() => new Uint8Array(300 * 1024 * 1024));

  await expectTooLarge(workbook, "content_too_large");
});

it("rejects a small workbook whose cells span a whole sheet", async () => {
  const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const workbook = await createWorkbookWithSheet((xml) =>
    strToU8(xml.replace("</sheetData>", `${lastRow}</sheetData>`)),
  );

  await expectTooLarge(workbook, "content_too_large");
});
