import { expect } from "vitest";
import { createMember } from "../../../../test/factories.ts";

export const accessCases = {
  "POST /auth/join": { roles: "public" },
  "POST /invites": {
    roles: ["admin"],
    async checkIsolation(_owner, outsider) {
      expect((await createMember(outsider)).organisation.id).toBe(outsider.organisation.id);
    },
  },
};
