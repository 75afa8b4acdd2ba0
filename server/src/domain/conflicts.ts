import type { AssetState } from "./asset-status.ts";
import type { TransactionType } from "./transactions.ts";

export const SETTLED_STATUSES = ["dismissed", "reassigned"] as const;
export const CONFLICT_STATUSES = ["open", ...SETTLED_STATUSES] as const;

interface HistoryRow {
  type: TransactionType;
  actorId: string | null;
  fromMemberId: string | null;
  toMemberId: string | null;
}

export type ReassignmentBlocker = "asset_returned" | "already_holder" | "asset_unavailable";

/** True for the types that give the asset to a member. Only their conflicts can be reassigned. */
export function hasReceiver(type: TransactionType): boolean {
  return type === "check_out" || type === "handoff";
}

/** True when `row`, accepted or rejected, shows that `memberId` returned the asset or handed it off. */
export function isReturnBy(row: HistoryRow, memberId: string): boolean {
  if (row.type !== "check_in" && row.type !== "handoff") return false;
  return row.toMemberId !== memberId && (row.actorId === memberId || row.fromMemberId === memberId);
}

/** Returns why an admin cannot give a conflict's asset to `receiverId`, or null. */
export function findReassignmentBlocker(
  asset: Pick<AssetState, "status" | "holderId">,
  receiverId: string | null,
  isReturned: boolean,
): ReassignmentBlocker | null {
  if (receiverId !== null && asset.holderId === receiverId) return "already_holder";
  if (isReturned) return "asset_returned";
  return asset.status === "available" || asset.status === "checked_out"
    ? null
    : "asset_unavailable";
}
