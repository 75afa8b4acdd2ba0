import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import {
  createAsset,
  createCheckedOutAsset,
  createOrganisation,
  createRetiredAsset,
} from "../../../../test/factories.ts";
import { fetchAssets, fetchCsvRows, importFile } from "../../../../test/imports.ts";
import { testServer } from "../../../../test/test-server.ts";
import { transactions } from "../../../db/schema/transactions.ts";

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation({ timeZone: "America/Toronto" }));
});

describe("history export", () => {
  async function insertCheckIns(times) {
    const { id: assetId, orgId } = await createAsset(admin);
    const rows = times.map((at) => ({
      orgId,
      assetId,
      at,
      type: "check_in",
      clientId: randomUUID(),
    }));
    await testServer.db.insert(transactions).values(rows);
  }

  it("names the asset and the members", async () => {
    const { tagCode } = await createCheckedOutAsset(admin, admin, { jobNumber: "J-118" });

    expect(await fetchCsvRows(admin, "/history/export")).toMatchObject([
      {
        Action: "Check out",
        Asset: "Hammer drill",
        Tag: tagCode,
        To: "Sam",
        "Job number": "J-118",
      },
    ]);
  });

  it("is a UTF-8 attachment with a byte order mark", async () => {
    const response = await admin.get("/history/export");

    expect(response.headers).toMatchObject({
      "content-type": "text/csv; charset=utf-8",
      "content-disposition": expect.stringMatching(/^attachment; filename="?history\.csv/),
    });
    expect(response.text).toMatch(/^\uFEFFTime/);
  });

  it("applies the filter", async () => {
    await createCheckedOutAsset(admin, admin, { jobNumber: "J-118" });
    await createCheckedOutAsset(admin, admin, { jobNumber: "J-121" });

    expect(await fetchCsvRows(admin, "/history/export", { job: "j-121" })).toMatchObject([
      { "Job number": "J-121" },
    ]);
  });

  it("follows daylight saving in the organisation's time zone", async () => {
    await insertCheckIns(["2026-03-08T06:59:59Z", "2026-03-08T07:00:00Z"]);

    const rows = await fetchCsvRows(admin, "/history/export");

    expect(rows.map((row) => row["Time (America/Toronto)"])).toEqual([
      "2026-03-08 03:00:00",
      "2026-03-08 01:59:59",
    ]);
  });

  it("includes every page of a long history", async () => {
    await insertCheckIns(Array(2500).fill("2026-05-03T12:00:00Z"));

    expect(await fetchCsvRows(admin, "/history/export")).toHaveLength(2500);
  });

  it("escapes a formula, and not a negative number", async () => {
    await createCheckedOutAsset(admin, admin, { notes: "=1+1", lat: 43.65, lng: -79.38 });

    expect(await fetchCsvRows(admin, "/history/export")).toMatchObject([
      { Notes: "'=1+1", Longitude: "-79.38" },
    ]);
  });
});

describe("asset export", () => {
  async function fetchEditableFields(client) {
    const entries = (await fetchAssets(client)).map(
      ({ name, category, tagCode, codeFormat, serial, notes }) => [
        tagCode,
        { name, category, codeFormat, serial, notes },
      ],
    );
    return Object.fromEntries(entries);
  }

  async function expectRoundTrip(assets) {
    await Promise.all(assets.map((fields) => createAsset(admin, fields)));
    const { admin: otherAdmin } = await createOrganisation();

    await importFile(otherAdmin, (await admin.get("/assets/export")).text);

    expect(await fetchEditableFields(otherAdmin)).toEqual(await fetchEditableFields(admin));
  }

  it("shows the status and the holder", async () => {
    await createCheckedOutAsset(admin);

    expect(await fetchCsvRows(admin, "/assets/export")).toMatchObject([
      { Name: "Hammer drill", Status: "Checked out", Holder: "Sam" },
    ]);
  });

  it("omits retired assets", async () => {
    await createRetiredAsset(admin);

    expect(await fetchCsvRows(admin, "/assets/export")).toEqual([]);
  });

  it("imports back with formulas, numbers and code formats unchanged", async () => {
    await expectRoundTrip([
      { name: "=SUM(A1)", category: "@home", tagCode: "00412", notes: '- one, "two";\n- three' },
      { name: "'98 trailer", tagCode: "036000291452", codeFormat: "upc", serial: "1".repeat(30) },
      { name: "Name", category: "Barcode", tagCode: "1.2E+15", serial: "'=1", notes: '="007"' },
    ]);
  });

  it("imports back with arbitrary text unchanged", async () => {
    const text = fc.string({ unit: fc.constantFrom(..."'\"=+-@,;\t\n 01Eé錘🔧") });
    const name = text.filter((value) => value.trim() !== "");
    const asset = fc.record({ name, category: text, serial: text, notes: text });

    await expectRoundTrip(fc.sample(asset, { seed: 1, numRuns: 100 }));
  });
});
