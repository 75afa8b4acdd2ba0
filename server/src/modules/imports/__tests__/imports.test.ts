import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { createAsset, createOrganisation, fetchAsset } from "../../../../test/factories.ts";
import {
  createWorkbook,
  fetchAssets,
  generateCsv,
  importFile,
  postImport,
} from "../../../../test/imports.ts";

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation({ plan: "free" }));
});

it("creates an asset from each row", async () => {
  const csv = "Asset Name,Barcode,Category,S/N,Notes\nDrill,00412,Power tools,SN-9,Two batteries";

  const { rowResults } = await importFile(admin, csv);

  expect(await fetchAsset(admin, rowResults[0].assetId)).toMatchObject({
    name: "Drill",
    tagCode: "00412",
    category: "Power tools",
    serial: "SN-9",
    notes: "Two batteries",
    status: "available",
  });
});

it("imports a workbook", async () => {
  await importFile(admin, await createWorkbook({ Tools: [["Name"], ["Drill"]] }));

  expect(await fetchAssets(admin)).toMatchObject([{ name: "Drill" }]);
});

it("generates a tag for a blank cell", async () => {
  await importFile(admin, "Name,Tag\nDrill,");

  expect(await fetchAssets(admin)).toMatchObject([{ tagCode: expect.stringMatching(/^PB-/) }]);
});

it("acceptance check 6: with 15 assets on the free plan, 10 rows create 5 and skip 5", async () => {
  await importFile(admin, generateCsv(15));

  const result = await importFile(admin, generateCsv(10));

  expect(result).toMatchObject({ createdCount: 5, skippedCount: 5 });
  expect(result.rowResults.map(({ error }) => error?.code)).toEqual([
    ...Array(5).fill(undefined),
    ...Array(5).fill("asset_limit_reached"),
  ]);
});

it("gives an invalid row none of the remaining capacity", async () => {
  await importFile(admin, generateCsv(19));

  const { rowResults } = await importFile(admin, "Name,Tag\n,T-1\nSaw,T-2");

  expect(rowResults).toMatchObject([{ status: "skipped" }, { status: "created" }]);
});

it("keeps concurrent imports and creates within the limit", async () => {
  await Promise.all([
    importFile(admin, generateCsv(15)),
    importFile(admin, generateCsv(15)),
    admin.post("/assets", { name: "Saw" }),
  ]);

  expect(await fetchAssets(admin)).toHaveLength(20);
});

it("names the asset that has a row's tag", async () => {
  await createAsset(admin, { name: "Impact driver", tagCode: "ab-1" });

  const { rowResults } = await importFile(admin, "Name,Tag\nWrench,AB-1");

  expect(rowResults[0].error).toMatchObject({ code: "duplicate_tag", assetName: "Impact driver" });
});

it("names the earlier row that has a row's tag", async () => {
  const { rowResults } = await importFile(admin, "Name,Tag\nDrill,036000291452\nSaw,0036000291452");

  expect(rowResults[1].error).toMatchObject({ code: "duplicate_tag", rowNumber: 2 });
});

it("returns every cell of a skipped row", async () => {
  const { rowResults } = await importFile(admin, "Name,Bin\nDrill,A1\n,B2");

  expect(rowResults[1]).toMatchObject({ rowNumber: 3, status: "skipped", cells: ["", "B2"] });
});

it("reports the counts of a dry run and creates nothing", async () => {
  const result = await importFile(admin, generateCsv(21), { dryRun: true });

  expect(result).toMatchObject({ createdCount: 20, skippedCount: 1 });
  expect(await fetchAssets(admin)).toEqual([]);
});

it("imports with the clientId of an earlier dry run", async () => {
  const clientId = randomUUID();
  await importFile(admin, generateCsv(2), { clientId, dryRun: true });

  await importFile(admin, generateCsv(2), { clientId, dryRun: false });

  expect(await fetchAssets(admin)).toHaveLength(2);
});

it("answers a repeated clientId with the first result", async () => {
  const fields = { clientId: randomUUID() };
  const firstResult = await importFile(admin, generateCsv(3), fields);

  expect(await importFile(admin, generateCsv(3), fields)).toEqual(firstResult);
  expect(await fetchAssets(admin)).toHaveLength(3);
});

it("applies a mapping of headers and indexes", async () => {
  const mapping = JSON.stringify({ name: "Gerät", serial: 0 });

  await importFile(admin, "Nr,Gerät\n77,Bohrer", { mapping });

  expect(await fetchAssets(admin)).toMatchObject([{ name: "Bohrer", serial: "77" }]);
});

it("rejects a file without a name column", async () => {
  expect(await postImport(admin, "Full Name,Tags\nSam,red")).toMatchObject({
    status: 422,
    body: { code: "missing_name_column" },
  });
});

it.each([
  ["mapping", "{"],
  ["mapping", '{"name":9}'],
  ["mapping", '{"title":0}'],
  ["encoding", "ebcdic"],
  ["dryRun", "maybe"],
  ["sheetName", "Tools"],
  ["headerRowNumber", "99"],
])("rejects the %s %s", async (field, value) => {
  expect(await postImport(admin, generateCsv(1), { [field]: value })).toMatchObject({
    status: 400,
    body: { details: { field } },
  });
});

it("rejects a request without a file", async () => {
  const response = await admin.post("/assets/import").field({ clientId: randomUUID() });

  expect(response.body.message).toBe("file is required");
});
