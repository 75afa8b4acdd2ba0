import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useApiForm } from "@/hooks/use-api-form";
import { useMemberUpdate } from "@/hooks/use-member-admin";
import { useMember } from "@/hooks/use-members";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";
import { useServices } from "@/platform/services";
import { PinField, pinSchema } from "./pin-field";

const schema = z.object({ kioskPin: pinSchema });

export function PinFormSheet(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const member = useMember(memberId);
  const { api, cache } = useSessionRuntime();
  const { requestConfirmation } = useServices();
  const removal = useMemberUpdate(memberId, ({ displayName }) => `PIN removed for ${displayName}`);
  const form = useApiForm({
    schema,
    defaultValues: { kioskPin: "" },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit(body) {
      const { displayName } = await api.patch("/members/{id}", { path: { id: memberId }, body });
      await cache.refreshTopics(["members", "organisation"]);
      showSuccess(`PIN set for ${displayName}`, `Their PIN is ${body.kioskPin}`);
    },
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove their PIN?",
      message: "They cannot use a kiosk until they have a new one.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ kioskPin: null });
  }

  return (
    <FormSheet title="Kiosk PIN" form={{ ...form, isSaved: form.isSaved || removal.isSuccess }}>
      {member && (
        <ListGroup>
          <ListRow
            title={member.displayName}
            isStrong
            subtitle={member.hasPin ? "Saving replaces their current PIN" : "No PIN yet"}
            leading={<Avatar member={member} />}
          />
        </ListGroup>
      )}
      <PinField form={form} name="kioskPin" label="New PIN" />
      {member?.hasPin && (
        <Button
          label="Remove PIN"
          variant="destructive"
          isLoading={removal.isPending}
          onPress={confirmRemoval}
        />
      )}
    </FormSheet>
  );
}
