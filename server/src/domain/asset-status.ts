import type { ScanLocation } from "./positions.ts";
import type { ReservationWindow } from "./reservations.ts";

export const STORED_STATUSES = [
  "available",
  "checked_out",
  "damaged",
  "in_repair",
  "retired",
] as const;
export type StoredStatus = (typeof STORED_STATUSES)[number];

/** `reserved_hold` and `overdue` depend on the current time, so they are derived and never stored. */
export type EffectiveStatus = StoredStatus | "reserved_hold" | "overdue";

/**
 * The fields of an asset that transactions change.
 * Every timestamp in the domain is a `Date.toISOString()` string, so string order is time order.
 */
export interface AssetState extends ScanLocation {
  status: StoredStatus;
  statusChangedAt: string;
  holderId: string | null;
  jobNumber: string | null;
  dueAt: string | null;
  custodyId: string | null;
  custodyAt: string | null;
}

export function isOverdue(asset: Pick<AssetState, "status" | "dueAt">, now: string): boolean {
  return asset.status === "checked_out" && asset.dueAt !== null && asset.dueAt < now;
}

/** `reservation` is the asset's reservation whose window contains `now`, if there is one. */
export function getEffectiveStatus(
  asset: Pick<AssetState, "status" | "dueAt">,
  reservation: ReservationWindow | undefined,
  now: string,
): EffectiveStatus {
  if (isOverdue(asset, now)) return "overdue";
  if (asset.status === "available" && reservation) return "reserved_hold";
  return asset.status;
}
