import { hasErrorCode } from "@/libs/api/errors";
import type { Asset } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { formatShortName } from "@/libs/member-names";
import { useServices } from "@/platform/services";
import { useApiMutation } from "./use-api-mutation";
import { useMembersById } from "./use-members";
import { useSessionRuntime } from "./use-runtime";

type Settlement = { status: "dismissed" } | { status: "reassigned"; toMemberId: string };

/** Both functions ask for confirmation first. */
export interface ConflictSettlement {
  dismissConflict: () => Promise<void>;
  reassignAsset: (toMemberId: string) => Promise<void>;
  /** The settlement that is being sent. */
  pendingStatus: Settlement["status"] | undefined;
}

const ERROR_MESSAGES = {
  already_holder: "That member already has it.",
  asset_returned: "That member has since returned it.",
  asset_unavailable: "It is damaged, in repair or retired, so it cannot go out.",
  conflict_settled: "Another admin has already settled this.",
};

export function useConflictSettlement(conflictId: string, asset: Asset): ConflictSettlement {
  const { api, cache } = useSessionRuntime();
  const { requestConfirmation } = useServices();
  const membersById = useMembersById();
  const getName = (memberId: string): string => formatShortName(membersById.get(memberId));

  async function sendSettlement(body: Settlement): Promise<void> {
    try {
      await api.patch("/conflicts/{id}", { path: { id: conflictId }, body });
    } catch (error) {
      // Each of these codes means that the screen is out of date.
      if (hasErrorCode(error, ...Object.keys(ERROR_MESSAGES)))
        void cache.refreshTopics(["conflicts", "assets"]);
      throw error;
    }
  }

  const { mutate, isPending, variables } = useApiMutation({
    mutationFn: sendSettlement,
    topics: ["conflicts", "assets", "history"],
    errorMessages: ERROR_MESSAGES,
    onSuccess(_result, settlement) {
      if (settlement.status === "dismissed") showSuccess("Conflict dismissed", asset.name);
      else showSuccess(`${asset.name} given to ${getName(settlement.toMemberId)}`);
    },
  });

  return {
    pendingStatus: isPending ? variables.status : undefined,
    async dismissConflict() {
      const isConfirmed = await requestConfirmation({
        title: "Dismiss this conflict?",
        message: `${asset.name} stays as it is, and the attempt stays in its history.`,
        confirmLabel: "Dismiss",
      });
      if (isConfirmed) mutate({ status: "dismissed" });
    },
    async reassignAsset(toMemberId) {
      const isConfirmed = await requestConfirmation({
        title: `Give to ${getName(toMemberId)}?`,
        message: asset.holderId
          ? `${getName(asset.holderId)} will no longer have ${asset.name}.`
          : `${asset.name} will be checked out to them.`,
        confirmLabel: "Give",
      });
      if (isConfirmed) mutate({ status: "reassigned", toMemberId });
    },
  };
}
