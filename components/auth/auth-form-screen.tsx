import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FormFailureNotice } from "@/components/ui/form-fields";
import { Column } from "@/components/ui/layout";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import type { FormSubmission } from "@/hooks/use-api-form";

interface AuthFormScreenProps {
  title: string;
  description: string;
  submitLabel: string;
  form: FormSubmission;
  /** Shown below the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthFormScreen({
  title,
  description,
  submitLabel,
  form,
  footer,
  children,
}: AuthFormScreenProps): ReactNode {
  return (
    <StackScreen backLabel="Sign in" onBack={() => router.dismissTo("/sign-in")}>
      <ScreenScrollView>
        <Column gap={4}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{description}</AppText>
        </Column>
        {children}
        <FormFailureNotice failure={form.failure} />
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        {footer}
      </ScreenScrollView>
    </StackScreen>
  );
}
