import { atom } from "jotai/vanilla";
import type { Asset, Identity, Member, Reservation } from "@/libs/api/types";
import type { QueuedAction } from "./queued-action";

// `SessionRuntime` writes these atoms. Screens read them through hooks/.

export const identityAtom = atom<Identity | null>(null);

/** False from a request that got no answer until the next request that gets one. */
export const isOnlineAtom = atom(true);

/** The actions of every owner on this device. */
export const queuedActionsAtom = atom<QueuedAction[]>([]);

export interface CollectionState<Item> {
  /** Undefined until the first sync or the cache has loaded. */
  items: Item[] | undefined;
  error: Error | null;
}

/** As the server last sent them, without pending actions. */
export const syncedAssetsAtom = atom<CollectionState<Asset>>({ items: undefined, error: null });
export const syncedMembersAtom = atom<CollectionState<Member>>({ items: undefined, error: null });
export const syncedReservationsAtom = atom<CollectionState<Reservation>>({
  items: undefined,
  error: null,
});
