import { useEffect, useEffectEvent } from "react";
import { showError } from "@/libs/feedback";
import { formatCount } from "@/libs/text";
import { useQueueCommands } from "./use-queue-commands";
import { useQueueOverview } from "./use-queue-overview";

/**
 * Announces the kiosk's conflicts between visits, without names, and removes them from the queue.
 * Their members have left, and the server keeps each conflict for an admin.
 */
export function useKioskConflicts(isVisitOpen: boolean): void {
  const { conflictActions, pendingActions } = useQueueOverview();
  const { removeActions } = useQueueCommands();
  const shouldAnnounce = !isVisitOpen && pendingActions.length === 0 && conflictActions.length > 0;

  const announceConflicts = useEffectEvent(() => {
    showError(
      `${formatCount(conflictActions.length, "action")} did not go through`,
      "An admin can see the details under Conflicts.",
    );
    void removeActions(conflictActions);
  });

  useEffect(() => {
    if (shouldAnnounce) announceConflicts();
  }, [shouldAnnounce]);
}
