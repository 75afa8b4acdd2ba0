import { showError } from "@/libs/feedback";
import type { QueuedAction } from "@/libs/sync/queued-action";
import { useServices } from "@/platform/services";
import { usePhotoRuntime } from "./use-photo-runtime";
import { useSessionRuntime } from "./use-runtime";

/** No promise rejects: a failed storage write shows a toast. */
export interface QueueCommands {
  retryAction: (action: QueuedAction) => Promise<void>;
  /** Asks for confirmation first. */
  discardAction: (action: QueuedAction) => Promise<void>;
  removeActions: (actions: QueuedAction[]) => Promise<void>;
}

function showStorageError(): void {
  showError("That was not saved", "This device could not store the change. Try again.");
}

export function useQueueCommands(): QueueCommands {
  const { sender } = useSessionRuntime();
  const { uploader } = usePhotoRuntime();
  const { requestConfirmation } = useServices();

  const removeActions = (actions: QueuedAction[]): Promise<void> =>
    sender.removeActions(actions.map(({ request }) => request.clientId)).catch(showStorageError);

  return {
    removeActions,
    retryAction: ({ request }) => sender.retryAction(request.clientId).catch(showStorageError),
    async discardAction(action) {
      const isConfirmed = await requestConfirmation({
        title: "Discard this action?",
        message:
          action.state === "pending"
            ? `Unless it has already got through, it will never show in the history of ${action.assetName}.`
            : `It will never show in the history of ${action.assetName}.`,
        confirmLabel: "Discard",
        cancelLabel: "Keep",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await uploader.discardPhotos(action.request.clientId).catch(console.warn);
      await removeActions([action]);
    },
  };
}
