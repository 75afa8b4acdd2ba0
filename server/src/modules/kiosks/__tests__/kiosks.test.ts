import { beforeEach, describe, expect, it } from "vitest";
import { anonymous, createClient, getBody } from "../../../../test/client.ts";
import { createMember, PASSWORD } from "../../../../test/factories.ts";
import {
  createOrganisationWithKiosk,
  MEMBER_PIN,
  postPin,
} from "../../../../test/kiosk-factories.ts";
import { openSocket } from "../../../../test/sockets.ts";
import { UNAUTHORIZED_CLOSE_CODE } from "../../../domain/realtime.ts";

let admin, member, kiosk;

beforeEach(async () => {
  ({ admin, member, kiosk } = await createOrganisationWithKiosk());
});

async function fetchKiosks() {
  return (await getBody(admin.get("/kiosks"))).items;
}

describe("creating a kiosk", () => {
  it("returns tokens that belong to no member", async () => {
    const session = await getBody(admin.post("/kiosks", { name: "Loading dock" }));

    expect(await getBody(createClient(session).get("/me"))).toMatchObject({
      member: null,
      kiosk: { name: "Loading dock" },
    });
  });

  it("rejects a blank name", async () => {
    expect((await admin.post("/kiosks", { name: " " })).status).toBe(400);
  });
});

it("lists a kiosk with the time of its last use and no PIN hash", async () => {
  await postPin(kiosk, "0000");

  expect(await fetchKiosks()).toEqual([
    { ...kiosk.kiosk, createdAt: expect.any(String), lastUsedAt: expect.any(String) },
  ]);
});

describe("revoking a kiosk", () => {
  it("ends its access token and its refresh token", async () => {
    await getBody(admin.delete(`/kiosks/${kiosk.kiosk.id}`));

    const { refreshToken } = kiosk;
    expect((await kiosk.get("/assets")).status).toBe(401);
    expect((await anonymous.post("/auth/refresh", { refreshToken })).status).toBe(401);
  });

  it("closes its socket", async () => {
    const socket = await openSocket(kiosk);

    await getBody(admin.delete(`/kiosks/${kiosk.kiosk.id}`));

    expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});

describe("identifying a member", () => {
  it("returns only the id and the name", async () => {
    expect(await getBody(postPin(kiosk, MEMBER_PIN))).toEqual({
      id: member.member.id,
      displayName: "Priya",
    });
  });

  it("answers 422 to a wrong PIN", async () => {
    const response = await postPin(kiosk, "0000");

    expect(response.status).toBe(422);
    expect(response.body.code).toBe("invalid_pin");
  });

  it("rejects the PIN of a deactivated member", async () => {
    await getBody(admin.patch(`/members/${member.member.id}`, { active: false }));

    expect((await postPin(kiosk, MEMBER_PIN)).body.code).toBe("invalid_pin");
  });

  it.each(["123", "1234567", "12a4", 1234])("answers 400 to the malformed PIN %j", async (pin) => {
    expect((await postPin(kiosk, pin)).status).toBe(400);
  });
});

describe("leaving kiosk mode", () => {
  function postExit(client, password = PASSWORD) {
    return kiosk.post("/kiosk/exit", { email: client.member.email, password });
  }

  it("signs in any admin of the organisation", async () => {
    const otherAdmin = await createMember(admin, { role: "admin" });

    const session = await getBody(postExit(otherAdmin));

    expect((await getBody(createClient(session).get("/me"))).member.id).toBe(otherAdmin.member.id);
  });

  it("revokes the kiosk", async () => {
    await getBody(postExit(admin));

    expect((await kiosk.get("/me")).status).toBe(401);
    expect(await fetchKiosks()).toEqual([]);
  });

  it("keeps the kiosk after a wrong password", async () => {
    const response = await postExit(admin, "wrong password");

    expect(response.body.code).toBe("invalid_credentials");
    expect((await kiosk.get("/me")).status).toBe(200);
  });

  it("refuses the credentials of a member", async () => {
    const response = await postExit(member);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe("admin_required");
  });
});
