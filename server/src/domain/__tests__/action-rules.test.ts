import { describe, expect, it } from "vitest";
import { findRejection, listAllowedActions } from "../action-rules.ts";
import { availableAsset, checkedOutAsset, EARLIER, LATER, NOW } from "./asset-states.ts";

const admin = { id: "admin", role: "admin" };
const holder = { id: "holder", role: "member" };
const member = { id: "member", role: "member" };
const reservation = { memberId: "holder", startAt: EARLIER, endAt: LATER, status: "active" };

describe("listAllowedActions", () => {
  it.each([
    ["an available asset", { asset: availableAsset, actor: member }, ["check_out", "damage"]],
    ["the holder", { asset: checkedOutAsset, actor: holder }, ["check_in", "handoff", "damage"]],
    [
      "an admin who is not the holder",
      { asset: checkedOutAsset, actor: admin },
      ["check_in", "handoff", "damage"],
    ],
    [
      "a member who is not the holder",
      { asset: checkedOutAsset, actor: member },
      ["check_in", "damage"],
    ],
    [
      "a damaged asset",
      { asset: { ...availableAsset, status: "damaged" }, actor: admin },
      ["damage"],
    ],
    [
      "a held damaged asset",
      { asset: { ...checkedOutAsset, status: "damaged" }, actor: holder },
      ["check_in", "damage"],
    ],
    ["a retired asset", { asset: { ...availableAsset, status: "retired" }, actor: admin }, []],
    [
      "another member's reservation",
      { asset: availableAsset, actor: member, reservation },
      ["damage"],
    ],
    [
      "the actor's own reservation",
      { asset: availableAsset, actor: holder, reservation },
      ["check_out", "damage"],
    ],
    [
      "an admin during a reservation",
      { asset: availableAsset, actor: admin, reservation },
      ["check_out", "damage"],
    ],
  ])("lists the actions for %s", (_name, context, expected) => {
    expect(listAllowedActions(context)).toEqual(expected);
  });
});

describe("findRejection", () => {
  const context = { asset: checkedOutAsset, actor: member };

  it("rejects a check-in that predates a different custody", () => {
    expect(
      findRejection(context, { type: "check_in", at: EARLIER, expectedCustodyId: "custody-0" }),
    ).toBe("stale_action");
  });

  it("accepts a check-in that follows a different custody", () => {
    expect(
      findRejection(context, { type: "check_in", at: LATER, expectedCustodyId: "custody-0" }),
    ).toBeNull();
  });

  it("never treats a request without expectedCustodyId as stale", () => {
    expect(findRejection(context, { type: "check_in", at: EARLIER })).toBeNull();
  });

  it("never treats a damage report as stale", () => {
    expect(
      findRejection(context, { type: "damage", at: EARLIER, expectedCustodyId: "custody-0" }),
    ).toBeNull();
  });

  it("treats a former holder's handoff as a conflict", () => {
    const action = {
      type: "handoff",
      at: LATER,
      toMemberId: "admin",
      expectedCustodyId: "custody-0",
    };

    expect(findRejection(context, action)).toBe("stale_action");
  });

  it("rejects a handoff to anyone but the reserving member", () => {
    const action = { type: "handoff", at: NOW, toMemberId: "member" };

    expect(findRejection({ asset: checkedOutAsset, actor: holder, reservation }, action)).toBe(
      "asset_reserved",
    );
  });
});
