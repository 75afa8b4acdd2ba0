import { beforeEach, describe, expect, it } from "vitest";
import { getBody } from "../../../../test/client.ts";
import {
  createAsset,
  createMember,
  createOrganisation,
  createTransaction,
  getRelativeTime,
  postTransaction,
} from "../../../../test/factories.ts";
import {
  createReservation,
  fetchReservations,
  getRelativeRange,
  postCancellation,
  postReservation,
  runJobsAfter,
} from "../../../../test/reservation-factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { insertReservations } from "../queries.ts";

let admin;
let reserver;
let asset;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  reserver = await createMember(admin);
  asset = await createAsset(admin);
});

function buildAction(type, hourOffset = 0) {
  return { assetId: asset.id, type, at: getRelativeTime(hourOffset) };
}

describe("during the window", () => {
  let reservation;

  beforeEach(async () => {
    reservation = await createReservation(reserver, asset, getRelativeRange(-2, 2));
  });

  it("rejects another member's check-out", async () => {
    expect(
      await postTransaction(await createMember(admin), buildAction("check_out")),
    ).toMatchObject({
      status: 409,
      body: { code: "asset_reserved", details: { reservedById: reserver.member.id } },
    });
  });

  it("accepts an admin's check-out", async () => {
    expect((await postTransaction(admin, buildAction("check_out"))).status).toBe(201);
  });

  it("accepts another member's offline check-out from before the start", async () => {
    expect(
      (await postTransaction(await createMember(admin), buildAction("check_out", -3))).status,
    ).toBe(201);
  });

  it("rejects a handoff to another member", async () => {
    await createTransaction(reserver, buildAction("check_out"));

    const response = await postTransaction(reserver, {
      ...buildAction("handoff"),
      toMemberId: admin.member.id,
    });

    expect(response.body.code).toBe("asset_reserved");
  });

  it("stays active after a check-in", async () => {
    await createTransaction(reserver, buildAction("check_out", -1));
    await createTransaction(reserver, buildAction("check_in"));

    await runJobsAfter(0);

    expect(await fetchReservations(admin)).toMatchObject([{ status: "active" }]);
  });

  it("ends a used reservation now when its rest is released", async () => {
    await createTransaction(reserver, buildAction("check_out", -1));
    await createTransaction(reserver, buildAction("check_in"));

    const { items } = await getBody(postCancellation(reserver, reservation));

    expect(items).toMatchObject([{ status: "fulfilled" }]);
    expect(
      (await postTransaction(await createMember(admin), buildAction("check_out"))).status,
    ).toBe(201);
  });
});

describe("cancellation", () => {
  it("frees the range", async () => {
    await postCancellation(reserver, await createReservation(reserver, asset));

    expect((await postReservation(admin, asset)).status).toBe(201);
  });

  it("is open to an admin, and can be repeated", async () => {
    const reservation = await createReservation(reserver, asset);
    await postCancellation(admin, reservation);

    expect((await postCancellation(admin, reservation)).body.items).toEqual([
      { ...reservation, status: "cancelled" },
    ]);
  });

  it("is forbidden to another member", async () => {
    expect((await postCancellation(reserver, await createReservation(admin, asset))).status).toBe(
      403,
    );
  });

  it("reaches a phone through its cursor", async () => {
    const reservation = await createReservation(reserver, asset);
    const { cursor } = await getBody(admin.get("/reservations"));
    await postCancellation(reserver, reservation);

    expect(await getBody(admin.get("/reservations").query({ since: cursor }))).toMatchObject({
      isFullSync: false,
      items: [{ status: "cancelled" }],
    });
  });
});

describe("after the end", () => {
  it.each([
    ["never held", "expired", {}],
    ["returned before the start", "expired", { check_out: -5, check_in: -4 }],
    ["held since before the start", "fulfilled", { check_out: -5 }],
    ["held and returned in the window", "fulfilled", { check_out: -2, check_in: -1 }],
  ])("an asset %s leaves the reservation %s", async (_name, status, hourOffsetsByType) => {
    await createReservation(reserver, asset, getRelativeRange(-3, 1));
    for (const [type, hourOffset] of Object.entries(hourOffsetsByType))
      await createTransaction(reserver, buildAction(type, hourOffset));

    await runJobsAfter(2);

    expect(await fetchReservations(admin)).toMatchObject([{ status }]);
  });

  it("expires when only another member held the asset", async () => {
    await createReservation(reserver, asset, getRelativeRange(-3, 1));
    await createTransaction(admin, buildAction("check_out"));

    await runJobsAfter(2);

    expect(await fetchReservations(admin)).toMatchObject([{ status: "expired" }]);
  });

  it("becomes fulfilled when an offline check-out arrives after the expiry", async () => {
    await createReservation(reserver, asset, getRelativeRange(-3, 1));
    await runJobsAfter(2);

    await createTransaction(reserver, buildAction("check_out", -2));

    expect(await fetchReservations(admin)).toMatchObject([{ status: "fulfilled" }]);
  });

  it("limits a full sync to the active reservations and the latest 1,000 others", async () => {
    const { orgId, assetId, memberId } = await createReservation(reserver, asset);
    const rows = Array.from({ length: 1001 }, (_, index) => ({
      orgId,
      assetId,
      memberId,
      status: "expired",
      ...getRelativeRange(index - 2000, index - 1999),
    }));
    const [oldest] = await insertReservations(testServer.db, rows);

    const ids = (await fetchReservations(admin)).map(({ id }) => id);

    expect(ids).toHaveLength(1001);
    expect(ids).not.toContain(oldest.id);
  });
});
