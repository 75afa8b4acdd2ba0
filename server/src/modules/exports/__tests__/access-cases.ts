import { expect } from "vitest";
import { createCheckedOutAsset } from "../../../../test/factories.ts";

function expectOwnRowsOnly(path) {
  return async (owner, outsider) => {
    const { tagCode } = await createCheckedOutAsset(owner);

    expect((await owner.get(path)).text).toContain(tagCode);
    expect((await outsider.get(path)).text).not.toContain(tagCode);
  };
}

export const accessCases = {
  "GET /history/export": {
    roles: ["admin", "member"],
    checkIsolation: expectOwnRowsOnly("/history/export"),
  },
  "GET /assets/export": { roles: ["admin"], checkIsolation: expectOwnRowsOnly("/assets/export") },
};
