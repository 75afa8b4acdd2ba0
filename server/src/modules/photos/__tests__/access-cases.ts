import { createAsset } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";
import { createAssetWithPhoto, putPhoto } from "../../../../test/photo-factories.ts";

export const accessCases = {
  "GET /photos/:id": {
    roles: ["admin", "member", "kiosk"],
    checkIsolation: expectNotFound(createAssetWithPhoto, (client, asset) =>
      client.get(asset.photoUrl),
    ),
  },
  "GET /photos/:id/thumbnail": {
    roles: ["admin", "member", "kiosk"],
    checkIsolation: expectNotFound(createAssetWithPhoto, (client, asset) =>
      client.get(`${asset.photoUrl}/thumbnail`),
    ),
  },
  "PUT /assets/:id/photo": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      putPhoto(client, `/assets/${asset.id}/photo`),
    ),
  },
  "DELETE /assets/:id/photo": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createAssetWithPhoto, (client, asset) =>
      client.delete(`/assets/${asset.id}/photo`),
    ),
  },
};
