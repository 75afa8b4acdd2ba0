import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, PIN_PATTERN } from "@domain/pins";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import type { FieldValues, Path, PathValue } from "react-hook-form";
import { z } from "zod";
import { FormTextField } from "@/components/ui/form-fields";
import { IconButton } from "@/components/ui/icon-button";
import type { ApiForm } from "@/hooks/use-api-form";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApi } from "@/hooks/use-runtime";

export const pinSchema = z
  .string()
  .regex(PIN_PATTERN, `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);

interface PinFieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: Path<Values>;
  label: string;
}

/** Starts with a random PIN that no member has. */
export function PinField<Values extends FieldValues>({
  form,
  name,
  label,
}: PinFieldProps<Values>): ReactNode {
  const api = useApi();
  const suggestion = useApiMutation({
    mutationFn: (_replacedPin: string) => api.get("/members/suggested-pin"),
    topics: [],
    onSuccess({ kioskPin }, replacedPin) {
      // A slow reply must not replace what was typed in the meantime.
      if (form.getValues(name) === replacedPin)
        form.setValue(name, kioskPin as PathValue<Values, Path<Values>>, { shouldValidate: true });
    },
  });
  const suggestPin = (): void => suggestion.mutate(form.getValues(name));

  const suggestInitialPin = useEffectEvent(suggestPin);
  useEffect(() => suggestInitialPin(), []);

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={label}
      hint={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits. Pass it on now: a saved PIN cannot be shown again.`}
      inputMode="numeric"
      autoComplete="off"
      maxLength={MAX_PIN_LENGTH}
      trailing={
        <IconButton
          variant="plain"
          icon="refresh"
          label="Suggest another PIN"
          isLoading={suggestion.isPending}
          onPress={suggestPin}
        />
      }
    />
  );
}
