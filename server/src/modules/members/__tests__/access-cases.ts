import { expect } from "vitest";

export const accessCases = {
  "GET /members": {
    roles: ["admin", "member", "kiosk"],
    async checkIsolation(_owner, outsider) {
      expect((await outsider.get("/members")).body.items).toEqual([outsider.member]);
    },
  },
};
