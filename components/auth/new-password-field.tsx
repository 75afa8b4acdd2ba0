import { MIN_PASSWORD_LENGTH } from "@domain/limits";
import type { ReactNode } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { FormPasswordField } from "@/components/ui/form-fields";
import type { ApiForm } from "@/hooks/use-api-form";

interface NewPasswordFieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: Path<Values>;
  label?: string;
}

/** The last field of its form: the return key submits. */
export function NewPasswordField<Values extends FieldValues>({
  form,
  name,
  label = "Password",
}: NewPasswordFieldProps<Values>): ReactNode {
  return (
    <FormPasswordField
      control={form.control}
      name={name}
      label={label}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={form.submit}
    />
  );
}
