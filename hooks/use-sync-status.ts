import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { identityAtom, isOnlineAtom, queuedActionsAtom } from "@/libs/sync/atoms";
import { getQueueOwner, listPendingActions, type QueuedAction } from "@/libs/sync/queued-action";

export const pendingActionsAtom = atom((get) => {
  const identity = get(identityAtom);
  return identity ? listPendingActions(get(queuedActionsAtom), getQueueOwner(identity).id) : [];
});

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}

/** The unsent actions of the current session, oldest first. */
export function usePendingActions(): QueuedAction[] {
  return useAtomValue(pendingActionsAtom);
}

export function useHasPendingAction(assetId: string): boolean {
  // One atom per asset, so that a queue change re-renders only the rows that it affects.
  const hasPendingActionAtom = useMemo(
    () => atom((get) => get(pendingActionsAtom).some(({ request }) => request.assetId === assetId)),
    [assetId],
  );
  return useAtomValue(hasPendingActionAtom);
}
