import type { ChangeTopic } from "@domain/realtime";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { describeError, type ErrorMessages } from "@/libs/api/error-messages";
import { isPlanLimitError } from "@/libs/api/errors";
import { showError } from "@/libs/feedback";
import { useServices } from "@/platform/services";
import { useSessionRuntime } from "./use-runtime";

interface ApiMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Refreshed before `onSuccess`, so that the change shows even while the socket is down. */
  topics: ChangeTopic[];
  onSuccess?: (result: Result, variables: Variables) => void;
  errorMessages?: ErrorMessages;
}

/** A write outside a form. A failure shows a toast, or the upgrade prompt at a plan limit. */
export function useApiMutation<Result, Variables = void>(
  options: ApiMutationOptions<Result, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const { cache } = useSessionRuntime();
  const { requestConfirmation } = useServices();

  return useMutation({
    mutationFn: options.mutationFn,
    async onSuccess(result, variables) {
      await cache.refreshTopics(options.topics);
      options.onSuccess?.(result, variables);
    },
    async onError(error) {
      const message = describeError(error, options.errorMessages);
      if (!isPlanLimitError(error)) return showError(message);

      const isConfirmed = await requestConfirmation({
        title: "Upgrade your plan",
        message,
        confirmLabel: "Upgrade",
        cancelLabel: "Not now",
      });
      if (isConfirmed) router.push("/admin/plan");
    },
  });
}
