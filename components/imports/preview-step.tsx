import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ProgressBar } from "@/components/ui/progress-bar";
import { QueryContent } from "@/components/ui/query-content";
import { ScreenFooter } from "@/components/ui/screen-content";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useImportPreview, useImportRequests, type ImportDraft } from "@/hooks/use-asset-import";
import { playHaptic } from "@/libs/feedback";
import { IMPORT_ERROR_MESSAGES } from "@/libs/imports/import-messages";
import { selectRows } from "@/libs/imports/row-outcomes";
import type { ImportResult } from "@/libs/imports/types";
import { formatCount, formatNumber } from "@/libs/text";
import { CountCard } from "./count-card";
import { EncodingSetting, type DraftProps } from "./file-settings";
import { RowResultList } from "./row-result-list";
import { ShareSkippedRow } from "./share-skipped-row";
import { StepScreen } from "./step-screen";
import { UpgradeNotice } from "./upgrade-notice";

function PreviewList({
  preview,
  ...draftProps
}: DraftProps & { preview: ImportResult }): ReactNode {
  const errorRows = selectRows(preview, "error");
  const overLimitRows = selectRows(preview, "overLimit");
  const overLimitCount = overLimitRows.length;
  return (
    <RowResultList
      sections={[
        { title: "Will be skipped", rows: errorRows },
        { title: "Will be added", rows: selectRows(preview, "warning", "valid") },
        { title: "Over your plan", rows: overLimitRows },
      ]}
    >
      <CountCard
        counts={[
          { label: "Ready", count: preview.createdCount, tone: "green" },
          { label: "Have errors", count: errorRows.length, tone: "red" },
          { label: "Over your plan", count: overLimitCount, tone: "orange" },
        ]}
      />
      {overLimitCount > 0 && (
        <UpgradeNotice advice={`Upgrade to bring in the last ${formatNumber(overLimitCount)}.`} />
      )}
      <ListGroup>
        {preview.layout.encoding && <EncodingSetting {...draftProps} />}
        {preview.skippedCount > 0 && <ShareSkippedRow result={preview} />}
      </ListGroup>
    </RowResultList>
  );
}

interface ImportFooterProps {
  draft: ImportDraft;
  assetCount: number;
  onImported: (result: ImportResult) => void;
}

function ImportFooter({ draft, assetCount, onImported }: ImportFooterProps): ReactNode {
  const { sendImport, uploadFraction } = useImportRequests();
  const { mutate, isPending } = useApiMutation({
    mutationFn: () => sendImport(draft, { dryRun: false }),
    topics: ["assets"],
    errorMessages: IMPORT_ERROR_MESSAGES,
    onSuccess(result) {
      playHaptic("Success");
      onImported(result);
    },
  });
  return (
    <ScreenFooter>
      {isPending && <ProgressBar label="Importing" fraction={uploadFraction} />}
      <Button
        label={assetCount > 0 ? `Import ${formatCount(assetCount, "asset")}` : "Nothing to import"}
        isDisabled={assetCount === 0}
        isLoading={isPending}
        onPress={mutate}
      />
    </ScreenFooter>
  );
}

interface PreviewStepProps extends DraftProps, Pick<ImportFooterProps, "onImported"> {
  onBack: () => void;
}

export function PreviewStep({ draft, onChange, onBack, onImported }: PreviewStepProps): ReactNode {
  return (
    <StepScreen stepNumber={3} title="Preview" backLabel="Columns" onBack={onBack}>
      <QueryContent query={useImportPreview(draft)}>
        {(preview) => (
          <>
            <PreviewList preview={preview} draft={draft} onChange={onChange} />
            <ImportFooter draft={draft} assetCount={preview.createdCount} onImported={onImported} />
          </>
        )}
      </QueryContent>
    </StepScreen>
  );
}
