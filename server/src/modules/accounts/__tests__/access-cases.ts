import { expect } from "vitest";
import { postLogin } from "../../../../test/account-factories.ts";
import { getBody } from "../../../../test/client.ts";
import { createMember, PASSWORD } from "../../../../test/factories.ts";

/** The outsider names the owner in the body, and the owner's account stays as it was. */
function buildAccessCase(method, path, body = {}) {
  return {
    roles: ["admin", "member"],
    async checkIsolation({ member }, outsider) {
      const client = await createMember(outsider);
      await getBody(client.sendRequest(method, path, { ...member, memberId: member.id, ...body }));

      expect((await postLogin(member)).body.member).toEqual(member);
    },
  };
}

export const accessCases = {
  "PATCH /account": buildAccessCase("patch", "/account", { displayName: "Dana" }),
  "POST /account/password": buildAccessCase("post", "/account/password", {
    password: PASSWORD,
    newPassword: "another password",
  }),
  "POST /account/pin": buildAccessCase("post", "/account/pin"),
  "POST /account/delete": buildAccessCase("post", "/account/delete", { password: PASSWORD }),
};
