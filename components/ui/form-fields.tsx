import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import type { FormFailure } from "@/hooks/use-api-form";
import { useIsAdmin } from "@/hooks/use-identity";
import { IconButton } from "./icon-button";
import { Notice } from "./notice";
import { TextField, type TextFieldProps } from "./text-field";

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormEmailField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { autoComplete: "current-password" | "new-password" },
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const toggleButton = (
    <IconButton
      variant="plain"
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      label={isVisible ? "Hide characters" : "Show characters"}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggleButton}
      {...props}
    />
  );
}

/** A form's general failure. At a plan limit it is the upgrade prompt. */
export function FormFailureNotice({ failure }: { failure: FormFailure | null }): ReactNode {
  const isAdmin = useIsAdmin();
  if (!failure) return null;
  if (failure.isPlanLimit && isAdmin) {
    return (
      <Notice
        tone="blue"
        message={failure.message}
        action={{ label: "Upgrade", onPress: () => router.push("/admin/plan") }}
      />
    );
  }
  return <Notice tone="red" icon="alert-circle-outline" message={failure.message} />;
}
