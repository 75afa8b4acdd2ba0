import { expect } from "vitest";
import { createAsset, getRelativeTime } from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { reservations } from "../../../db/schema/reservations.ts";

export const accessCases = {
  "GET /reservations": {
    roles: ["admin", "member", "kiosk"],
    async checkIsolation(owner, outsider) {
      const { orgId, id: assetId } = await createAsset(owner);
      await testServer.db.insert(reservations).values({
        orgId,
        assetId,
        memberId: owner.member.id,
        startAt: getRelativeTime(1),
        endAt: getRelativeTime(2),
      });

      expect((await outsider.get("/reservations")).body.items).toEqual([]);
    },
  },
};
