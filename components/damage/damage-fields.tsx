import { MAX_DAMAGE_PHOTO_COUNT } from "@domain/limits";
import type { ReactNode } from "react";
import { NotesField } from "@/components/actions/notes-field";
import { PhotoField } from "@/components/photos/photo-field";
import type { DamageForm } from "@/hooks/use-damage-form";

export function DamageFields({ form }: { form: DamageForm }): ReactNode {
  const photoCount = form.photoUris.length;
  return (
    <>
      <NotesField
        label="What is wrong"
        isLabelHidden={false}
        placeholder="Cracked housing, frayed cord…"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={form.description}
        error={form.descriptionError}
        onChangeText={form.setDescription}
      />
      <PhotoField
        label={`Photos · ${photoCount} of ${MAX_DAMAGE_PHOTO_COUNT}`}
        photoUrls={form.photoUris}
        picker={form.picker}
        isFull={photoCount >= MAX_DAMAGE_PHOTO_COUNT}
        onRemove={form.removePhoto}
      />
    </>
  );
}
