import { RESET_CODE_LIFETIME_MINUTES } from "@domain/accounts";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { TextButton } from "@/components/ui/button";
import { FormEmailField, FormTextField } from "@/components/ui/form-fields";
import { useApiForm } from "@/hooks/use-api-form";
import { useAppRuntime } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { emailSchema, newPasswordSchema } from "@/libs/forms/field-schemas";
import { AuthFormScreen } from "./auth-form-screen";
import { NewPasswordField } from "./new-password-field";

const requestSchema = z.object({ email: emailSchema });
const resetSchema = z.object({
  resetCode: z.string().trim().min(1, "Enter the code from the email"),
  password: newPasswordSchema,
});

function CodeRequestForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactNode {
  const { publicApi } = useAppRuntime();
  const form = useApiForm({
    schema: requestSchema,
    defaultValues: { email },
    async onSubmit(body) {
      await publicApi.post("/auth/reset-code", { body });
      onSent(body.email);
    },
  });

  return (
    <AuthFormScreen
      title="Reset password"
      description="We will email you a code for choosing a new one."
      submitLabel="Send code"
      form={form}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthFormScreen>
  );
}

function NewPasswordForm({
  email,
  onRestart,
}: {
  email: string;
  onRestart: () => void;
}): ReactNode {
  const runtime = useAppRuntime();
  const form = useApiForm({
    schema: resetSchema,
    defaultValues: { resetCode: "", password: "" },
    errorMessages: {
      invalid_reset_code: "This code is wrong or has expired. Use the one in the latest email.",
    },
    async onSubmit(values) {
      await runtime.signIn(
        await runtime.publicApi.post("/auth/reset-password", { body: { ...values, email } }),
      );
      showSuccess("Password changed");
    },
  });

  return (
    <AuthFormScreen
      title="Check your email"
      description={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel="Save and sign in"
      form={form}
      footer={<TextButton label="Send another code" onPress={onRestart} />}
    >
      <FormTextField
        control={form.control}
        name="resetCode"
        label="Code"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField form={form} name="password" label="New password" />
    </AuthFormScreen>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setStep] = useState({
    email: params.email ?? "",
    isCodeSent: false,
  });

  return isCodeSent ? (
    <NewPasswordForm email={email} onRestart={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <CodeRequestForm
      email={email}
      onSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
