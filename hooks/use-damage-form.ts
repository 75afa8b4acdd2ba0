import { MAX_DAMAGE_PHOTO_COUNT } from "@domain/limits";
import { atom, useAtom } from "jotai";
import { useRef, useState } from "react";
import type { ActionFields } from "@/libs/actions/action-drafts";
import type { Asset } from "@/libs/api/types";
import { playHaptic, showError } from "@/libs/feedback";
import type { AssetActions } from "./use-asset-actions";
import { usePhotoPicker, type PhotoPicker } from "./use-photo-picker";
import { usePhotoRuntime } from "./use-photo-runtime";

interface DamageValues {
  description: string;
  photoUris: string[];
}

export interface DamageForm extends DamageValues {
  descriptionError: string | undefined;
  picker: PhotoPicker;
  /** True while photos are being resized or stored. */
  isBusy: boolean;
  setDescription: (description: string) => void;
  removePhoto: (uri: string) => void;
  /** Queues the report, then `followingActions`. */
  submit: (successMessage: string, followingActions?: ActionFields[]) => Promise<void>;
}

const EMPTY_VALUES: DamageValues = { description: "", photoUris: [] };

// Outlives the form, so that swiping the panel away loses neither the text nor the photos.
const valuesByAssetIdAtom = atom<Record<string, DamageValues>>({});

export function useDamageForm(asset: Asset, actions: AssetActions): DamageForm {
  const { uploader } = usePhotoRuntime();
  const [valuesByAssetId, setValuesByAssetId] = useAtom(valuesByAssetIdAtom);
  const { description, photoUris } = valuesByAssetId[asset.id] ?? EMPTY_VALUES;
  const [descriptionError, setDescriptionError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  // State would update too late to stop the second tap of a double tap.
  const isSavingRef = useRef(false);

  function updateValues(getChanges: (values: DamageValues) => Partial<DamageValues>): void {
    setValuesByAssetId((current) => {
      const values = current[asset.id] ?? EMPTY_VALUES;
      return { ...current, [asset.id]: { ...values, ...getChanges(values) } };
    });
  }

  const picker = usePhotoPicker(MAX_DAMAGE_PHOTO_COUNT - photoUris.length, (uris) =>
    updateValues((values) => ({ photoUris: [...values.photoUris, ...uris] })),
  );

  async function saveReport(message: string, followingActions: ActionFields[]): Promise<void> {
    const report = actions.createDraft(asset, { type: "damage", notes: description });
    const drafts = [
      report,
      ...followingActions.map((fields) => actions.createDraft(asset, fields)),
    ];
    const isSaved = await uploader.submitPhotos(report.request.clientId, photoUris, () =>
      actions.submitDrafts(drafts, message),
    );
    if (isSaved) updateValues(() => EMPTY_VALUES);
  }

  return {
    description,
    photoUris,
    descriptionError,
    picker,
    isBusy: isSaving || picker.activeSource !== null,
    setDescription(text) {
      setDescriptionError(undefined);
      updateValues(() => ({ description: text }));
    },
    removePhoto: (uri) =>
      updateValues((values) => ({ photoUris: values.photoUris.filter((other) => other !== uri) })),
    async submit(successMessage, followingActions = []) {
      if (isSavingRef.current) return;
      if (!description.trim()) {
        playHaptic("Error");
        return setDescriptionError("Say what is wrong, so that it can be fixed");
      }
      isSavingRef.current = true;
      setIsSaving(true);
      await saveReport(successMessage, followingActions).catch(() =>
        showError(
          "That was not saved",
          "This phone could not store the photos. Remove them, or free some space, and try again.",
        ),
      );
      isSavingRef.current = false;
      setIsSaving(false);
    },
  };
}
