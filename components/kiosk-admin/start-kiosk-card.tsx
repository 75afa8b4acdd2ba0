import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { z } from "zod";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormFailureNotice, FormTextField } from "@/components/ui/form-fields";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { useApiForm } from "@/hooks/use-api-form";
import { useStartKiosk } from "@/hooks/use-kiosks";
import { useMembers } from "@/hooks/use-members";
import { createNameSchema } from "@/libs/forms/field-schemas";
import { formatCount } from "@/libs/text";

const schema = z.object({ name: createNameSchema("Enter a name for this kiosk") });

const LOCK_FEATURE_NAME = Platform.OS === "android" ? "screen pinning" : "Guided Access";

export function StartKioskCard(): ReactNode {
  const startKiosk = useStartKiosk();
  const missingPinCount = useMembers().filter(({ active, hasPin }) => active && !hasPin).length;
  const form = useApiForm({
    schema,
    defaultValues: { name: "" },
    onSubmit: ({ name }) => startKiosk(name),
  });

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="dialpad" tone="purple" size={52} />
        <Column isFlexible>
          <AppText role="heading" variant="section">
            Share this device
          </AppText>
          <AppText variant="callout" color="secondaryText">
            Members enter their PIN, then scan what they take or return. They need no phone.
          </AppText>
        </Column>
      </Row>
      {missingPinCount > 0 && (
        <Notice
          tone="orange"
          message={`${formatCount(missingPinCount, "member has", "members have")} no PIN yet.`}
          action={{ label: "Set PINs", onPress: () => router.push("/admin/members") }}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Kiosk name"
        placeholder="For example, Tool crib"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormFailureNotice failure={form.failure} />
      <Button label="Start kiosk mode" isLoading={form.isSubmitting} onPress={form.submit} />
      <AppText variant="caption" color="secondaryText" align="center">
        Then turn on {LOCK_FEATURE_NAME}, so that no one can switch to another app.
      </AppText>
    </Card>
  );
}
