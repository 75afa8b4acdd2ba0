import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { CodeCapture } from "@/components/scan/code-capture";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import type { ApiForm } from "@/hooks/use-api-form";
import type { AssetFormValues } from "@/hooks/use-asset-form";
import type { ScannedCode } from "@/libs/scan/scanned-code";

export function TagField({ form }: { form: ApiForm<AssetFormValues> }): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  const isDuplicate =
    useFormState({ control: form.control }).errors.tagCode?.type === "duplicate_tag";

  function setCode({ tagCode, codeFormat }: ScannedCode): void {
    form.setValue("tagCode", tagCode, { shouldDirty: true, shouldValidate: true });
    form.setValue("codeFormat", codeFormat);
  }

  function saveWithGeneratedTag(): void {
    setCode({ tagCode: "", codeFormat: "qr" });
    form.submit();
  }

  return (
    <Column gap={8}>
      <FormTextField
        control={form.control}
        name="tagCode"
        label="Tag"
        placeholder="Leave empty for a new tag"
        hint="Already has a barcode? Scan it and skip the label."
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="barcode-scan"
            label="Scan a barcode"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isDuplicate && (
        <Button label="Save with a new tag" variant="secondary" onPress={saveWithGeneratedTag} />
      )}
      {isScanning && <CodeCapture onCapture={setCode} onClose={() => setIsScanning(false)} />}
    </Column>
  );
}
