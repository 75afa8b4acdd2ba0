import type { ReactNode } from "react";
import { z } from "zod";
import { MemberLimitNotice } from "@/components/plan/member-limit-notice";
import { FormTextField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { useApiForm } from "@/hooks/use-api-form";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { createNameSchema } from "@/libs/forms/field-schemas";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";
import { PinField, pinSchema } from "./pin-field";

const schema = z.object({
  displayName: createNameSchema("Enter their name"),
  kioskPin: pinSchema.or(z.literal("")),
});

export function MemberFormSheet(): ReactNode {
  const { api, cache } = useSessionRuntime();
  const form = useApiForm({
    schema,
    defaultValues: { displayName: "", kioskPin: "" },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit({ displayName, kioskPin }) {
      await api.post("/members", { body: { displayName, kioskPin: kioskPin || undefined } });
      await cache.refreshTopics(["members"]);
      showSuccess(`${displayName} added`, kioskPin ? `Their PIN is ${kioskPin}` : undefined);
    },
  });

  return (
    <FormSheet title="Add member" form={form}>
      {!form.failure && !form.isSubmitting && !form.isSaved && <MemberLimitNotice />}
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="They can hold assets and use a kiosk. You can invite them to the app later."
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
      <PinField form={form} name="kioskPin" label="Kiosk PIN (optional)" />
    </FormSheet>
  );
}
