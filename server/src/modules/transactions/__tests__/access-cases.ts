import { createAsset, postTransaction } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";

export const accessCases = {
  "POST /transactions": {
    roles: ["admin", "member", "kiosk"],
    checkIsolation: expectNotFound(createAsset, (client, asset) =>
      postTransaction(client, { assetId: asset.id, type: "check_out" }),
    ),
  },
};
