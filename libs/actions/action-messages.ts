import type { ActionType } from "@domain/transactions";
import type { Asset, Member } from "@/libs/api/types";
import { formatShortName } from "@/libs/member-names";
import { formatCount } from "@/libs/text";

export const ACTION_LABELS: Record<ActionType, string> = {
  check_out: "Check out",
  check_in: "Check in",
  handoff: "Hand off",
  damage: "Report damage",
};

/** `receiver` is set when the assets went to someone other than the actor. */
export function describeCompletedAction(
  type: ActionType,
  assets: Asset[],
  receiver?: Member,
): string {
  const subject =
    assets.length === 1 && assets[0] ? assets[0].name : formatCount(assets.length, "asset");
  const destination = receiver ? ` to ${formatShortName(receiver)}` : "";
  switch (type) {
    case "check_out":
      return `${subject} checked out${destination}`;
    case "check_in":
      return `${subject} checked in`;
    case "handoff":
      return `${subject} handed${destination || " to you"}`;
    case "damage":
      return `${subject} reported as damaged`;
  }
}

/** Says why an asset that no one holds cannot be checked out. */
export function describeBlockedCheckOut(asset: Asset, reserver: Member | undefined): string {
  switch (asset.status) {
    case "damaged":
      return "Damaged, so it stays here";
    case "in_repair":
      return "In repair, so it stays here";
    case "retired":
      return "Retired, so it can no longer go out";
    default:
      return `Reserved for ${formatShortName(reserver)} right now`;
  }
}
