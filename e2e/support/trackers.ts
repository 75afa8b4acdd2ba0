import { expect } from "@playwright/test";
import { API_URL, callApi, createAsset, createOrganisation } from "./api";

/** Creates an organisation whose one asset has a tracker that has not reported yet. */
export async function createTrackedAsset({ name = "Generator", deviceId = "TRK-40211" } = {}) {
  const admin = await createOrganisation();
  const asset = await createAsset(admin, { name });
  await callApi(admin, "POST", "/trackers", { deviceId, assetId: asset.id });
  const { ingestKey } = await callApi(admin, "POST", "/trackers/ingest-key");
  return { admin, asset, sendPing: (fields) => postPing(ingestKey, { deviceId, ...fields }) };
}

export async function postPing(ingestKey, fields) {
  const response = await fetch(`${API_URL}/trackers/ping`, {
    method: "POST",
    headers: { Authorization: `Bearer ${ingestKey}`, "Content-Type": "application/json" },
    body: JSON.stringify({ at: new Date(), battery: 71, ...fields }),
  });
  expect(response.status).toBe(202);
}
