import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { Button, TextButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ScreenFooter } from "@/components/ui/screen-content";
import { labelAssetIdsAtom } from "@/hooks/use-label-selection";
import { selectRows } from "@/libs/imports/row-outcomes";
import type { ImportResult } from "@/libs/imports/types";
import { navigateBack } from "@/libs/navigation";
import { formatCount } from "@/libs/text";
import { CountCard } from "./count-card";
import { RowResultList } from "./row-result-list";
import { ShareSkippedRow } from "./share-skipped-row";
import { StepScreen } from "./step-screen";
import { UpgradeNotice } from "./upgrade-notice";

export function ResultStep({ result }: { result: ImportResult }): ReactNode {
  const setLabelAssetIds = useSetAtom(labelAssetIdsAtom);
  const { createdCount, skippedCount, rowResults } = result;
  const isOverLimit = selectRows(result, "overLimit").length > 0;

  function openLabels(): void {
    setLabelAssetIds(rowResults.flatMap(({ assetId }) => assetId ?? []));
    router.push("/admin/labels?source=import");
  }

  return (
    <StepScreen
      stepNumber={4}
      title="Imported"
      action={<TextButton label="Done" isStrong onPress={navigateBack} />}
    >
      <RowResultList
        sections={[
          { title: "Not added", rows: selectRows(result, "error", "overLimit") },
          { title: "Added", rows: selectRows(result, "warning", "valid") },
        ]}
      >
        {createdCount > 0 && (
          <EmptyState
            icon="check"
            tone="green"
            title={`${formatCount(createdCount, "asset")} added`}
            message="Stick a label on each, and your team can start scanning."
          />
        )}
        <CountCard
          counts={[
            { label: "Created", count: createdCount, tone: "green" },
            { label: "Skipped", count: skippedCount, tone: "orange" },
          ]}
        />
        {isOverLimit && <UpgradeNotice advice="Upgrade to make room for more." />}
        {skippedCount > 0 && (
          <ListGroup footer="Save them as a CSV file to correct and import later.">
            <ShareSkippedRow result={result} />
          </ListGroup>
        )}
      </RowResultList>
      {createdCount > 0 && (
        <ScreenFooter>
          <Button label="Print labels" icon="qrcode" onPress={openLabels} />
        </ScreenFooter>
      )}
    </StepScreen>
  );
}
