import { expect } from "vitest";
import { createCheckedOutAsset, fetchHistory } from "../../../../test/factories.ts";

export const accessCases = {
  "GET /history": {
    roles: ["admin", "member"],
    async checkIsolation(owner, outsider) {
      const asset = await createCheckedOutAsset(owner);

      expect(await fetchHistory(outsider, { asset: asset.id, member: owner.member.id })).toEqual(
        [],
      );
    },
  },
};
