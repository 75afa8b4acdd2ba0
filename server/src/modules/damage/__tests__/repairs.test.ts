import { beforeEach, describe, expect, it } from "vitest";
import {
  createOpenReport,
  reportDamage,
  setReportStatus,
} from "../../../../test/damage-factories.ts";
import {
  createCheckedOutAsset,
  createOrganisation,
  fetchAsset,
  fetchHistory,
  postTransaction,
} from "../../../../test/factories.ts";

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
});

/** Oldest first. */
async function fetchHistoryTypes(assetId) {
  return (await fetchHistory(admin, { asset: assetId })).map(({ type }) => type).reverse();
}

describe("one report", () => {
  it("puts the asset in repair", async () => {
    const report = await createOpenReport(admin);

    await setReportStatus(admin, report, "in_repair");

    expect(await fetchAsset(admin, report.assetId)).toMatchObject({ status: "in_repair" });
  });

  it.each(["open", "in_repair"])("frees the asset when resolved from %s", async (status) => {
    const report = await createOpenReport(admin);
    await setReportStatus(admin, report, status);

    await setReportStatus(admin, report, "resolved");

    expect(await fetchAsset(admin, report.assetId)).toMatchObject({ status: "available" });
    expect(await fetchHistoryTypes(report.assetId)).toEqual(["damage", "repair_done"]);
  });

  it("stores the resolver and the note on the report and in the history", async () => {
    const report = await createOpenReport(admin);

    const resolvedReport = await setReportStatus(admin, report, "resolved", {
      resolutionNote: "New housing",
    });

    expect(resolvedReport).toMatchObject({
      resolverId: admin.member.id,
      resolvedAt: expect.any(String),
      resolutionNote: "New housing",
    });
    expect(await fetchHistory(admin, { type: "repair_done" })).toMatchObject([
      { actorId: admin.member.id, notes: "New housing" },
    ]);
  });

  it.each([
    ["in_repair", "open"],
    ["resolved", "open"],
    ["resolved", "in_repair"],
  ])("does not go back from %s to %s", async (currentStatus, status) => {
    const report = await createOpenReport(admin);
    await setReportStatus(admin, report, currentStatus);

    const response = await admin.patch(`/damage/${report.id}`, { status });

    expect(response).toMatchObject({ status: 409, body: { code: "invalid_transition" } });
  });

  it("leaves a later check-out alone when it is resolved again", async () => {
    const report = await createOpenReport(admin);
    await setReportStatus(admin, report, "resolved");
    await postTransaction(admin, { assetId: report.assetId, type: "check_out" });

    await setReportStatus(admin, report, "resolved");

    expect(await fetchAsset(admin, report.assetId)).toMatchObject({ status: "checked_out" });
  });

  it("does not restore a retired asset", async () => {
    const report = await createOpenReport(admin);
    await admin.delete(`/assets/${report.assetId}`);

    await setReportStatus(admin, report, "resolved");

    expect(await fetchAsset(admin, report.assetId)).toMatchObject({ status: "retired" });
  });

  it.each([
    [{ status: "fixed" }, "status must be one of open, in_repair, resolved"],
    [{ status: "in_repair", resolutionNote: "Soon" }, "resolutionNote requires status resolved"],
  ])("rejects the body %j", async (body, message) => {
    const report = await createOpenReport(admin);

    const response = await admin.patch(`/damage/${report.id}`, body);

    expect(response).toMatchObject({ status: 400, body: { message } });
  });
});

describe("a held asset", () => {
  it.each([
    ["in_repair", ["check_out", "damage", "check_in"]],
    ["resolved", ["check_out", "damage", "check_in", "repair_done"]],
  ])("is checked in when its report becomes %s", async (status, expectedTypes) => {
    const asset = await createCheckedOutAsset(admin);

    await setReportStatus(admin, await reportDamage(admin, asset.id), status);

    expect(await fetchAsset(admin, asset.id)).toMatchObject({ holderId: null });
    expect(await fetchHistoryTypes(asset.id)).toEqual(expectedTypes);
  });

  it("keeps its holder when one of two reports is resolved", async () => {
    const asset = await createCheckedOutAsset(admin);
    await reportDamage(admin, asset.id);

    await setReportStatus(admin, await reportDamage(admin, asset.id), "resolved");

    expect(await fetchAsset(admin, asset.id)).toMatchObject({ holderId: admin.member.id });
  });
});

describe("two reports", () => {
  it.each([
    ["open", "resolved", "damaged"],
    ["in_repair", "open", "in_repair"],
    ["in_repair", "resolved", "in_repair"],
  ])("that are %s and %s leave the asset %s and blocked", async (first, second, assetStatus) => {
    const firstReport = await createOpenReport(admin);
    const { assetId } = firstReport;
    await setReportStatus(admin, firstReport, first);
    await setReportStatus(admin, await reportDamage(admin, assetId), second);

    const response = await postTransaction(admin, { assetId, type: "check_out" });

    expect(response).toMatchObject({ status: 409, body: { details: { assetStatus } } });
  });

  it("return the asset to damaged when the one in repair is resolved", async () => {
    const report = await createOpenReport(admin);
    await reportDamage(admin, report.assetId);
    await setReportStatus(admin, report, "in_repair");

    await setReportStatus(admin, report, "resolved");

    expect(await fetchAsset(admin, report.assetId)).toMatchObject({ status: "damaged" });
  });

  it("record one repair when each is resolved twice, concurrently", async () => {
    const firstReport = await createOpenReport(admin);
    const reports = [firstReport, await reportDamage(admin, firstReport.assetId)];

    await Promise.all(
      [...reports, ...reports].map((report) => setReportStatus(admin, report, "resolved")),
    );

    const historyTypes = await fetchHistoryTypes(firstReport.assetId);
    expect(historyTypes).toEqual(["damage", "damage", "repair_done"]);
  });
});
