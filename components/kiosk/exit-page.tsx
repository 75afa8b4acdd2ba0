import { useEffect, type ReactNode } from "react";
import { z } from "zod";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FormEmailField, FormFailureNotice, FormTextField } from "@/components/ui/form-fields";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useApiForm } from "@/hooks/use-api-form";
import { useOrganisation } from "@/hooks/use-identity";
import { useAppRuntime, useSessionRuntime } from "@/hooks/use-runtime";
import { usePendingActions } from "@/hooks/use-sync-status";
import { currentPasswordSchema, emailSchema } from "@/libs/forms/field-schemas";
import { formatCount } from "@/libs/text";
import type { KioskPageProps } from "./kiosk-page-props";

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

// A shared device must not offer the credentials that an admin saved while setting it up.
const NO_AUTOFILL = { autoComplete: "off", textContentType: "none" } as const;

export function ExitPage({ onActivity, onClose }: KioskPageProps): ReactNode {
  const runtime = useAppRuntime();
  const { api, sender } = useSessionRuntime();
  const organisation = useOrganisation();
  const pendingCount = usePendingActions().length;
  const form = useApiForm({
    schema,
    defaultValues: { email: "", password: "" },
    errorMessages: { admin_required: "That account is not an admin of this organisation." },
    onSubmit: async (body) => runtime.signIn(await api.post("/kiosk/exit", { body })),
  });

  // Only a kiosk session can send the kiosk's queue, so it must be empty first.
  const canLeave = pendingCount === 0;
  useEffect(() => void sender.flush(), [sender]);

  return (
    <StackScreen title="Leave kiosk" onBack={onClose}>
      <ScreenScrollView>
        <AppText color="secondaryText">
          An admin of {organisation.name} can sign in to use this device normally again.
        </AppText>
        {!canLeave && (
          <Notice
            tone="orange"
            icon="cloud-upload-outline"
            message={`${formatCount(pendingCount, "action")} must be sent first. Check the connection.`}
            action={{ label: "Send now", onPress: () => sender.flush() }}
          />
        )}
        <FormEmailField
          {...NO_AUTOFILL}
          control={form.control}
          name="email"
          label="Admin email"
          returnKeyType="next"
          onChange={onActivity}
          onSubmitEditing={() => form.setFocus("password")}
        />
        <FormTextField
          {...NO_AUTOFILL}
          control={form.control}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onChange={onActivity}
          onSubmitEditing={canLeave ? form.submit : undefined}
        />
        <FormFailureNotice failure={form.failure} />
        <Button
          label="Sign in and leave"
          isDisabled={!canLeave}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
