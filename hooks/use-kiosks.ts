import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { queryKeys } from "@/libs/sync/query-keys";
import { isUnsentAction } from "@/libs/sync/queued-action";
import { formatCount } from "@/libs/text";
import { useServices } from "@/platform/services";
import { useApiMutation } from "./use-api-mutation";
import { useApi, useAppRuntime, useSessionRuntime } from "./use-runtime";

export type Kiosk = Schemas["Kiosk"];

export function useKiosks(): UseQueryResult<Kiosk[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.kiosks,
    queryFn: async () => (await api.get("/kiosks")).items,
    // The server pushes no change for `lastUsedAt`.
    refetchOnMount: "always",
  });
}

export function useRevokeKiosk({ id, name }: Kiosk): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.delete("/kiosks/{id}", { path: { id } }),
    topics: ["kiosks"],
    onSuccess: () => showSuccess(`${name} revoked`),
  });
}

/** The returned function asks for confirmation, then replaces the admin's session with a kiosk's. */
export function useStartKiosk(): (name: string) => Promise<void> {
  const runtime = useAppRuntime();
  const { api, sender, owner } = useSessionRuntime();
  const { requestConfirmation } = useServices();

  return async function startKiosk(name) {
    // A kiosk session cannot send the admin's own actions.
    await sender.flush();
    const unsentCount = runtime.queue.actions
      .getValue()
      .filter((action) => action.owner.id === owner.id && isUnsentAction(action)).length;
    const unsentWarning =
      unsentCount > 0
        ? `You have ${formatCount(unsentCount, "unsent action")}, which your team will not see until you sign in here again. `
        : "";

    const isConfirmed = await requestConfirmation({
      title: "Start kiosk mode?",
      message: `${unsentWarning}You will be signed out on this device. Leaving kiosk mode takes an admin's email and password.`,
      confirmLabel: unsentCount > 0 ? "Start anyway" : "Start",
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await runtime.signIn(await api.post("/kiosks", { body: { name } }));
  };
}
