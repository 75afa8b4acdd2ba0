import { expect } from "vitest";
import { getBody } from "../../../../test/client.ts";

async function checkIsolation(owner, outsider) {
  await getBody(outsider.put("/digest", { isEnabled: false }));

  expect(await getBody(owner.get("/digest"))).toEqual({ isEnabled: true });
}

export const accessCases = {
  "GET /digest": { roles: ["admin"], checkIsolation },
  "PUT /digest": { roles: ["admin"], checkIsolation },
};
