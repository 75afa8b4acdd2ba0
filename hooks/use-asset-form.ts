import { FIELD_LIMITS } from "@domain/limits";
import { CODE_FORMATS } from "@domain/tag-codes";
import { useState } from "react";
import { v4 as generateUuid } from "uuid";
import { z } from "zod";
import type { ErrorMessages } from "@/libs/api/error-messages";
import type { Asset } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { createNameSchema, createTextSchema } from "@/libs/forms/field-schemas";
import { PHOTO_REQUEST_CONFIG } from "@/libs/photos/photo-urls";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { useServices } from "@/platform/services";
import { useApiForm, type ApiForm } from "./use-api-form";
import { useSessionRuntime } from "./use-runtime";

const schema = z.object({
  name: createNameSchema("Give the asset a name"),
  category: createTextSchema("Categories", FIELD_LIMITS.category),
  tagCode: createTextSchema("Tags", FIELD_LIMITS.tagCode),
  codeFormat: z.enum(CODE_FORMATS),
  serial: createTextSchema("Serial numbers", FIELD_LIMITS.serial),
  notes: createTextSchema("Notes", FIELD_LIMITS.notes),
  photoUrl: z.string().nullable(),
});
export type AssetFormValues = z.output<typeof schema>;

const errorMessages: ErrorMessages = {
  duplicate_tag: ({ assetName }) => `This tag is already on ${assetName}.`,
  invalid_photo: "That photo could not be read. Choose another.",
};

function getDefaultValues(asset: Asset | undefined, scannedCode: ScannedCode): AssetFormValues {
  if (!asset)
    return { name: "", category: "", serial: "", notes: "", photoUrl: null, ...scannedCode };
  const { name, category, tagCode, codeFormat, photoUrl } = asset;
  return {
    name,
    category,
    tagCode,
    codeFormat,
    photoUrl,
    serial: asset.serial ?? "",
    notes: asset.notes ?? "",
  };
}

/** Saves the fields, then the photo. Without `asset` it creates one, once, however often the photo fails. */
export function useAssetForm(
  asset: Asset | undefined,
  scannedCode: ScannedCode,
): ApiForm<AssetFormValues> {
  const { api, cache } = useSessionRuntime();
  const { photos } = useServices();
  const [defaultValues] = useState(getDefaultValues(asset, scannedCode));
  const [clientId] = useState(() => generateUuid());
  const [assetId, setAssetId] = useState(asset?.id);
  const [areFieldsSaved, setAreFieldsSaved] = useState(false);

  async function savePhoto(id: string, photoUri: string | null): Promise<Asset> {
    if (!photoUri) return api.delete("/assets/{id}/photo", { path: { id } });
    const body = await photos.createUploadBody(photoUri);
    return api.put("/assets/{id}/photo", { path: { id }, body, config: PHOTO_REQUEST_CONFIG });
  }

  const form: ApiForm<AssetFormValues> = useApiForm({
    schema,
    errorMessages,
    defaultValues,
    async onSubmit({ photoUrl, ...body }) {
      setAreFieldsSaved(false);
      const savedAsset = assetId
        ? await api.patch("/assets/{id}", { path: { id: assetId }, body })
        : await api.post("/assets", { body: { ...body, clientId } });
      cache.upsertAsset(savedAsset);
      setAssetId(savedAsset.id);
      setAreFieldsSaved(true);
      // A blank tagCode would generate another tag when the form is saved again.
      form.setValue("tagCode", savedAsset.tagCode);

      if (photoUrl !== defaultValues.photoUrl)
        cache.upsertAsset(await savePhoto(savedAsset.id, photoUrl));
      showSuccess(`${savedAsset.name} ${asset ? "saved" : "added"}`);
    },
  });

  if (!form.failure || !areFieldsSaved) return form;
  const message = `The asset is saved, but not its photo. ${form.failure.message}`;
  return { ...form, failure: { ...form.failure, message } };
}
