import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import {
  fetchItems,
  patchMember,
  postLogin,
  sendInParallel,
} from "../../../../test/account-factories.ts";
import { createClient } from "../../../../test/client.ts";
import {
  createCheckedOutAsset,
  createKiosk,
  createMember,
  createOrganisation,
  fetchHistory,
  PASSWORD,
} from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { emailOutbox } from "../../../db/schema/email-outbox.ts";
import { users } from "../../../db/schema/members.ts";

const WRONG_PASSWORD = { status: 403, body: { code: "wrong_password" } };

let admin;
let priya;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  priya = await createMember(admin);
});

it("changes the member's name and no other field", async () => {
  const { body } = await priya.patch("/account", {
    displayName: "Priya Shah",
    role: "admin",
    kioskPin: "1234",
  });

  expect(body).toEqual({ ...priya.member, displayName: "Priya Shah" });
});

it("issues a random PIN that works at a kiosk", async () => {
  const { kioskPin } = (await priya.post("/account/pin")).body;

  const asset = await createCheckedOutAsset(admin, await createKiosk(admin), { kioskPin });

  expect(asset.holderId).toBe(priya.member.id);
});

it("throttles PIN requests after 10", async () => {
  await sendInParallel(10, () => priya.post("/account/pin"));

  expect((await priya.post("/account/pin")).status).toBe(429);
});

describe("changing the password", () => {
  const postPasswordChange = (password) =>
    priya.post("/account/password", { password, newPassword: "a new password" });

  it("replaces it", async () => {
    await postPasswordChange(PASSWORD);

    expect((await postLogin(priya.member, "a new password")).status).toBe(200);
  });

  it("ends every session but the caller's", async () => {
    const otherDevice = createClient((await postLogin(priya.member)).body);

    await postPasswordChange(PASSWORD);

    expect((await otherDevice.get("/me")).status).toBe(401);
    expect((await priya.get("/me")).status).toBe(200);
  });

  it("needs the current password", async () => {
    expect(await postPasswordChange("wrong password")).toMatchObject(WRONG_PASSWORD);
  });

  it("is throttled after 10 wrong passwords", async () => {
    await sendInParallel(10, () => postPasswordChange("wrong password"));

    expect((await postPasswordChange(PASSWORD)).status).toBe(429);
  });
});

describe("deleting the account", () => {
  const postDeletion = (client, password = PASSWORD) =>
    client.post("/account/delete", { password });

  it("keeps the history under an anonymous member", async () => {
    await createCheckedOutAsset(admin, priya);

    await postDeletion(priya);

    const [{ toMemberId }] = await fetchHistory(admin);
    expect((await fetchItems(admin, "/members")).find(({ id }) => id === toMemberId)).toMatchObject(
      {
        displayName: "Former member",
        email: null,
        active: false,
      },
    );
  });

  it("erases the email address", async () => {
    const { email } = priya.member;

    await postDeletion(priya);

    expect(await testServer.db.$count(users, eq(users.email, email))).toBe(0);
    expect(await testServer.db.$count(emailOutbox, eq(emailOutbox.recipient, email))).toBe(0);
  });

  it("ends the session", async () => {
    await postDeletion(priya);

    expect((await priya.get("/me")).status).toBe(401);
  });

  it("cannot be undone by a reactivation", async () => {
    await postDeletion(priya);

    expect((await patchMember(admin, priya.member, { active: true })).body.code).toBe(
      "member_deleted",
    );
  });

  it("needs the password", async () => {
    expect(await postDeletion(priya, "wrong password")).toMatchObject(WRONG_PASSWORD);
  });

  it("is refused for the last admin", async () => {
    expect((await postDeletion(admin)).body.code).toBe("last_admin");
  });
});
