import { expect } from "vitest";

export const accessCases = {
  "POST /billing/plan": { roles: "public" },
  "GET /billing": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      const response = await outsider.get(`/billing?orgId=${owner.organisation.id}`);

      expect(response.body.orgId).toBe(outsider.organisation.id);
    },
  },
};
