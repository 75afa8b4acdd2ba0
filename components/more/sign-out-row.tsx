import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useAppRuntime } from "@/hooks/use-runtime";
import { usePendingActions } from "@/hooks/use-sync-status";
import { formatCount } from "@/libs/text";
import { useServices } from "@/platform/services";

export function SignOutRow(): ReactNode {
  const runtime = useAppRuntime();
  const { requestConfirmation } = useServices();
  const pendingCount = usePendingActions().length;

  async function confirmSignOut(): Promise<void> {
    const message =
      pendingCount > 0
        ? `${formatCount(pendingCount, "action has", "actions have")} not been sent. Your team will not see that until you sign in on this phone again.`
        : "You will need a connection to sign in again.";
    if (
      await requestConfirmation({
        title: "Sign out?",
        message,
        confirmLabel: "Sign out",
        isDestructive: true,
      })
    )
      await runtime.signOut();
  }

  return (
    <ListRow
      title="Sign out"
      titleColor="red"
      leading={<SettingsTile icon="logout" color="red" />}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
