import { FIELD_LIMITS } from "@domain/limits";
import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { formatNumber } from "@/libs/text";

export function NotesField(props: Partial<TextFieldProps> & { value: string }): ReactNode {
  const hint =
    props.value.length >= FIELD_LIMITS.notes
      ? `Notes can be up to ${formatNumber(FIELD_LIMITS.notes)} characters`
      : undefined;
  return (
    <TextField
      label="Add a note"
      isLabelHidden
      maxLength={FIELD_LIMITS.notes}
      hint={hint}
      {...props}
    />
  );
}
