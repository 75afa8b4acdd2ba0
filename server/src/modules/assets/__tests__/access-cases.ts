import { expect } from "vitest";
import { createAsset, createRetiredAsset } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";

export const accessCases = {
  "GET /assets": {
    roles: ["admin", "member", "kiosk"],
    async checkIsolation(owner, outsider) {
      await createAsset(owner);

      expect((await outsider.get("/assets")).body.items).toEqual([]);
    },
  },
  "GET /assets/lookup": {
    roles: ["admin", "member", "kiosk"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      client.get(`/assets/lookup?tagCode=${asset.tagCode}`),
    ),
  },
  "GET /assets/:id": {
    roles: ["admin", "member", "kiosk"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      client.get(`/assets/${asset.id}`),
    ),
  },
  "POST /assets": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      const { tagCode, orgId } = await createAsset(owner);

      expect(await createAsset(outsider, { tagCode, orgId })).toMatchObject({
        tagCode,
        orgId: outsider.organisation.id,
      });
    },
  },
  "PATCH /assets/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      client.patch(`/assets/${asset.id}`, { name: "Saw" }),
    ),
  },
  "DELETE /assets/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      client.delete(`/assets/${asset.id}`),
    ),
  },
  "POST /assets/:id/restore": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createRetiredAsset, (client, asset) =>
      client.post(`/assets/${asset.id}/restore`),
    ),
  },
};
