import { useEffect, useEffectEvent } from "react";
import { showError } from "@/libs/feedback";
import type { QueuedAction } from "@/libs/sync/queued-action";
import { describeRejection } from "@/libs/sync/rejection-messages";
import { formatCount, joinDetails } from "@/libs/text";
import { useIdentity } from "./use-identity";
import { useMembersById } from "./use-members";
import { useObservable, useSessionRuntime } from "./use-runtime";

/** Tells the member when the server rejects their actions. It shows nothing on a kiosk. */
export function useRejectionToasts(): void {
  const rejectedActions = useObservable(useSessionRuntime().sender.lastRejectedActions);
  const isMember = Boolean(useIdentity()?.member);
  const membersById = useMembersById();

  const showToast = useEffectEvent(([action, ...otherActions]: QueuedAction[]) => {
    if (!action || !isMember) return;
    if (otherActions.length > 0) {
      showError(
        `${formatCount(otherActions.length + 1, "action")} did not go through`,
        "Open Sync, under More, to see why.",
      );
    } else {
      const { reason, detail } = describeRejection(action, membersById);
      showError(reason, joinDetails(action.assetName, detail));
    }
  });

  useEffect(() => showToast(rejectedActions), [rejectedActions]);
}
