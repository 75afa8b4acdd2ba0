import { useEffect, useEffectEvent, type ReactNode } from "react";
import type { FormSubmission } from "@/hooks/use-api-form";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { navigateBack } from "@/libs/navigation";
import { TextButton } from "./button";
import { FormFailureNotice } from "./form-fields";
import { Column } from "./layout";
import { SheetScreen } from "./screen";
import { ScreenScrollView } from "./screen-content";

interface FormSheetProps {
  title: string;
  form: FormSubmission;
  submitLabel?: string;
  /** Runs once the form is saved and no longer guards against leaving. By default it closes the sheet. */
  onSaved?: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  form,
  submitLabel = "Save",
  onSaved = navigateBack,
  children,
}: FormSheetProps): ReactNode {
  useDiscardGuard(form.isDirty && !form.isSaved);

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (form.isSaved) handleSaved();
  }, [form.isSaved]);

  return (
    <SheetScreen
      title={title}
      action={
        <TextButton
          label={submitLabel}
          isStrong
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Column gap={8} isFlexible>
        <FormFailureNotice failure={form.failure} />
        <ScreenScrollView>{children}</ScreenScrollView>
      </Column>
    </SheetScreen>
  );
}
