import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { queuedActionsAtom } from "@/libs/sync/atoms";
import { getQueueOverview, type QueueOverview } from "@/libs/sync/queue-overview";
import { useMembersById } from "./use-members";
import { useSessionRuntime } from "./use-runtime";

export function useQueueOverview(): QueueOverview {
  const { owner } = useSessionRuntime();
  const actions = useAtomValue(queuedActionsAtom);
  const membersById = useMembersById();
  return useMemo(
    () => getQueueOverview(actions, owner, membersById),
    [actions, owner, membersById],
  );
}

/** The number of failed actions and conflict notices that wait for someone to look at them. */
export function useRejectedActionCount(): number {
  const { failedActions, conflictActions } = useQueueOverview();
  return failedActions.length + conflictActions.length;
}
