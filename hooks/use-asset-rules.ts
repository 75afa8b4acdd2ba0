import { listAllowedActions } from "@domain/action-rules";
import { getEffectiveStatus, type EffectiveStatus } from "@domain/asset-status";
import { findNextReservation, findReservationAt } from "@domain/reservations";
import type { Actor } from "@domain/roles";
import type { ActionType } from "@domain/transactions";
import { atom, useAtomValue } from "jotai";
import type { Asset, Reservation } from "@/libs/api/types";
import { groupItems } from "@/libs/grouping";
import { syncedReservationsAtom } from "@/libs/sync/atoms";
import { nowAtom } from "./use-clock";

/** The domain rules, bound to the cached reservations and the current time. */
export interface AssetRules {
  getStatus: (asset: Asset) => EffectiveStatus;
  listActions: (asset: Asset, actor: Actor) => ActionType[];
  /** The asset's active reservations that have not ended, earliest first. */
  listReservations: (asset: Asset) => Reservation[];
  getCurrentReservation: (asset: Asset) => Reservation | undefined;
  /** The next reservation of anyone but `memberId`. */
  getNextReservation: (asset: Asset, memberId: string | null) => Reservation | undefined;
}

const reservationItemsAtom = atom((get) => get(syncedReservationsAtom).items);
export const reservationsByAssetIdAtom = atom((get) => {
  const activeReservations = (get(reservationItemsAtom) ?? [])
    .filter(({ status }) => status === "active")
    .sort((first, second) => (first.startAt < second.startAt ? -1 : 1));
  return groupItems(activeReservations, ({ assetId }) => assetId);
});

const assetRulesAtom = atom((get): AssetRules => {
  const now = get(nowAtom);
  const reservationsByAssetId = get(reservationsByAssetIdAtom);

  function getCurrentReservation(asset: Asset): Reservation | undefined {
    const reservations = reservationsByAssetId.get(asset.id);
    return reservations && findReservationAt(reservations, now);
  }

  return {
    getCurrentReservation,
    listReservations: (asset) =>
      reservationsByAssetId.get(asset.id)?.filter(({ endAt }) => endAt > now) ?? [],
    getNextReservation: (asset, memberId) =>
      findNextReservation(reservationsByAssetId.get(asset.id) ?? [], now, memberId),
    getStatus: (asset) => getEffectiveStatus(asset, getCurrentReservation(asset), now),
    listActions: (asset, actor) =>
      listAllowedActions({ asset, actor, reservation: getCurrentReservation(asset) }),
  };
});

export function useAssetRules(): AssetRules {
  return useAtomValue(assetRulesAtom);
}
