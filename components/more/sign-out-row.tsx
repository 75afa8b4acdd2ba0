import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useUnsentPhotos } from "@/hooks/use-photo-runtime";
import { useAppRuntime } from "@/hooks/use-runtime";
import { usePendingActions } from "@/hooks/use-sync-status";
import { formatCount } from "@/libs/text";
import { useServices } from "@/platform/services";

function describeSignOut(actionCount: number, photoCount: number): string {
  const unsentCount = actionCount + photoCount;
  if (unsentCount === 0) return "You will need a connection to sign in again.";

  const subjects = [
    actionCount > 0 && formatCount(actionCount, "action"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ];
  return (
    `${subjects.filter(Boolean).join(" and ")} ${unsentCount === 1 ? "has" : "have"} not been sent. ` +
    "Your team will not see that until you sign in on this phone again."
  );
}

export function SignOutRow(): ReactNode {
  const runtime = useAppRuntime();
  const { requestConfirmation } = useServices();
  const actionCount = usePendingActions().length;
  const photoCount = useUnsentPhotos().length;

  async function confirmSignOut(): Promise<void> {
    const message = describeSignOut(actionCount, photoCount);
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
