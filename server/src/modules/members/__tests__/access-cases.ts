import { expect } from "vitest";
import { expectNotFound } from "../../../../test/isolation.ts";

export const accessCases = {
  "GET /members": {
    roles: ["admin", "member", "kiosk"],
    async checkIsolation(_owner, outsider) {
      expect((await outsider.get("/members")).body.items).toEqual([outsider.member]);
    },
  },
  "POST /members": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await outsider.post("/members", { displayName: "Luis", orgId: owner.organisation.id });

      expect((await owner.get("/members")).body.items).toEqual([owner.member]);
    },
  },
  "GET /members/suggested-pin": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      const { body } = await outsider.get("/members/suggested-pin");
      await owner.patch(`/members/${owner.member.id}`, body);

      expect((await outsider.patch(`/members/${outsider.member.id}`, body)).body.hasPin).toBe(true);
    },
  },
  "PATCH /members/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(
      (owner) => owner.member,
      (outsider, member) => outsider.patch(`/members/${member.id}`, { kioskPin: "1234" }),
    ),
  },
};
