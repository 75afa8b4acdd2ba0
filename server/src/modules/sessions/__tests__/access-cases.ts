import { expect } from "vitest";

export const accessCases = {
  "POST /auth/refresh": { roles: "public" },
  "POST /auth/logout": { roles: "public" },
  "GET /me": {
    roles: ["admin", "member", "kiosk"],
    async checkIsolation(_owner, outsider) {
      expect((await outsider.get("/me")).body.organisation.id).toBe(outsider.organisation.id);
    },
  },
};
