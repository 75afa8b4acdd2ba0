import { getBody } from "./client.ts";
import { createAsset, createTransaction } from "./factories.ts";

export async function fetchReports(client, query = {}) {
  return (await getBody(client.get("/damage").query(query))).items;
}

/** `fields` are those of the damage transaction. Returns the report's `id` and `assetId`. */
export async function reportDamage(reporter, assetId, fields = {}) {
  const { clientId } = await createTransaction(reporter, {
    assetId,
    type: "damage",
    notes: "Cracked housing",
    ...fields,
  });
  return { id: clientId, assetId };
}

/** Reports damage on a new asset. */
export async function createOpenReport(admin, fields = {}) {
  return reportDamage(admin, (await createAsset(admin)).id, fields);
}

export function setReportStatus(admin, report, status, fields = {}) {
  return getBody(admin.patch(`/damage/${report.id}`, { status, ...fields }));
}
