import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import {
  createAsset,
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  fetchAsset,
  getRelativeTime,
} from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { reservations } from "../../../db/schema/reservations.ts";

let admin;
let holder;
let asset;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  holder = await createMember(admin);
  asset = await createCheckedOutAsset(admin, holder, { dueAt: getRelativeTime(24) });
});

function putDueDate(client, body, assetId = asset.id) {
  return client.put(`/assets/${assetId}/due-date`, body);
}

function insertReservation({ member }, { startHour, endHour, status = "active" }) {
  return testServer.db.insert(reservations).values({
    orgId: asset.orgId,
    assetId: asset.id,
    memberId: member.id,
    startAt: getRelativeTime(startHour),
    endAt: getRelativeTime(endHour),
    status,
  });
}

it("lets the holder change the due date without starting a new custody", async () => {
  const dueAt = getRelativeTime(72);

  await putDueDate(holder, { dueAt });

  expect(await fetchAsset(admin, asset.id)).toEqual({
    ...asset,
    dueAt,
    version: asset.version + 1,
  });
});

it("lets an admin remove the due date", async () => {
  expect((await putDueDate(admin, { dueAt: null })).body.dueAt).toBeNull();
});

it("forbids a member who is not the holder", async () => {
  expect((await putDueDate(await createMember(admin), { dueAt: null })).status).toBe(403);
});

it("rejects an asset without a holder", async () => {
  const response = await putDueDate(admin, { dueAt: null }, (await createAsset(admin)).id);

  expect(response).toMatchObject({ status: 409, body: { code: "asset_not_held" } });
});

it("rejects a change that was meant for an earlier custody", async () => {
  const response = await putDueDate(admin, { dueAt: null, expectedCustodyId: randomUUID() });

  expect(response).toMatchObject({ status: 409, body: { code: "stale_action" } });
});

it.each([
  ["dueAt must not be in the past", { dueAt: getRelativeTime(-1) }],
  ["dueAt is required", {}],
])("answers 400: %s", async (message, body) => {
  expect(await putDueDate(holder, body)).toMatchObject({ status: 400, body: { message } });
});

describe("with a reservation", () => {
  it.each([
    ["inside another member's reservation", getRelativeTime(50)],
    ["after another member's reservation", getRelativeTime(100)],
    ["of null before another member's reservation", null],
  ])("rejects a dueAt %s", async (_description, dueAt) => {
    await insertReservation(admin, { startHour: 48, endHour: 72 });

    expect(await putDueDate(holder, { dueAt })).toMatchObject({
      status: 409,
      body: { code: "asset_reserved", details: { reservedById: admin.member.id } },
    });
  });

  it("rejects an admin's extension into a reservation that has started", async () => {
    await insertReservation(await createMember(admin), { startHour: -1, endHour: 72 });

    expect((await putDueDate(admin, { dueAt: getRelativeTime(30) })).status).toBe(409);
  });

  it("accepts a dueAt before another member's reservation", async () => {
    await insertReservation(admin, { startHour: 48, endHour: 72 });

    expect((await putDueDate(holder, { dueAt: getRelativeTime(47) })).status).toBe(200);
  });

  it("accepts an earlier dueAt that still overlaps", async () => {
    await insertReservation(admin, { startHour: 2, endHour: 72 });

    expect((await putDueDate(holder, { dueAt: getRelativeTime(12) })).status).toBe(200);
  });

  it("ignores the holder's own reservation", async () => {
    await insertReservation(holder, { startHour: 48, endHour: 72 });

    expect((await putDueDate(admin, { dueAt: getRelativeTime(60) })).status).toBe(200);
  });

  it("ignores a cancelled reservation", async () => {
    await insertReservation(admin, { startHour: 48, endHour: 72, status: "cancelled" });

    expect((await putDueDate(holder, { dueAt: getRelativeTime(60) })).status).toBe(200);
  });
});
