import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApi } from "@/hooks/use-runtime";
import type { Asset } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { useServices } from "@/platform/services";

export function RetireRow({ asset }: { asset: Asset }): ReactNode {
  const api = useApi();
  const { requestConfirmation } = useServices();
  const { mutate: retireAsset, isPending } = useApiMutation({
    mutationFn: () => api.delete("/assets/{id}", { path: { id: asset.id } }),
    topics: ["assets", "history", "reservations", "damage", "trackers"],
    onSuccess: () => showSuccess(`${asset.name} retired`),
  });

  async function confirmRetirement(): Promise<void> {
    const message =
      "It is retired: checked in, taken off the list and out of its reservations. Its history is kept, and you can restore it.";
    if (
      await requestConfirmation({
        title: `Delete ${asset.name}?`,
        message,
        confirmLabel: "Delete",
        isDestructive: true,
      })
    )
      retireAsset();
  }

  return (
    <ListRow
      title="Delete asset"
      titleColor="red"
      leading={<SettingsTile icon="trash-can" color="red" />}
      trailing={null}
      isLoading={isPending}
      onPress={confirmRetirement}
    />
  );
}

export function RestoreRow({ asset }: { asset: Asset }): ReactNode {
  const api = useApi();
  const { mutate: restoreAsset, isPending } = useApiMutation({
    mutationFn: () => api.post("/assets/{id}/restore", { path: { id: asset.id } }),
    topics: ["assets"],
    onSuccess: () => showSuccess(`${asset.name} restored`),
  });
  return (
    <ListRow
      title="Restore asset"
      leading={<SettingsTile icon="restore" color="green" />}
      trailing={null}
      isLoading={isPending}
      onPress={restoreAsset}
    />
  );
}
