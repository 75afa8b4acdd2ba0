import { IMPORT_ENCODINGS } from "@domain/imports";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { OptionPicker, type Option } from "@/components/ui/option-picker";
import { useImportRequests, type ImportDraft } from "@/hooks/use-asset-import";
import { describeError } from "@/libs/api/error-messages";
import { showError } from "@/libs/feedback";
import { ENCODING_LABELS, IMPORT_ERROR_MESSAGES } from "@/libs/imports/import-messages";
import type { ReadOptions } from "@/libs/imports/types";

export interface DraftProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

interface SettingRowProps<Value> extends DraftProps {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  toReadOptions: (value: Value) => ReadOptions;
}

/** A choice of how to read the file. Choosing reads it again. */
function SettingRow<Value>({
  draft,
  onChange,
  toReadOptions,
  ...pickerProps
}: SettingRowProps<Value>): ReactNode {
  const { title, options, selectedValue } = pickerProps;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fetchLayout } = useImportRequests();
  const { mutate, isPending } = useMutation({
    mutationFn: (value: Value) => fetchLayout(draft.document, toReadOptions(value)),
    onError: (error) =>
      showError("Could not read it that way", describeError(error, IMPORT_ERROR_MESSAGES)),
  });

  return (
    <>
      <ListRow
        title={title}
        value={options.find(({ value }) => value === selectedValue)?.label}
        isLoading={isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          {...pickerProps}
          onSelect={(value) =>
            mutate(value, { onSuccess: (layout) => onChange({ ...draft, layout }) })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function EncodingSetting(props: DraftProps): ReactNode {
  const { layout } = props.draft;
  return (
    <SettingRow
      {...props}
      title="Text encoding"
      options={IMPORT_ENCODINGS.map((value) => ({ value, ...ENCODING_LABELS[value] }))}
      selectedValue={layout.encoding}
      toReadOptions={(encoding) => ({ ...layout, encoding })}
    />
  );
}

export function SheetSetting(props: DraftProps): ReactNode {
  const { layout } = props.draft;
  return (
    <SettingRow
      {...props}
      title="Sheet"
      options={layout.sheetNames.map((value) => ({ value, label: value }))}
      selectedValue={layout.sheetName}
      toReadOptions={(sheetName) => ({ sheetName })}
    />
  );
}

export function HeaderRowSetting(props: DraftProps): ReactNode {
  const { encoding, sheetName, leadingRows, headerRowNumber } = props.draft.layout;
  const rowOptions = leadingRows.map(({ rowNumber, text }) => ({
    value: rowNumber,
    label: `Row ${rowNumber}`,
    detail: text,
  }));
  return (
    <SettingRow
      {...props}
      title="Headings"
      options={[{ value: 0, label: "None", detail: "Every row is an asset" }, ...rowOptions]}
      selectedValue={headerRowNumber}
      toReadOptions={(rowNumber) => ({ encoding, sheetName, headerRowNumber: rowNumber })}
    />
  );
}
