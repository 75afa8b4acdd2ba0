import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import {
  createAsset,
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  createRetiredAsset,
  getRelativeTime,
} from "../../../../test/factories.ts";
import {
  createReservation,
  fetchReservations,
  getRelativeRange,
  postReservation,
} from "../../../../test/reservation-factories.ts";

const MAY_3_TO_5 = { startAt: "2099-05-03T04:00:00.000Z", endAt: "2099-05-06T04:00:00.000Z" };
const MAY_4_TO_6 = { startAt: "2099-05-04T04:00:00.000Z", endAt: "2099-05-07T04:00:00.000Z" };

let admin;
let drill;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  drill = await createAsset(admin);
});

it("creates one active reservation per distinct asset", async () => {
  const ladder = await createAsset(admin);

  const response = await admin.post("/reservations", {
    assetIds: [drill.id, ladder.id, drill.id],
    ...MAY_3_TO_5,
  });

  const expected = {
    ...MAY_3_TO_5,
    memberId: admin.member.id,
    status: "active",
    reminderSentAt: null,
  };
  expect(response).toMatchObject({
    status: 201,
    body: {
      items: [
        { ...expected, assetId: drill.id },
        { ...expected, assetId: ladder.id },
      ],
      cursor: null,
    },
  });
});

it("names the asset, member and dates of an overlap", async () => {
  await createReservation(await createMember(admin), drill, MAY_3_TO_5);

  expect(await postReservation(admin, drill, MAY_4_TO_6)).toMatchObject({
    status: 409,
    body: {
      code: "reservation_overlap",
      details: {
        overlaps: [
          { kind: "reservation", assetName: "Hammer drill", memberName: "Priya", ...MAY_3_TO_5 },
        ],
      },
    },
  });
});

it("reserves none of the assets when one overlaps", async () => {
  const ladder = await createAsset(admin);
  await createReservation(admin, drill, MAY_3_TO_5);

  await admin.post("/reservations", { assetIds: [ladder.id, drill.id], ...MAY_4_TO_6 });

  expect(await fetchReservations(admin)).toMatchObject([{ assetId: drill.id }]);
});

it("accepts a reservation that starts when another ends", async () => {
  const { endAt } = await createReservation(admin, drill, getRelativeRange(1, 2));

  expect(
    (await postReservation(admin, drill, { startAt: endAt, endAt: getRelativeTime(3) })).status,
  ).toBe(201);
});

it("accepts one of twenty concurrent overlapping requests", async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      postReservation(admin, drill, getRelativeRange(index + 1, index + 30)),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  expect(await fetchReservations(admin)).toHaveLength(1);
});

it("does not deadlock on concurrent requests that list assets in opposite orders", async () => {
  const assetIds = [drill.id, (await createAsset(admin)).id];

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      admin.post("/reservations", {
        assetIds: index % 2 ? assetIds : assetIds.toReversed(),
        ...MAY_3_TO_5,
      }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
});

it.each([
  ["is due after the start", getRelativeTime(10), 409],
  ["is overdue", getRelativeTime(-1), 201],
  ["has no due date", null, 201],
])("when another member's check-out %s (dueAt %s), answers %i", async (_name, dueAt, status) => {
  const asset = await createCheckedOutAsset(admin, await createMember(admin), { dueAt });

  expect((await postReservation(admin, asset, getRelativeRange(-2, 24))).status).toBe(status);
});

it("accepts a reservation during the member's own check-out", async () => {
  const asset = await createCheckedOutAsset(admin, admin, { dueAt: getRelativeTime(10) });

  expect((await postReservation(admin, asset, getRelativeRange(1, 24))).status).toBe(201);
});

it("rejects a retired asset", async () => {
  expect(await postReservation(admin, await createRetiredAsset(admin))).toMatchObject({
    status: 409,
    body: { code: "asset_retired" },
  });
});

it.each([
  ["an empty range", "endAt", { endAt: MAY_3_TO_5.startAt }],
  ["a range in the past", "endAt", getRelativeRange(-2, -1)],
  ["a malformed time", "startAt", { startAt: "tomorrow" }],
  ["no assets", "assetIds", { assetIds: [] }],
  ["201 assets", "assetIds", { assetIds: Array.from({ length: 201 }, () => randomUUID()) }],
])("rejects %s and names %s", async (_name, field, fields) => {
  expect(await postReservation(admin, drill, { ...MAY_3_TO_5, ...fields })).toMatchObject({
    status: 400,
    body: { details: { field } },
  });
});

it("lets an admin reserve for another member", async () => {
  const memberId = (await createMember(admin)).member.id;

  expect(await createReservation(admin, drill, { ...MAY_3_TO_5, memberId })).toMatchObject({
    memberId,
  });
});

it("does not let a member reserve for another member", async () => {
  const response = await postReservation(await createMember(admin), drill, {
    ...MAY_3_TO_5,
    memberId: admin.member.id,
  });

  expect(response.status).toBe(403);
});

it("rejects a reservation for a deactivated member", async () => {
  const memberId = (await createMember(admin)).member.id;
  await admin.patch(`/members/${memberId}`, { active: false });

  expect((await postReservation(admin, drill, { ...MAY_3_TO_5, memberId })).body.code).toBe(
    "member_inactive",
  );
});
