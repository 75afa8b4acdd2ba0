import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { SyncBanner } from "@/components/sync/sync-banner";
import { TextButton } from "@/components/ui/button";
import { FormFailureNotice, FormTextField } from "@/components/ui/form-fields";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useApiForm } from "@/hooks/use-api-form";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useOrganisation } from "@/hooks/use-identity";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { createNameSchema } from "@/libs/forms/field-schemas";
import { TimeZoneField } from "./time-zone-field";

const schema = z.object({
  name: createNameSchema("Enter your organisation's name"),
  timeZone: z.string(),
});

export function OrganisationScreen(): ReactNode {
  const { api, cache } = useSessionRuntime();
  const { name, timeZone } = useOrganisation();
  const form = useApiForm({
    schema,
    defaultValues: { name, timeZone },
    async onSubmit(body) {
      await api.patch("/organisation", { body });
      await cache.refreshTopics(["organisation", "history"]);
      form.reset(body);
      showSuccess(`${body.name} saved`);
    },
  });
  const { value, onChange } = useController({ control: form.control, name: "timeZone" }).field;
  useDiscardGuard(form.isDirty);

  return (
    <StackScreen
      title="Organisation"
      action={
        <TextButton
          label="Save"
          isStrong
          isDisabled={!form.isDirty}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <SyncBanner />
      <ScreenScrollView>
        <FormFailureNotice failure={form.failure} />
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <TimeZoneField value={value} onChange={onChange} />
        <ListGroup>
          <ListRow
            title="Delete organisation"
            titleColor="red"
            leading={<SettingsTile icon="delete" color="red" />}
            onPress={() => router.push("/admin/delete-organisation")}
          />
        </ListGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}
