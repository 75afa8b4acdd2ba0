import { router } from "expo-router";
import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useSyncSummary, type SyncStatus } from "@/hooks/use-sync-summary";

const STATUS_LABELS: Record<SyncStatus, string> = {
  rejected: "Needs attention",
  offline: "Offline",
  delayed: "Waiting",
  sending: "Sending",
  synced: "Up to date",
};

export function SyncRow(): ReactNode {
  const { status } = useSyncSummary();
  return (
    <ListRow
      title="Sync"
      value={STATUS_LABELS[status]}
      leading={<SettingsTile icon="cloud-sync" color="teal" />}
      onPress={() => router.push("/sync")}
    />
  );
}
