import { useTransition, type ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { useSyncSummary, type SyncStatus } from "@/hooks/use-sync-summary";
import { showError } from "@/libs/feedback";
import { isOnlineAtom } from "@/libs/sync/atoms";
import { QueuedActionList } from "./queued-action-list";

const STATUS_MESSAGES: Record<SyncStatus, string> = {
  rejected: "Not everything went through. See why below.",
  offline: "Keep scanning. Everything is sent when you have a signal again.",
  delayed: "The server is busy or has a problem. Pegboard keeps trying.",
  sending: "Sending to your team now.",
  synced: "Everything you did has been sent. With no signal, your actions wait here.",
};

function SyncStatusCard(): ReactNode {
  const session = useSessionRuntime();
  const { status, icon, tone, label } = useSyncSummary();
  const [isSyncing, startTransition] = useTransition();

  async function syncSession(): Promise<void> {
    await session.syncSession();
    if (!session.store.get(isOnlineAtom))
      showError("Still no connection", "Pegboard keeps trying on its own.");
  }

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Column gap={2} isFlexible>
          <AppText aria-live="polite" variant="button">
            {label}
          </AppText>
          <AppText variant="callout" color="secondaryText">
            {STATUS_MESSAGES[status]}
          </AppText>
        </Column>
      </Row>
      <Button
        label="Sync now"
        variant="secondary"
        isLoading={isSyncing}
        onPress={() => startTransition(syncSession)}
      />
    </Card>
  );
}

export function SyncScreen(): ReactNode {
  const session = useSessionRuntime();
  return (
    <StackScreen title="Sync">
      <ScreenScrollView onRefresh={() => session.syncSession()}>
        <SyncStatusCard />
        <QueuedActionList />
      </ScreenScrollView>
    </StackScreen>
  );
}
