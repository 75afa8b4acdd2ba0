import { beforeEach, expect, it } from "vitest";
import { fetchItems, patchMember, postLogin } from "../../../../test/account-factories.ts";
import { anonymous, getBody } from "../../../../test/client.ts";
import {
  createAsset,
  createCheckedOutAsset,
  createKiosk,
  createMember,
  createOrganisation,
  createTransaction,
  fetchAsset,
  getRelativeTime,
  postTransaction,
} from "../../../../test/factories.ts";
import { openSocket } from "../../../../test/sockets.ts";
import { UNAUTHORIZED_CLOSE_CODE } from "../../../domain/realtime.ts";

let admin;
let priya;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  priya = await createMember(admin);
});

function updatePriya(changes) {
  return getBody(patchMember(admin, priya.member, changes));
}

it("ends the access token", async () => {
  await updatePriya({ active: false });

  expect((await priya.get("/assets")).status).toBe(401);
});

it("ends the refresh token, also past a reactivation", async () => {
  await updatePriya({ active: false });
  await updatePriya({ active: true });

  expect((await anonymous.post("/auth/refresh", { refreshToken: priya.refreshToken })).status).toBe(
    401,
  );
});

it("closes the socket", async () => {
  const socket = await openSocket(priya);

  await updatePriya({ active: false });

  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

it("ends the PIN", async () => {
  const { id: assetId } = await createAsset(admin);
  await updatePriya({ kioskPin: "7305" });

  await updatePriya({ active: false });
  const response = await postTransaction(await createKiosk(admin), {
    assetId,
    type: "check_out",
    kioskPin: "7305",
  });

  expect(response.body.code).toBe("invalid_pin");
});

it("cancels reservations", async () => {
  const { id } = await createAsset(admin);
  await getBody(
    priya.post("/reservations", {
      assetIds: [id],
      startAt: getRelativeTime(48),
      endAt: getRelativeTime(72),
    }),
  );

  await updatePriya({ active: false });

  expect(
    (await fetchItems(admin, "/reservations")).filter(({ status }) => status === "active"),
  ).toEqual([]);
});

it("keeps held assets under the member", async () => {
  const { id } = await createCheckedOutAsset(admin, priya);

  await updatePriya({ active: false });

  expect((await fetchAsset(admin, id)).holderId).toBe(priya.member.id);
});

it("lets held assets be checked in", async () => {
  const { id: assetId } = await createCheckedOutAsset(admin, priya);

  await updatePriya({ active: false });

  expect((await createTransaction(admin, { assetId, type: "check_in" })).asset.status).toBe(
    "available",
  );
});

it("blocks sign-in until the member is reactivated", async () => {
  await updatePriya({ active: false });
  expect((await postLogin(priya.member)).status).toBe(401);

  await updatePriya({ active: true });
  expect((await postLogin(priya.member)).status).toBe(200);
});

it("rejects a new PIN", async () => {
  await updatePriya({ active: false });

  expect((await patchMember(admin, priya.member, { kioskPin: "7305" })).body.code).toBe(
    "member_inactive",
  );
});
