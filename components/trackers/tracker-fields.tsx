import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { CodeCapture } from "@/components/scan/code-capture";
import { AppText } from "@/components/ui/app-text";
import { FormTextField } from "@/components/ui/form-fields";
import { IconButton } from "@/components/ui/icon-button";
import { OptionPicker, type Option } from "@/components/ui/option-picker";
import { LabelledGroup } from "@/components/ui/section";
import { SelectField } from "@/components/ui/select-field";
import type { ApiForm } from "@/hooks/use-api-form";
import { useAssetList } from "@/hooks/use-asset-list";
import { useAsset } from "@/hooks/use-assets";
import type { Asset } from "@/libs/api/types";
import type { TrackerFormValues } from "./tracker-form-sheet";

export function DeviceIdField({ form }: { form: ApiForm<TrackerFormValues> }): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <FormTextField
        control={form.control}
        name="deviceId"
        label="Device ID"
        placeholder="Type or scan it"
        hint="Printed on the tracker, often as its IMEI."
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="barcode-scan"
            label="Scan the device ID"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <CodeCapture
          onCapture={({ tagCode }) =>
            form.setValue("deviceId", tagCode, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

function toAssetOption(asset: Asset): Option<string> {
  return {
    value: asset.id,
    label: asset.name,
    detail: asset.tagCode,
    leading: <AssetThumbnail asset={asset} />,
  };
}

/** Offers the assets that have no tracker other than `trackerId`. */
export function LinkedAssetField({
  form,
  trackerId,
}: {
  form: ApiForm<TrackerFormValues>;
  trackerId?: string;
}): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "assetId" });
  const selectedAsset = useAsset(field.value);
  const assets = useAssetList({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <LabelledGroup label="Asset">
      <SelectField
        label="Asset"
        value={selectedAsset?.name ?? "Choose an asset"}
        isPlaceholder={!selectedAsset}
        leading={selectedAsset && <AssetThumbnail asset={selectedAsset} size={28} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="red">
          {fieldState.error.message}
        </AppText>
      )}
      {isPickerOpen && (
        <OptionPicker
          title="Asset"
          options={assets
            .filter((asset) => !asset.trackerId || asset.trackerId === trackerId)
            .map(toAssetOption)}
          selectedValue={field.value}
          emptyMessage="There is no asset without a tracker. Add one from the Assets tab."
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabelledGroup>
  );
}
