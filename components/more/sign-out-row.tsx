import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useAppRuntime } from "@/hooks/use-runtime";
import { useUnsentSummary } from "@/hooks/use-unsent-summary";
import { useServices } from "@/platform/services";

function describeSignOut(unsentCount: number, unsentText: string): string {
  if (unsentCount === 0) return "You will need a connection to sign in again.";

  return (
    `${unsentText} ${unsentCount === 1 ? "has" : "have"} not been sent. ` +
    "Your team will not see that until you sign in on this phone again."
  );
}

export function SignOutRow(): ReactNode {
  const runtime = useAppRuntime();
  const { requestConfirmation } = useServices();
  const { unsentCount, unsentText } = useUnsentSummary();

  async function confirmSignOut(): Promise<void> {
    const message = describeSignOut(unsentCount, unsentText);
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
