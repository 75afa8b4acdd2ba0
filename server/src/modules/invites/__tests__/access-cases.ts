import { expect } from "vitest";
import {
  createInvite,
  createNameOnlyMember,
  fetchItems,
} from "../../../../test/account-factories.ts";
import { generateEmail } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";

export const accessCases = {
  "POST /auth/join": { roles: "public" },
  "GET /invites": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createInvite(owner);

      expect(await fetchItems(outsider, "/invites")).toEqual([]);
    },
  },
  "POST /invites": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createNameOnlyMember, (outsider, { id }) =>
      outsider.post("/invites", { email: generateEmail(), role: "member", memberId: id }),
    ),
  },
  "POST /invites/batch": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      const response = await outsider.post("/invites/batch", {
        emails: [owner.member.email],
        role: "member",
      });

      expect(response.body.skippedEmails).toEqual([]);
    },
  },
  "POST /invites/:id/resend": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createInvite, (outsider, { id }) =>
      outsider.post(`/invites/${id}/resend`),
    ),
  },
  "DELETE /invites/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createInvite, (outsider, { id }) =>
      outsider.delete(`/invites/${id}`),
    ),
  },
};
