import type { ConflictDetails } from "@domain/action-rules";
import type { StoredStatus } from "@domain/asset-status";
import { describeError } from "@/libs/api/error-messages";
import { ApiError } from "@/libs/api/errors";
import type { Member, Transaction } from "@/libs/api/types";
import { formatShortName } from "@/libs/member-names";
import type { QueuedAction } from "./queued-action";

export interface RejectionText {
  reason: string;
  /** Names the other member, when there is one. */
  detail?: string;
}

const STATUS_REASONS: Partial<Record<StoredStatus, string>> = {
  damaged: "This had been reported as damaged",
  in_repair: "This had gone in for repair",
  retired: "This had been retired",
};

export function describeConflict(
  { type, toMemberId }: Pick<Transaction, "type"> & { toMemberId?: string | null },
  { code, assetStatus, holderId, reservedById }: ConflictDetails,
  membersById: Map<string, Member>,
): RejectionText {
  const getName = (memberId: string | null): string =>
    formatShortName(membersById.get(memberId ?? ""));

  if (code === "invalid_pin") return { reason: "The PIN was not recognised" };
  if (code === "asset_reserved") {
    return {
      reason: "Someone else had reserved this",
      detail: `Reserved for ${getName(reservedById)}`,
    };
  }
  if (type === "check_in" && !holderId) return { reason: "This was already checked in" };

  const statusReason = STATUS_REASONS[assetStatus];
  if (code === "invalid_transition" && statusReason) return { reason: statusReason };
  if (!holderId) return { reason: "This has been returned since then" };

  const detail = `Checked out to ${getName(holderId)}`;
  if (holderId === toMemberId) return { reason: "This was already recorded", detail };
  if (type === "check_out") return { reason: "Someone else checked this out first", detail };
  return { reason: "This changed hands in the meantime", detail };
}

/** Explains an action in `conflictActions` or `failedActions` of a `QueueOverview`. */
export function describeRejection(
  { request, state, rejection, owner }: QueuedAction,
  membersById: Map<string, Member>,
): RejectionText {
  if (!rejection) {
    const ownerName = formatShortName(membersById.get(owner.id));
    return { reason: "This cannot be sent", detail: `${ownerName} can no longer sign in` };
  }
  if (state === "conflict")
    return describeConflict(request, rejection.details as unknown as ConflictDetails, membersById);

  const receiverName = formatShortName(membersById.get(request.toMemberId ?? ""));
  return {
    reason: describeError(new ApiError(rejection.status, rejection), {
      forbidden: "This needs an admin",
      member_inactive: `${receiverName} has been deactivated`,
      not_found: "The asset or the member no longer exists",
      validation_failed: "The server did not accept the details",
    }),
  };
}
