import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { z } from "zod";
import { FormEmailField, FormTextField } from "@/components/ui/form-fields";
import { useApiForm } from "@/hooks/use-api-form";
import { useAppRuntime } from "@/hooks/use-runtime";
import { createNameSchema, emailSchema, newPasswordSchema } from "@/libs/forms/field-schemas";
import { AuthFormScreen } from "./auth-form-screen";
import { NewPasswordField } from "./new-password-field";

const schema = z.object({
  orgName: createNameSchema("Enter your organisation's name"),
  displayName: createNameSchema("Enter your name"),
  email: emailSchema,
  password: newPasswordSchema,
});

export function CreateOrganisationScreen(): ReactNode {
  const runtime = useAppRuntime();
  const form = useApiForm({
    schema,
    defaultValues: { orgName: "", displayName: "", email: "", password: "" },
    async onSubmit(values) {
      const timeZone = getCalendars()[0].timeZone ?? undefined;
      await runtime.signIn(
        await runtime.publicApi.post("/auth/signup", { body: { ...values, timeZone } }),
      );
    },
  });

  return (
    <AuthFormScreen
      title="New organisation"
      description="You will be its admin, and can invite your team next."
      submitLabel="Create organisation"
      form={form}
    >
      <FormTextField
        control={form.control}
        name="orgName"
        label="Organisation name"
        placeholder="Your crew, school or club"
        autoCapitalize="words"
        autoComplete="organization"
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
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormEmailField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField form={form} name="password" />
    </AuthFormScreen>
  );
}
