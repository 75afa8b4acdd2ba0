import { indexById } from "@/libs/grouping";
import { admin, buildMember, member, organisation } from "@/test/builders";
import { buildQueuedAction, buildQueueOwner } from "@/test/queued-actions";
import { getQueueOverview } from "../queue-overview";
import { getQueueOwner } from "../queued-action";

const EMPTY_OVERVIEW = {
  pendingActions: [],
  conflictActions: [],
  failedActions: [],
  otherOwnerActions: [],
  otherOrganisationCount: 0,
};

const formerMember = buildMember({ active: false });
const owners = {
  viewer: buildQueueOwner(admin),
  "other member": buildQueueOwner(member),
  "deactivated member": buildQueueOwner(formerMember),
  kiosk: getQueueOwner({ organisation, member: null }),
};

function getOverview(action) {
  return getQueueOverview([action], owners.viewer, indexById([admin, member, formerMember]));
}

it.each([
  ["viewer", "pending", "pendingActions"],
  ["viewer", "conflict", "conflictActions"],
  ["viewer", "failed", "failedActions"],
  ["other member", "pending", "otherOwnerActions"],
  ["other member", "failed", "otherOwnerActions"],
  ["deactivated member", "pending", "failedActions"],
  ["kiosk", "pending", "otherOwnerActions"],
  ["kiosk", "failed", "failedActions"],
])("puts the %s's %s action in %s", (ownerName, state, groupName) => {
  const action = buildQueuedAction(admin, { owner: owners[ownerName], state });

  expect(getOverview(action)).toEqual({ ...EMPTY_OVERVIEW, [groupName]: [action] });
});

it("hides another member's conflict notice", () => {
  expect(getOverview(buildQueuedAction(member, { state: "conflict" }))).toEqual(EMPTY_OVERVIEW);
});

it("only counts another organisation's action", () => {
  const action = buildQueuedAction(buildMember({ orgId: "other" }));

  expect(getOverview(action)).toEqual({ ...EMPTY_OVERVIEW, otherOrganisationCount: 1 });
});
