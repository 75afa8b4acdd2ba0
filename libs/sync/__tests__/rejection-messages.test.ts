import { indexById } from "@/libs/grouping";
import { admin, member } from "@/test/builders";
import { buildQueuedAction, buildRejectionFields } from "@/test/queued-actions";
import { describeRejection } from "../rejection-messages";

const membersById = indexById([admin, member]);
const HELD = { assetStatus: "checked_out", holderId: member.id };
const AVAILABLE = { assetStatus: "available", holderId: null };

it.each([
  [
    "check_out",
    "invalid_transition",
    HELD,
    "Someone else checked this out first",
    "Checked out to Priya N.",
  ],
  [
    "check_out",
    "invalid_transition",
    { ...HELD, holderId: admin.id },
    "This was already recorded",
    "Checked out to Sam K.",
  ],
  [
    "check_out",
    "invalid_transition",
    { assetStatus: "damaged" },
    "This had been reported as damaged",
    undefined,
  ],
  [
    "check_out",
    "asset_reserved",
    { reservedById: member.id },
    "Someone else had reserved this",
    "Reserved for Priya N.",
  ],
  ["check_out", "stale_action", AVAILABLE, "This has been returned since then", undefined],
  ["check_out", "invalid_pin", AVAILABLE, "The PIN was not recognised", undefined],
  ["check_in", "invalid_transition", AVAILABLE, "This was already checked in", undefined],
  [
    "check_in",
    "stale_action",
    HELD,
    "This changed hands in the meantime",
    "Checked out to Priya N.",
  ],
])("explains a %s with conflict %s (case %#)", (type, code, details, reason, detail) => {
  const action = buildQueuedAction(admin, {
    request: { type, toMemberId: admin.id },
    ...buildRejectionFields(409, code, details),
  });

  expect(describeRejection(action, membersById)).toEqual({ reason, detail });
});

it("names the deactivated receiver of a failed handoff", () => {
  const action = buildQueuedAction(admin, {
    request: { type: "handoff", toMemberId: member.id },
    ...buildRejectionFields(422, "member_inactive"),
  });

  expect(describeRejection(action, membersById).reason).toBe("Priya N. has been deactivated");
});
