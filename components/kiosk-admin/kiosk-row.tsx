import type { ReactNode } from "react";
import { TextButton } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useDateFormatter } from "@/hooks/use-clock";
import { useRevokeKiosk, type Kiosk } from "@/hooks/use-kiosks";
import { joinDetails } from "@/libs/text";
import { useServices } from "@/platform/services";

export function KioskRow({ kiosk }: { kiosk: Kiosk }): ReactNode {
  const { name, createdAt, lastUsedAt } = kiosk;
  const formatter = useDateFormatter();
  const { requestConfirmation } = useServices();
  const revocation = useRevokeKiosk(kiosk);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Revoke this kiosk?",
      message: `${name} will be signed out. Anything it has not sent stays on that device until kiosk mode starts there again.`,
      confirmLabel: "Revoke kiosk",
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <ListRow
      title={name}
      isStrong
      subtitle={joinDetails(
        `Started ${formatter.formatRelativeDate(formatter.getDate(createdAt))}`,
        lastUsedAt ? `Used ${formatter.formatAge(lastUsedAt)}` : "Not used yet",
      )}
      leading={<IconTile icon="tablet" tone="purple" />}
      trailing={
        <TextButton
          label="Revoke"
          color="red"
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
