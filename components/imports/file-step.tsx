import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen-content";
import { useImportRequests, type ImportDraft } from "@/hooks/use-asset-import";
import { describeError } from "@/libs/api/error-messages";
import {
  IMPORT_ERROR_MESSAGES,
  MAX_ROWS_LABEL,
  MAX_SIZE_LABEL,
} from "@/libs/imports/import-messages";
import { StepScreen } from "./step-screen";

export function FileStep({ onPicked }: { onPicked: (draft: ImportDraft) => void }): ReactNode {
  const { pickDraft, uploadFraction } = useImportRequests();
  const { mutate, isPending, error } = useMutation({
    mutationFn: pickDraft,
    onSuccess: (draft) => draft && onPicked(draft),
  });

  return (
    <StepScreen stepNumber={1} title="Import CSV">
      <ScreenScrollView>
        <EmptyState
          icon="file-table-outline"
          tone="green"
          title="Bring in your spreadsheet"
          message="Choose a CSV or Excel file with one asset in each row."
        />
        <ListGroup footer={`Up to ${MAX_ROWS_LABEL} and ${MAX_SIZE_LABEL}.`}>
          <ListRow
            isStrong
            title="Only a name is needed"
            subtitle="Tag, category, serial number and notes are optional."
            leading={<IconTile icon="format-list-text" tone="blue" />}
          />
          <ListRow
            isStrong
            title="Keep the barcodes you have"
            subtitle="Assets without a tag get a new one."
            leading={<IconTile icon="barcode-scan" tone="purple" />}
          />
          <ListRow
            isStrong
            title="Check it first"
            subtitle="Nothing is added until you confirm."
            leading={<IconTile icon="eye-outline" tone="teal" />}
          />
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        {error && (
          <Notice
            tone="red"
            icon="alert-circle-outline"
            message={describeError(error, IMPORT_ERROR_MESSAGES)}
          />
        )}
        {isPending && <ProgressBar label="Sending the file" fraction={uploadFraction} />}
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          isLoading={isPending}
          onPress={mutate}
        />
      </ScreenFooter>
    </StepScreen>
  );
}
