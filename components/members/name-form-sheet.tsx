import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { FormTextField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { useApiForm } from "@/hooks/use-api-form";
import { useCurrentMember } from "@/hooks/use-identity";
import { useMember } from "@/hooks/use-members";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { createNameSchema } from "@/libs/forms/field-schemas";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";

const schema = z.object({ displayName: createNameSchema("Enter a name") });

/** Renames the member `memberId` or, without one, the signed-in member. */
export function NameFormSheet(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const otherMember = useMember(memberId);
  const currentMember = useCurrentMember();
  const { api, cache } = useSessionRuntime();
  const form = useApiForm({
    schema,
    defaultValues: { displayName: (memberId ? otherMember : currentMember)?.displayName ?? "" },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit(body) {
      if (memberId) await api.patch("/members/{id}", { path: { id: memberId }, body });
      else await api.patch("/account", { body });
      await cache.refreshTopics(["members", "organisation"]);
      showSuccess(`Name changed to ${body.displayName}`);
    },
  });

  return (
    <FormSheet title="Change name" form={form}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Everyone in the organisation sees this name."
        autoCapitalize="words"
        autoComplete={memberId ? "off" : "name"}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
