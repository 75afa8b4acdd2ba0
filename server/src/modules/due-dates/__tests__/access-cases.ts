import { createCheckedOutAsset } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";

export const accessCases = {
  "PUT /assets/:id/due-date": {
    roles: ["admin", "member"],
    checkIsolation: expectNotFound(createCheckedOutAsset, (client, asset) =>
      client.put(`/assets/${asset.id}/due-date`, { dueAt: null }),
    ),
  },
};
