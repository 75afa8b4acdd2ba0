import { useState } from "react";
import { useFormState, useWatch, type FieldErrors } from "react-hook-form";
import { showSuccess } from "@/libs/feedback";
import {
  createReservationSchema,
  type ReservationFormValues,
} from "@/libs/reservations/form-schema";
import {
  createReservationErrorMessages,
  describeReservedAssets,
  formatTimeRange,
} from "@/libs/reservations/messages";
import { toTimeRange } from "@/libs/reservations/selection";
import { useApiForm, type FormSubmission } from "./use-api-form";
import { useAssetsById } from "./use-assets";
import { useDateFormatter } from "./use-clock";
import { useSessionRuntime } from "./use-runtime";

type FieldName = keyof ReservationFormValues;

export interface ReservationForm extends FormSubmission {
  values: ReservationFormValues;
  errors: FieldErrors<ReservationFormValues>;
  updateField: <Name extends FieldName>(name: Name, value: ReservationFormValues[Name]) => void;
}

export function useReservationForm(defaultValues: ReservationFormValues): ReservationForm {
  const { api, cache } = useSessionRuntime();
  const formatter = useDateFormatter();
  const assetsById = useAssetsById();
  const [isEditedSinceSubmit, setIsEditedSinceSubmit] = useState(false);

  const form = useApiForm({
    schema: createReservationSchema(formatter),
    defaultValues,
    errorMessages: createReservationErrorMessages(formatter),
    async onSubmit({ dates, times, ...fields }) {
      if (!dates) throw new Error("dates is null after validation");
      setIsEditedSinceSubmit(false);
      const range = toTimeRange(dates, times, formatter);
      const { items } = await api.post("/reservations", { body: { ...fields, ...range } });
      await cache.refreshTopics(["reservations"]);
      showSuccess(
        `${describeReservedAssets(items, assetsById)} reserved`,
        formatTimeRange(range, formatter),
      );
    },
  });
  const { control } = form;
  const [assetIds, memberId, dates, times] = useWatch({
    control,
    name: ["assetIds", "memberId", "dates", "times"],
  });
  const { errors } = useFormState({ control });

  function updateField(name: FieldName, value: ReservationFormValues[FieldName]): void {
    form.setValue(name, value, { shouldDirty: true });
    setIsEditedSinceSubmit(true);
    // Whether the times are valid also depends on the dates.
    void form.trigger([name, "times"]);
  }

  return {
    ...form,
    // An overlap message describes the values that were sent.
    failure: isEditedSinceSubmit ? null : form.failure,
    values: { assetIds, memberId, dates, times },
    errors,
    updateField,
  };
}
