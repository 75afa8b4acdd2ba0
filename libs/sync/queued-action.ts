import type { Identity, Schemas, TransactionRequest } from "@/libs/api/types";

/** Whose session may send an action: one member, or any kiosk session of one organisation. */
export interface QueueOwner {
  id: string;
  orgId: string;
  name: string;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface ActionDraft {
  request: Omit<TransactionRequest, "sentAt" | "kioskPin"> & { at: string };
  /** Null on an offline kiosk, which cannot tell whose PIN was entered. */
  actorId: string | null;
  /** Kept with the action, so that it can be shown without the cache. */
  assetName: string;
}

/** The stored format. A change to it needs a new key prefix in `ActionQueue`, and a migration. */
export interface QueuedAction extends ActionDraft {
  sequence: number;
  owner: QueueOwner;
  /**
   * "failed": the server refused it and stored nothing; it stays until retried or discarded.
   * "conflict": the server stored it as a conflict; it stays only until the member has seen that.
   */
  state: "pending" | "failed" | "conflict";
  rejection: (Schemas["Error"] & { status: number }) | null;
}

function getKioskOwnerId(orgId: string): string {
  return `kiosk-${orgId}`;
}

export function getQueueOwner({ member, organisation }: Identity): QueueOwner {
  const orgId = organisation.id;
  return member
    ? { id: member.id, orgId, name: member.displayName }
    : { id: getKioskOwnerId(orgId), orgId, name: "Kiosk" };
}

export function isKioskOwner({ id, orgId }: QueueOwner): boolean {
  return id === getKioskOwnerId(orgId);
}

export function listPendingActions(actions: QueuedAction[], ownerId: string): QueuedAction[] {
  return actions.filter(({ state, owner }) => state === "pending" && owner.id === ownerId);
}

/** True for a pending or failed action. The server has stored a conflict. */
export function isUnsentAction({ state }: QueuedAction): boolean {
  return state !== "conflict";
}
