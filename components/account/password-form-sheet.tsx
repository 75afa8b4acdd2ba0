import type { ReactNode } from "react";
import { z } from "zod";
import { NewPasswordField } from "@/components/auth/new-password-field";
import { FormPasswordField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Notice } from "@/components/ui/notice";
import { useApiForm } from "@/hooks/use-api-form";
import { useApi } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { currentPasswordSchema, newPasswordSchema } from "@/libs/forms/field-schemas";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";

const schema = z.object({ password: currentPasswordSchema, newPassword: newPasswordSchema });

export function PasswordFormSheet(): ReactNode {
  const api = useApi();
  const form = useApiForm({
    schema,
    defaultValues: { password: "", newPassword: "" },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit(body) {
      await api.post("/account/password", { body });
      showSuccess("Password changed");
    },
  });

  return (
    <FormSheet title="Password" form={form}>
      <FormPasswordField
        control={form.control}
        name="password"
        label="Current password"
        autoComplete="current-password"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <NewPasswordField form={form} name="newPassword" label="New password" />
      <Notice
        tone="blue"
        icon="information-outline"
        message="Your other devices will be signed out."
      />
    </FormSheet>
  );
}
