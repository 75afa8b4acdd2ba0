import type { AssetState } from "./asset-status.ts";

/** The transaction types that a client can request. */
export const ACTION_TYPES = ["check_out", "check_in", "handoff", "damage"] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

export const TRANSACTION_TYPES = [...ACTION_TYPES, "repair_done"] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export interface TransactionInput {
  clientId: string;
  type: TransactionType;
  at: string;
  toMemberId?: string | null;
  jobNumber?: string | null;
  dueAt?: string | null;
  lat?: number | null;
  lng?: number | null;
}

function getStateChanges(asset: AssetState, transaction: TransactionInput): Partial<AssetState> {
  const { toMemberId = null, jobNumber = null, dueAt = null } = transaction;
  const custody = { custodyId: transaction.clientId, custodyAt: transaction.at };

  switch (transaction.type) {
    case "check_out":
      return { ...custody, status: "checked_out", holderId: toMemberId, jobNumber, dueAt };
    case "handoff":
      return { ...custody, holderId: toMemberId };
    case "check_in": {
      const status = asset.status === "checked_out" ? "available" : asset.status;
      return { ...custody, status, holderId: null, jobNumber: null, dueAt: null };
    }
    case "damage":
      return { status: asset.status === "in_repair" ? "in_repair" : "damaged" };
    case "repair_done":
      return { status: "available" };
  }
}

function getLocationChanges(
  asset: AssetState,
  { lat = null, lng = null, at }: TransactionInput,
): Partial<AssetState> {
  const isOlder = asset.lastLocAt !== null && at < asset.lastLocAt;
  return lat === null || lng === null || isOlder
    ? {}
    : { lastLat: lat, lastLng: lng, lastLocAt: at };
}

/** Returns the asset after `transaction`, which `findRejection` must have accepted. */
export function applyTransaction<T extends AssetState>(asset: T, transaction: TransactionInput): T {
  const updated = {
    ...asset,
    ...getStateChanges(asset, transaction),
    ...getLocationChanges(asset, transaction),
  };
  return updated.status === asset.status
    ? updated
    : { ...updated, statusChangedAt: transaction.at };
}
