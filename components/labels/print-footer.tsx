import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button, TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScreenFooter } from "@/components/ui/screen-content";
import type { PrintJob } from "@/hooks/use-print-job";
import { formatNumber } from "@/libs/text";

/** A smaller job ends before a progress bar could be read. */
const MIN_PROGRESS_LABEL_COUNT = 50;

interface LabelProgressProps {
  completedCount: number;
  labelCount: number;
  onCancel: () => void;
}

function LabelProgress({ completedCount, labelCount, onCancel }: LabelProgressProps): ReactNode {
  const status =
    completedCount < labelCount
      ? `Label ${formatNumber(completedCount + 1)} of ${formatNumber(labelCount)}`
      : "Creating the PDF…";
  return (
    <Card>
      <Row gap={16}>
        <Column gap={8} isFlexible>
          <AppText variant="label">{status}</AppText>
          <ProgressBar label="Creating labels" fraction={completedCount / labelCount} />
        </Column>
        <TextButton label="Cancel" onPress={onCancel} />
      </Row>
    </Card>
  );
}

interface PrintFooterProps {
  job: PrintJob;
  printLabel: string;
  labelCount?: number;
}

export function PrintFooter({ job, printLabel, labelCount = 1 }: PrintFooterProps): ReactNode {
  const { progress, startJob, cancelJob } = job;
  const isSharing = progress?.destination === "share";
  const isPrinting = progress?.destination === "printer";
  return (
    <ScreenFooter>
      {progress && labelCount >= MIN_PROGRESS_LABEL_COUNT && (
        <LabelProgress
          completedCount={progress.completedCount}
          labelCount={labelCount}
          onCancel={cancelJob}
        />
      )}
      <Row>
        <Button
          label="Share PDF"
          icon="export-variant"
          variant="secondary"
          isInRow
          isLoading={isSharing}
          isDisabled={labelCount === 0 || isPrinting}
          onPress={() => void startJob("share")}
        />
        <Button
          label={printLabel}
          icon="printer"
          isInRow
          isLoading={isPrinting}
          isDisabled={labelCount === 0 || isSharing}
          onPress={() => void startJob("printer")}
        />
      </Row>
    </ScreenFooter>
  );
}
