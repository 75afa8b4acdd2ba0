import { MAX_DEVICE_ID_LENGTH } from "@domain/trackers";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { EmptyState } from "@/components/ui/empty-state";
import { FormSheet } from "@/components/ui/form-sheet";
import { Notice } from "@/components/ui/notice";
import { QueryContent } from "@/components/ui/query-content";
import { SheetScreen } from "@/components/ui/screen";
import { useApiForm } from "@/hooks/use-api-form";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { useTrackers, type Tracker } from "@/hooks/use-trackers";
import type { ErrorMessages } from "@/libs/api/error-messages";
import { showSuccess } from "@/libs/feedback";
import { createTextSchema } from "@/libs/forms/field-schemas";
import { RemoveTrackerButton, TrackerDetails } from "./tracker-details";
import { DeviceIdField, LinkedAssetField } from "./tracker-fields";

const schema = z.object({
  deviceId: createTextSchema("Device IDs", MAX_DEVICE_ID_LENGTH).min(1, "Enter the tracker's ID"),
  assetId: z.string().min(1, "Choose the asset that carries this tracker"),
});
export type TrackerFormValues = z.output<typeof schema>;

const errorMessages: ErrorMessages = {
  asset_has_tracker: "This asset already has a tracker.",
  asset_retired: "This asset has been retired. Choose another.",
  duplicate_device: ({ assetName }) =>
    `This tracker is already on ${assetName}. To move it, open it in the list.`,
};

function TrackerForm({ tracker }: { tracker?: Tracker }): ReactNode {
  const { api, cache } = useSessionRuntime();
  const form = useApiForm({
    schema,
    errorMessages,
    defaultValues: { deviceId: tracker?.deviceId ?? "", assetId: tracker?.assetId ?? "" },
    async onSubmit({ deviceId, assetId }) {
      if (tracker)
        await api.patch("/trackers/{id}", { path: { id: tracker.id }, body: { assetId } });
      else await api.post("/trackers", { body: { deviceId, assetId } });
      await cache.refreshTopics(["assets", "trackers"]);
      showSuccess(`${deviceId} linked`);
    },
  });

  return (
    <FormSheet title={tracker ? "Tracker" : "Link tracker"} form={form}>
      {tracker ? <TrackerDetails tracker={tracker} /> : <DeviceIdField form={form} />}
      <LinkedAssetField form={form} trackerId={tracker?.id} />
      {tracker && form.isDirty && (
        <Notice tone="blue" message="This asset's pin follows the tracker from its next report." />
      )}
      {tracker && !form.isDirty && <RemoveTrackerButton tracker={tracker} />}
    </FormSheet>
  );
}

function ExistingTrackerSheet({ trackerId }: { trackerId: string }): ReactNode {
  const query = useTrackers();
  const tracker = query.data?.find(({ id }) => id === trackerId);
  if (tracker) return <TrackerForm tracker={tracker} />;

  return (
    <SheetScreen title="Tracker" cancelLabel="Close">
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="link-variant-off"
            title="Tracker not found"
            message="It has been removed."
          />
        )}
      </QueryContent>
    </SheetScreen>
  );
}

/** Relinks or removes the tracker `id`, or links a new one. */
export function TrackerFormSheet(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <ExistingTrackerSheet trackerId={id} /> : <TrackerForm />;
}
