import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { FormTextField } from "@/components/ui/form-fields";
import { useApiForm } from "@/hooks/use-api-form";
import { useAppRuntime } from "@/hooks/use-runtime";
import { createNameSchema, newPasswordSchema } from "@/libs/forms/field-schemas";
import { AuthFormScreen } from "./auth-form-screen";
import { NewPasswordField } from "./new-password-field";

const schema = z.object({
  inviteCode: z.string().trim().min(1, "Enter the code from your invite"),
  displayName: createNameSchema("Enter your name"),
  password: newPasswordSchema,
});

const errorMessages = {
  invalid_invite: "This code is wrong, used or expired. Ask your admin for a new one.",
  member_limit_reached:
    "This organisation's plan is full. Ask your admin to upgrade, then use the same code.",
};

export function JoinScreen(): ReactNode {
  const runtime = useAppRuntime();
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  const form = useApiForm({
    schema,
    errorMessages,
    defaultValues: { inviteCode: code, displayName: "", password: "" },
    onSubmit: async (body) => runtime.signIn(await runtime.publicApi.post("/auth/join", { body })),
  });

  return (
    <AuthFormScreen
      title="Join your team"
      description="Your invite code is in the email from your admin."
      submitLabel="Join"
      form={form}
    >
      <FormTextField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("displayName")}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField form={form} name="password" />
    </AuthFormScreen>
  );
}
