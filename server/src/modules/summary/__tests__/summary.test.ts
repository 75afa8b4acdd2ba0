import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { getBody } from "../../../../test/client.ts";
import {
  createAsset,
  createMember,
  createOrganisation,
  createTransaction,
  getRelativeTime,
  postTransaction,
} from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { assets } from "../../../db/schema/assets.ts";

const TEN_DAYS = { from: "2026-05-11", to: "2026-05-20" };

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation({ timeZone: "America/Vancouver" }));
});

function getMayTime(day, time = "00:00") {
  return `2026-05-${String(day).padStart(2, "0")}T${time}:00-07:00`;
}

async function createBackdatedAsset({ createdAt = "2026-01-01T00:00:00Z", ...fields } = {}) {
  const asset = await createAsset(admin, fields);
  await testServer.db.update(assets).set({ createdAt }).where(eq(assets.id, asset.id));
  return asset;
}

async function createUsedAsset({ checkOutAt, checkInAt, jobNumber = "J-118", ...fields }) {
  const asset = await createBackdatedAsset(fields);
  await createTransaction(admin, {
    assetId: asset.id,
    type: "check_out",
    at: checkOutAt,
    jobNumber,
  });
  if (checkInAt)
    await createTransaction(admin, { assetId: asset.id, type: "check_in", at: checkInAt });
  return asset;
}

function fetchSummary(range = TEN_DAYS) {
  return getBody(admin.get("/summary").query(range));
}

describe("equipment-days per job", () => {
  it.each([
    ["lies inside the range", getMayTime(12), getMayTime(14, "12:00"), 2.5, 1],
    ["crosses the start", getMayTime(8), getMayTime(13), 2, 0],
    ["crosses the end", getMayTime(18), getMayTime(25), 3, 1],
    ["covers the whole range", getMayTime(1), getMayTime(30), 10, 0],
    ["is still open", getMayTime(17), undefined, 4, 1],
  ])(
    "counts a check-out that %s",
    async (_name, checkOutAt, checkInAt, equipmentDays, checkOutCount) => {
      await createUsedAsset({ checkOutAt, checkInAt });

      expect((await fetchSummary()).jobs).toEqual([
        { jobNumber: "J-118", assetCount: 1, equipmentDays, checkOutCount },
      ]);
    },
  );

  it("leaves out a check-out that ended before the range", async () => {
    await createUsedAsset({ checkOutAt: getMayTime(1), checkInAt: getMayTime(5) });

    expect((await fetchSummary()).jobs).toEqual([]);
  });

  it("counts through a handoff as one check-out", async () => {
    const { member } = await createMember(admin);
    const asset = await createUsedAsset({ checkOutAt: getMayTime(12) });
    await createTransaction(admin, {
      assetId: asset.id,
      type: "handoff",
      toMemberId: member.id,
      at: getMayTime(13),
    });
    await createTransaction(admin, { assetId: asset.id, type: "check_in", at: getMayTime(15) });

    expect((await fetchSummary()).jobs).toMatchObject([{ equipmentDays: 3, checkOutCount: 1 }]);
  });

  it("leaves out a check-out that was a conflict", async () => {
    const asset = await createUsedAsset({ checkOutAt: getMayTime(17) });
    await postTransaction(admin, {
      assetId: asset.id,
      type: "check_out",
      jobNumber: "J-999",
      at: getMayTime(18),
    });

    expect((await fetchSummary()).jobs).toMatchObject([{ jobNumber: "J-118", equipmentDays: 4 }]);
  });

  it("adds up job numbers that differ in letter case", async () => {
    await createUsedAsset({ checkOutAt: getMayTime(20), jobNumber: "j-118" });
    await createUsedAsset({ checkOutAt: getMayTime(19), jobNumber: "J-118" });

    expect((await fetchSummary()).jobs).toMatchObject([
      { jobNumber: "J-118", assetCount: 2, equipmentDays: 3 },
    ]);
  });

  it("counts an open check-out only up to now", async () => {
    await createUsedAsset({ checkOutAt: getRelativeTime(-12) });

    const summary = await fetchSummary({
      from: getRelativeTime(-72).slice(0, 10),
      to: getRelativeTime(72).slice(0, 10),
    });

    expect(summary.jobs[0].equipmentDays).toBeCloseTo(0.5);
  });

  it("exports a job number that looks like a formula as text", async () => {
    await createUsedAsset({
      checkOutAt: getMayTime(12),
      checkInAt: getMayTime(14, "08:00"),
      jobNumber: "=1+1",
    });

    const response = await admin.get("/summary/jobs/export").query(TEN_DAYS);

    expect(response.text).toContain("'=1+1,2026-05-11,2026-05-20,1,1,2.33");
  });
});

it("counts a late-evening check-out on the organisation's day", async () => {
  await createUsedAsset({ checkOutAt: getMayTime(10, "23:30") });
  await createUsedAsset({ checkOutAt: getMayTime(11, "23:30") });

  expect((await fetchSummary({ from: "2026-05-11", to: "2026-05-12" })).days).toEqual([
    { date: "2026-05-11", checkOutCount: 1 },
    { date: "2026-05-12", checkOutCount: 0 },
  ]);
});

it("divides a category's time in use by its assets' time in service", async () => {
  await createUsedAsset({
    category: "Ladders",
    checkOutAt: getMayTime(12),
    checkInAt: getMayTime(15),
  });
  await createBackdatedAsset({ category: "Ladders", createdAt: getMayTime(16) });

  expect((await fetchSummary()).categories).toEqual([
    { category: "Ladders", utilisation: 3 / (10 + 5) },
  ]);
});

it("ranks assets by their time in use", async () => {
  const lessUsed = await createUsedAsset({ checkOutAt: getMayTime(20) });
  const moreUsed = await createUsedAsset({ checkOutAt: getMayTime(12) });
  await createBackdatedAsset();

  expect((await fetchSummary()).mostUsedAssets.map(({ assetId }) => assetId)).toEqual([
    moreUsed.id,
    lessUsed.id,
  ]);
});

it("counts as idle only an asset that existed and was never out", async () => {
  await createBackdatedAsset();
  await createBackdatedAsset({ createdAt: getMayTime(25) });
  await createUsedAsset({ checkOutAt: getMayTime(1) });

  expect((await fetchSummary()).idleAssetCount).toBe(1);
});

it.each([
  [{ from: "2026-05-20", to: "2026-05-11" }, "to must not precede from"],
  [
    { from: "2020-01-01", to: "2022-01-01" },
    "from and to span 732 days, which exceeds maximum 731",
  ],
])("rejects the range %o", async (range, message) => {
  expect(await admin.get("/summary").query(range)).toMatchObject({
    status: 400,
    body: { message },
  });
});
