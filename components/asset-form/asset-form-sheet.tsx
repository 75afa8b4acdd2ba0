import type { CodeFormat } from "@domain/tag-codes";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { AssetLoadingState } from "@/components/assets/asset-list-states";
import { PhotoField } from "@/components/photos/photo-field";
import { FormTextField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { SheetScreen } from "@/components/ui/screen";
import { useAssetForm } from "@/hooks/use-asset-form";
import { useAsset } from "@/hooks/use-assets";
import { usePhotoPicker } from "@/hooks/use-photo-picker";
import type { Asset } from "@/libs/api/types";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { CategoryField } from "./category-field";
import { TagField } from "./tag-field";

function AssetForm({
  asset,
  scannedCode,
}: {
  asset: Asset | undefined;
  scannedCode: ScannedCode;
}): ReactNode {
  const form = useAssetForm(asset, scannedCode);
  const photoUrl = useWatch({ control: form.control, name: "photoUrl" });
  const setPhotoUrl = (url: string | null): void =>
    form.setValue("photoUrl", url, { shouldDirty: true });
  const picker = usePhotoPicker(1, ([uri = null]) => setPhotoUrl(uri));
  // Saving while a photo is being resized would leave that photo out.
  const isSubmitting = form.isSubmitting || picker.activeSource !== null;

  return (
    <FormSheet title={asset ? "Edit asset" : "New asset"} form={{ ...form, isSubmitting }}>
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
      <PhotoField
        label="Photo"
        photoUrls={photoUrl ? [photoUrl] : []}
        picker={picker}
        onRemove={() => setPhotoUrl(null)}
      />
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
