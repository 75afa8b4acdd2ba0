import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { getBody } from "../../../../test/client.ts";
import {
  createAsset,
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  createTransaction,
  fetchAsset,
  fetchHistory,
  getRelativeTime,
  postTransaction,
} from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { recordAction } from "../../transactions/service.ts";
import { PAGE_SIZE } from "../queries.ts";
import { createConflict, fetchConflicts, patchConflict } from "./factories.ts";

const STALE_FIELDS = { at: getRelativeTime(-24), expectedCustodyId: randomUUID() };

let admin;
let member;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  member = await createMember(admin);
});

function reassignConflict(conflict, fields = {}) {
  return patchConflict(admin, conflict, { status: "reassigned", ...fields });
}

describe("list", () => {
  it("shows the rejected transaction and the one that was committed first", async () => {
    expect(await createConflict(admin, member, { jobNumber: "J-121" })).toMatchObject({
      status: "open",
      isReturned: false,
      transaction: { toMemberId: member.member.id, jobNumber: "J-121" },
      custodyTransaction: { toMemberId: admin.member.id, jobNumber: "J-118" },
    });
  });

  it("has no custodyTransaction for an asset that was never checked out", async () => {
    await postTransaction(member, { assetId: (await createAsset(admin)).id, type: "check_in" });

    expect(await fetchConflicts(admin)).toMatchObject([{ custodyTransaction: null }]);
  });

  it("has one conflict after two concurrent check-outs", async () => {
    const action = { assetId: (await createAsset(admin)).id, type: "check_out" };

    await Promise.all([postTransaction(admin, action), postTransaction(member, action)]);

    expect(await fetchConflicts(admin)).toHaveLength(1);
  });

  it("continues with the oldest conflict on the second page", async () => {
    const oldest = await createConflict(admin, member);
    for (let index = 0; index < PAGE_SIZE; index++)
      await postTransaction(member, { assetId: oldest.assetId, type: "check_out" });

    const { cursor } = await getBody(admin.get("/conflicts"));

    expect(await getBody(admin.get("/conflicts").query({ cursor }))).toEqual({
      items: [oldest],
      cursor: null,
      totalCount: PAGE_SIZE + 1,
    });
  });
});

describe("dismissal", () => {
  it("moves the conflict from the open list to the dismissed list", async () => {
    const conflict = await createConflict(admin, member);

    await patchConflict(admin, conflict, { status: "dismissed" });

    expect(await fetchConflicts(admin)).toEqual([]);
    expect(await fetchConflicts(admin, { status: "dismissed" })).toMatchObject([
      { id: conflict.id, resolvedById: admin.member.id },
    ]);
  });

  it("keeps the holder", async () => {
    const conflict = await createConflict(admin, member);

    await patchConflict(admin, conflict, { status: "dismissed" });

    expect((await fetchAsset(admin, conflict.assetId)).holderId).toBe(admin.member.id);
  });

  it("rules out a later reassignment", async () => {
    const conflict = await createConflict(admin, member);
    await patchConflict(admin, conflict, { status: "dismissed" });

    expect((await reassignConflict(conflict)).body.code).toBe("conflict_settled");
  });
});

describe("reassignment", () => {
  it("gives the asset to the member with their job number and due date", async () => {
    const terms = { jobNumber: "J-121", dueAt: getRelativeTime(24) };
    const conflict = await createConflict(admin, member, terms);

    await reassignConflict(conflict);

    expect(await fetchAsset(admin, conflict.assetId)).toMatchObject({
      holderId: member.member.id,
      ...terms,
    });
    expect((await fetchHistory(admin)).slice(0, 2)).toMatchObject([
      { type: "check_out", actorId: admin.member.id, toMemberId: member.member.id },
      { type: "check_in", fromMemberId: admin.member.id, jobNumber: "J-118" },
    ]);
  });

  it("applies a rejected handoff as a handoff", async () => {
    const toMemberId = (await createMember(admin)).member.id;
    const conflict = await createConflict(admin, member, {
      type: "handoff",
      toMemberId,
      ...STALE_FIELDS,
    });

    await reassignConflict(conflict);

    expect((await fetchHistory(admin))[0]).toMatchObject({
      type: "handoff",
      toMemberId,
      conflict: null,
    });
  });

  it("applies two concurrent requests once", async () => {
    const conflict = await createConflict(admin, member);

    const responses = await Promise.all([reassignConflict(conflict), reassignConflict(conflict)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await fetchHistory(admin, { type: "check_in" })).toHaveLength(1);
  });

  it("is possible after the other holder's check-in", async () => {
    const conflict = await createConflict(admin, member);
    await createTransaction(admin, { assetId: conflict.assetId, type: "check_in" });

    expect((await reassignConflict(conflict)).body.status).toBe("reassigned");
  });

  it("is refused after the member has returned the asset", async () => {
    const conflict = await createConflict(admin, member);
    await createTransaction(member, { assetId: conflict.assetId, type: "check_in" });

    expect(await reassignConflict(conflict)).toMatchObject({
      status: 409,
      body: { code: "asset_returned" },
    });
  });

  it("is refused when the member's return was itself a conflict", async () => {
    const conflict = await createConflict(admin, member, { at: getRelativeTime(-30) });
    await postTransaction(member, { assetId: conflict.assetId, type: "check_in", ...STALE_FIELDS });

    expect((await reassignConflict(conflict)).body.code).toBe("asset_returned");
  });

  it("ignores a return from before the rejected check-out", async () => {
    const { id: assetId } = await createCheckedOutAsset(admin, member, { at: getRelativeTime(-3) });
    await createTransaction(member, { assetId, type: "check_in", at: getRelativeTime(-2) });
    await createTransaction(admin, { assetId, type: "check_out" });
    await postTransaction(member, { assetId, type: "check_out" });

    expect(await fetchConflicts(admin)).toMatchObject([{ isReturned: false }]);
  });

  it("is refused for a damaged asset", async () => {
    const conflict = await createConflict(admin, member);
    await createTransaction(admin, { assetId: conflict.assetId, type: "damage", notes: "Cracked" });

    expect((await reassignConflict(conflict)).body.code).toBe("asset_unavailable");
  });

  it("is refused for the current holder", async () => {
    const conflict = await createConflict(admin, admin);

    expect((await reassignConflict(conflict)).body.code).toBe("already_holder");
  });

  it("is refused for a deactivated member", async () => {
    const conflict = await createConflict(admin, member);
    await getBody(admin.patch(`/members/${member.member.id}`, { active: false }));

    expect((await reassignConflict(conflict)).body.code).toBe("member_inactive");
  });

  it("is refused for a rejected check-in", async () => {
    const conflict = await createConflict(admin, member, { type: "check_in", ...STALE_FIELDS });

    expect((await reassignConflict(conflict)).body.message).toBe(
      "status must be dismissed for a rejected check_in",
    );
  });
});

describe("a kiosk check-out with a wrong PIN", () => {
  let conflict;

  beforeEach(async () => {
    const { id: assetId, orgId } = await createAsset(admin);
    const requester = { orgId, actor: null, viaKiosk: true };
    const body = { clientId: randomUUID(), assetId, type: "check_out" };
    await expect(recordAction(testServer.dependencies, requester, body)).rejects.toThrow(
      "kioskPin",
    );
    [conflict] = await fetchConflicts(admin);
  });

  it("is given to the member whom the admin names", async () => {
    await reassignConflict(conflict, { toMemberId: member.member.id });

    expect((await fetchAsset(admin, conflict.assetId)).holderId).toBe(member.member.id);
  });

  it("cannot be reassigned without toMemberId", async () => {
    expect((await reassignConflict(conflict)).body.details).toEqual({ field: "toMemberId" });
  });

  it("cannot be given to a member of another organisation", async () => {
    const { admin: outsider } = await createOrganisation();

    expect((await reassignConflict(conflict, { toMemberId: outsider.member.id })).status).toBe(404);
  });
});
