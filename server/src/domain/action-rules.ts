import type { AssetState, StoredStatus } from "./asset-status.ts";
import type { ReservationWindow } from "./reservations.ts";
import type { Actor } from "./roles.ts";
import { ACTION_TYPES, type ActionType } from "./transactions.ts";

export const CONFLICT_CODES = [
  "invalid_transition",
  "stale_action",
  "asset_reserved",
  "invalid_pin",
] as const;
export type ConflictCode = (typeof CONFLICT_CODES)[number];

/** Why an action was rejected, and the asset's state at that moment. */
export interface ConflictDetails {
  code: ConflictCode;
  assetStatus: StoredStatus;
  holderId: string | null;
  custodyId: string | null;
  reservedById: string | null;
}

export interface ActionContext {
  asset: AssetState;
  actor: Actor;
  /** The asset's reservation whose window contains the time of the action. */
  reservation: ReservationWindow | undefined;
}

export interface RequestedAction {
  type: ActionType;
  at: string;
  toMemberId?: string | null;
  /** The asset's `custodyId` as the client saw it. Undefined skips the staleness check. */
  expectedCustodyId?: string | null;
}

function isValidTransition(asset: AssetState, type: ActionType): boolean {
  switch (type) {
    case "check_out":
      return asset.status === "available";
    case "check_in":
      // An offline kiosk's pending check-out has no holderId yet.
      return asset.status === "checked_out" || asset.holderId !== null;
    case "handoff":
      return asset.status === "checked_out";
    case "damage":
      return asset.status !== "retired";
  }
}

/** The holder and admins can hand an asset off and change its due date. */
export function canManageCustody(asset: Pick<AssetState, "holderId">, actor: Actor): boolean {
  return actor.role === "admin" || asset.holderId === actor.id;
}

function isBlockedByReservation(
  { actor, reservation }: ActionContext,
  receiverId: string | null | undefined,
): boolean {
  return reservation !== undefined && actor.role !== "admin" && reservation.memberId !== receiverId;
}

/** Returns the actions that the actor can start. A check-out is judged with the actor as receiver. */
export function listAllowedActions(context: ActionContext): ActionType[] {
  const { asset, actor } = context;
  return ACTION_TYPES.filter((type) => {
    if (!isValidTransition(asset, type)) return false;
    if (type === "check_out") return !isBlockedByReservation(context, actor.id);
    if (type === "handoff") return canManageCustody(asset, actor);
    return true;
  });
}

function hasCustodyChanged(asset: AssetState, { expectedCustodyId }: RequestedAction): boolean {
  return expectedCustodyId !== undefined && expectedCustodyId !== asset.custodyId;
}

/** Returns the conflict that follows from the asset's state alone, whoever the actor is. */
export function findStateConflict(asset: AssetState, action: RequestedAction): ConflictCode | null {
  if (!isValidTransition(asset, action.type)) return "invalid_transition";
  if (action.type === "damage") return null;

  const precedesCustody = asset.custodyAt !== null && action.at < asset.custodyAt;
  return precedesCustody && hasCustodyChanged(asset, action) ? "stale_action" : null;
}

/** Returns why `action` cannot be applied, or null. Every code but `forbidden` is stored as a conflict. */
export function findRejection(
  context: ActionContext,
  action: RequestedAction,
): ConflictCode | "forbidden" | null {
  const { asset, actor } = context;
  const { type, toMemberId } = action;
  if (type === "check_out" && toMemberId !== actor.id && actor.role !== "admin") return "forbidden";

  const stateConflict = findStateConflict(asset, action);
  if (stateConflict || type === "check_in" || type === "damage") return stateConflict;

  if (type === "handoff") {
    // An actor who held the asset when the phone last synced has a conflict, not a permission error.
    if (!canManageCustody(asset, actor))
      return hasCustodyChanged(asset, action) ? "stale_action" : "forbidden";
    if (toMemberId === asset.holderId) return "invalid_transition";
  }
  return isBlockedByReservation(context, toMemberId) ? "asset_reserved" : null;
}
