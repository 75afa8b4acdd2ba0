import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { UnsentActionsNotice } from "@/components/sync/unsent-actions-notice";
import { AppText } from "@/components/ui/app-text";
import { BrandMark } from "@/components/ui/brand-mark";
import { Button, TextButton } from "@/components/ui/button";
import { FormEmailField, FormFailureNotice, FormPasswordField } from "@/components/ui/form-fields";
import { Column } from "@/components/ui/layout";
import { ScreenFrame } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useApiForm } from "@/hooks/use-api-form";
import { useAppRuntime } from "@/hooks/use-runtime";
import { currentPasswordSchema, emailSchema } from "@/libs/forms/field-schemas";

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen(): ReactNode {
  const runtime = useAppRuntime();
  const form = useApiForm({
    schema,
    defaultValues: { email: "", password: "" },
    onSubmit: async (body) => runtime.signIn(await runtime.publicApi.post("/auth/login", { body })),
  });

  function openPasswordReset(): void {
    router.push({ pathname: "/reset-password", params: { email: form.getValues("email") } });
  }

  return (
    <ScreenFrame>
      <ScreenScrollView>
        <Column gap={14} style={styles.content}>
          <Column gap={8} style={styles.header}>
            <BrandMark />
            <AppText role="heading" variant="title">
              Pegboard
            </AppText>
            <AppText color="secondaryText" align="center">
              Know who has every tool, and when it is due.
            </AppText>
          </Column>
          <UnsentActionsNotice />
          <FormEmailField
            control={form.control}
            name="email"
            label="Email"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <FormPasswordField
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          <FormFailureNotice failure={form.failure} />
          <Column gap={4}>
            <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
            <TextButton label="Forgot your password?" onPress={openPasswordReset} />
          </Column>
          <Column gap={4} style={styles.alternatives}>
            <Button
              label="Join with an invite code"
              variant="secondary"
              onPress={() => router.push("/join")}
            />
            <TextButton
              label="Create an organisation"
              onPress={() => router.push("/create-organisation")}
            />
          </Column>
        </Column>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
  },
  header: { alignItems: "center", paddingBottom: 14 },
  alternatives: { paddingTop: 14 },
});
