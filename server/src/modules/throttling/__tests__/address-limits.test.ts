import { expect, it } from "vitest";
import { sendInParallel } from "../../../../test/account-factories.ts";
import { anonymous } from "../../../../test/client.ts";
import { generateEmail, PASSWORD } from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { throttleAddress } from "../rate-limits.ts";

it.each([
  [
    "/auth/signup",
    "signup",
    { orgName: "Northside", displayName: "Sam", email: generateEmail(), password: PASSWORD },
  ],
  ["/auth/join", "join", { inviteCode: "0000", displayName: "Sam", password: PASSWORD }],
  ["/auth/reset-code", "reset", { email: generateEmail() }],
])("throttles %s after 500 requests from one address", async (path, routeName, body) => {
  await sendInParallel(500, () => throttleAddress(testServer.db, routeName, "127.0.0.1"));

  expect((await anonymous.post(path, body)).status).toBe(429);
});
