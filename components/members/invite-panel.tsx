import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Button } from "@/components/ui/button";
import { PanelHeader } from "@/components/ui/panel-header";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApi } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import type { Invite } from "@/libs/members/directory";
import { useServices } from "@/platform/services";
import { InviteCode } from "./invite-code";

export function InvitePanel({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const { requestConfirmation } = useServices();
  const path = { id: invite.id };

  const resend = useApiMutation({
    mutationFn: () => api.post("/invites/{id}/resend", { path }),
    topics: ["invites"],
    onSuccess: () => showSuccess(`Invite sent to ${invite.email}`),
  });
  const revocation = useApiMutation({
    mutationFn: () => api.delete("/invites/{id}", { path }),
    topics: ["invites"],
    onSuccess() {
      showSuccess(`Invite to ${invite.email} revoked`);
      onClose();
    },
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Revoke this invite?",
      message: `The code sent to ${invite.email} will stop working.`,
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <BottomPanel onClose={onClose}>
      <PanelHeader title="Invite" actionLabel="Done" onAction={onClose} />
      {resend.data ? (
        <InviteCode invite={resend.data} />
      ) : (
        <>
          <AppText variant="row">{invite.email}</AppText>
          <AppText color="secondaryText">
            Resend to email a new code, which you can also share from here. The old code stops
            working.
          </AppText>
          <Button
            label="Resend"
            icon="email-sync-outline"
            isLoading={resend.isPending}
            onPress={resend.mutate}
          />
          <Button
            label="Revoke"
            variant="destructive"
            isLoading={revocation.isPending}
            onPress={confirmRevocation}
          />
        </>
      )}
    </BottomPanel>
  );
}
