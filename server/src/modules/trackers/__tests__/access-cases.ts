import { expect } from "vitest";
import { createAsset } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";
import {
  createIngestKey,
  createTracker,
  fetchTrackers,
  postPing,
} from "../../../../test/tracker-factories.ts";

export const accessCases = {
  "GET /trackers": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createTracker(owner);

      expect(await fetchTrackers(outsider)).toEqual([]);
    },
  },
  "POST /trackers": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      client.post("/trackers", { deviceId: "TRK-1", assetId: asset.id }),
    ),
  },
  "PATCH /trackers/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createTracker, async (client, tracker) =>
      client.patch(`/trackers/${tracker.id}`, { assetId: (await createAsset(client)).id }),
    ),
  },
  "DELETE /trackers/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createTracker, (client, tracker) =>
      client.delete(`/trackers/${tracker.id}`),
    ),
  },
  "GET /trackers/ingest-key": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createIngestKey(owner);

      expect((await outsider.get("/trackers/ingest-key")).body).toEqual({ createdAt: null });
    },
  },
  "POST /trackers/ingest-key": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      const ownerKey = await createIngestKey(owner);
      await createIngestKey(outsider);

      expect((await postPing(ownerKey)).status).toBe(202);
    },
  },
  "POST /trackers/ping": { roles: "public" },
  "POST /trackers/traccar": { roles: "public" },
};
