import { FIELD_LIMITS } from "@domain/limits";
import { CODE_FORMATS, type CodeFormat } from "@domain/tag-codes";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { AssetLoadingState } from "@/components/assets/asset-list-states";
import { FormTextField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { SheetScreen } from "@/components/ui/screen";
import { useApiForm } from "@/hooks/use-api-form";
import { useAsset } from "@/hooks/use-assets";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { ErrorMessages } from "@/libs/api/error-messages";
import type { Asset } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { createNameSchema, createTextSchema } from "@/libs/forms/field-schemas";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { CategoryField } from "./category-field";
import { TagField } from "./tag-field";

const schema = z.object({
  name: createNameSchema("Give the asset a name"),
  category: createTextSchema("Categories", FIELD_LIMITS.category),
  tagCode: createTextSchema("Tags", FIELD_LIMITS.tagCode),
  codeFormat: z.enum(CODE_FORMATS),
  serial: createTextSchema("Serial numbers", FIELD_LIMITS.serial),
  notes: createTextSchema("Notes", FIELD_LIMITS.notes),
});
export type AssetFormValues = z.output<typeof schema>;

const errorMessages: ErrorMessages = {
  duplicate_tag: ({ assetName }) => `This tag is already on ${assetName}.`,
};

function getDefaultValues(asset: Asset | undefined, scannedCode: ScannedCode): AssetFormValues {
  if (!asset) return { name: "", category: "", serial: "", notes: "", ...scannedCode };
  const { name, category, tagCode, codeFormat } = asset;
  return {
    name,
    category,
    tagCode,
    codeFormat,
    serial: asset.serial ?? "",
    notes: asset.notes ?? "",
  };
}

function AssetForm({
  asset,
  scannedCode,
}: {
  asset: Asset | undefined;
  scannedCode: ScannedCode;
}): ReactNode {
  const { api, cache } = useSessionRuntime();
  const form = useApiForm({
    schema,
    errorMessages,
    defaultValues: getDefaultValues(asset, scannedCode),
    async onSubmit(body) {
      const savedAsset = asset
        ? await api.patch("/assets/{id}", { path: { id: asset.id }, body })
        : await api.post("/assets", { body });
      cache.upsertAsset(savedAsset);
      showSuccess(`${savedAsset.name} ${asset ? "saved" : "added"}`);
    },
  });

  return (
    <FormSheet title={asset ? "Edit asset" : "New asset"} form={form}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What your team calls it"
        autoFocus={!asset}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("category")}
      />
      <CategoryField form={form} />
      <TagField form={form} />
      <FormTextField
        control={form.control}
        name="serial"
        label="Serial number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </FormSheet>
  );
}

/** Edits the asset `id`, or creates one, with the scanned `tagCode` if there is one. */
export function AssetFormSheet(): ReactNode {
  const {
    id,
    tagCode = "",
    codeFormat = "qr",
  } = useLocalSearchParams<{ id?: string; tagCode?: string; codeFormat?: CodeFormat }>();
  const asset = useAsset(id);

  if (id && !asset) {
    return (
      <SheetScreen title="Edit asset">
        <AssetLoadingState />
      </SheetScreen>
    );
  }
  return <AssetForm asset={asset} scannedCode={{ tagCode, codeFormat }} />;
}
