import { admin, buildAsset, buildCheckedOutAsset, getRelativeTime, member } from "@/test/builders";
import { buildDraft } from "@/test/queued-actions";
import { applyPendingActions } from "../pending-state";

it("applies an asset's actions in order", () => {
  const asset = buildAsset();
  const actions = [
    buildDraft({ assetId: asset.id, type: "check_out", toMemberId: admin.id, jobNumber: "J-118" }),
    buildDraft({ assetId: asset.id, type: "handoff", toMemberId: member.id }),
  ];

  expect(applyPendingActions([asset], actions)).toMatchObject([
    { holderId: member.id, jobNumber: "J-118" },
  ]);
});

it("applies a check-in from a device whose clock is behind", () => {
  const asset = buildCheckedOutAsset(member, { custodyAt: getRelativeTime(0) });
  const action = buildDraft({
    assetId: asset.id,
    type: "check_in",
    at: getRelativeTime(-3),
    expectedCustodyId: asset.custodyId,
  });

  expect(applyPendingActions([asset], [action])).toMatchObject([{ status: "available" }]);
});

it.each(["check_out", "check_in"])("keeps a newer holder despite a pending %s", (type) => {
  const asset = buildCheckedOutAsset(member, { custodyAt: getRelativeTime(0) });
  const action = buildDraft({
    assetId: asset.id,
    type,
    at: getRelativeTime(-24),
    expectedCustodyId: null,
  });

  expect(applyPendingActions([asset], [action])).toEqual([asset]);
});
