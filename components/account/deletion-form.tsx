import type { ReactNode } from "react";
import { z } from "zod";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormFailureNotice, FormPasswordField } from "@/components/ui/form-fields";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useApiForm } from "@/hooks/use-api-form";
import { useApi, useAppRuntime } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { currentPasswordSchema } from "@/libs/forms/field-schemas";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";
import type { IconName } from "@/libs/theme";
import { useServices } from "@/platform/services";

const schema = z.object({ password: currentPasswordSchema });

interface DeletionFormProps {
  target: "account" | "organisation";
  effects: { icon: IconName; text: string }[];
  /** Warnings, shown above the password. */
  children?: ReactNode;
}

/** States the effects, asks for the password and a confirmation, deletes `target` and signs out. */
export function DeletionForm({ target, effects, children }: DeletionFormProps): ReactNode {
  const api = useApi();
  const runtime = useAppRuntime();
  const { requestConfirmation } = useServices();
  const form = useApiForm({
    schema,
    defaultValues: { password: "" },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit(body) {
      const isConfirmed = await requestConfirmation({
        title: `Delete your ${target}?`,
        message: "This cannot be undone.",
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.post(`/${target}/delete`, { body });
      await runtime.signOut();
      showSuccess(`Your ${target} has been deleted`);
    },
  });

  return (
    <ScreenScrollView>
      <Column gap={4}>
        <AppText role="heading" variant="heading">
          Delete your {target}
        </AppText>
        <AppText color="secondaryText">This cannot be undone.</AppText>
      </Column>
      <Card>
        {effects.map(({ icon, text }) => (
          <Row key={icon} gap={12}>
            <Icon name={icon} />
            <Column isFlexible>
              <AppText>{text}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      {children}
      <FormPasswordField
        control={form.control}
        name="password"
        label="Your password"
        autoComplete="current-password"
      />
      <FormFailureNotice failure={form.failure} />
      <Button
        label={`Delete my ${target}`}
        variant="destructive"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </ScreenScrollView>
  );
}
