import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { describeError, type ErrorMessages } from "@/libs/api/error-messages";
import { ApiError, isPlanLimitError } from "@/libs/api/errors";
import { playHaptic } from "@/libs/feedback";
import { useIdentity } from "./use-identity";

interface ApiFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<Values>;
  onSubmit: (values: Values) => Promise<void>;
  errorMessages?: ErrorMessages;
}

/** A failure that belongs to no single field. */
export interface FormFailure {
  message: string;
  isPlanLimit: boolean;
}

export interface FormSubmission {
  submit: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  isSaved: boolean;
  failure: FormFailure | null;
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> & FormSubmission;

/** A validated form that sends a request. An API error shows beside the field that it names. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorMessages,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isDirty, isSubmitting } = form.formState;
  const [failure, setFailure] = useState<FormFailure | null>(null);
  const plan = useIdentity()?.organisation.plan;
  const [submittedPlan, setSubmittedPlan] = useState(plan);
  const [isSaved, setIsSaved] = useState(false);

  function showFailure(error: unknown): void {
    playHaptic("Error");
    const message = describeError(error, errorMessages);
    if (error instanceof ApiError && String(error.details.field) in defaultValues) {
      form.setError(
        error.details.field as Path<Values>,
        { type: error.code, message },
        { shouldFocus: true },
      );
    } else {
      setFailure({ message, isPlanLimit: isPlanLimitError(error) });
    }
  }

  async function sendValues(values: Values): Promise<void> {
    setFailure(null);
    setSubmittedPlan(plan);
    try {
      await onSubmit(values);
      setIsSaved(true);
    } catch (error) {
      showFailure(error);
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  // The form stays open while the admin upgrades, and must not still say that the plan is full.
  return {
    ...form,
    submit,
    isDirty,
    isSubmitting,
    isSaved,
    failure: plan === submittedPlan ? failure : null,
  };
}
