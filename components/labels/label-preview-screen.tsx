import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useOrganisation } from "@/hooks/use-identity";
import { useLabelAssets } from "@/hooks/use-label-selection";
import { useLabelSettings } from "@/hooks/use-label-settings";
import { usePrintJob } from "@/hooks/use-print-job";
import { createLabelDocument } from "@/libs/labels/label-document";
import {
  describeJob,
  describeOffset,
  describePrinterSettings,
  describeUnprintableAssets,
} from "@/libs/labels/label-messages";
import { getSlotCount } from "@/libs/labels/page-geometry";
import { LabelSample } from "./label-sample";
import { LayoutPicker } from "./layout-picker";
import { PrintFooter } from "./print-footer";
import { SheetPreview } from "./sheet-preview";
import { StepperRow } from "./stepper-row";

function NoSelectionScreen(): ReactNode {
  return (
    <StackScreen title="Preview">
      <EmptyState icon="qrcode" title="No assets selected" message="Choose the assets to label.">
        <Button label="Choose assets" onPress={() => router.dismissTo("/admin/labels")} />
      </EmptyState>
    </StackScreen>
  );
}

export function LabelPreviewScreen(): ReactNode {
  const { name: organisationName } = useOrganisation();
  const { layout, offset, setLayoutId } = useLabelSettings();
  const { printableAssets: assets, unprintableAssets } = useLabelAssets(layout);
  const [startIndex, setStartIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const printJob = usePrintJob((options) =>
    createLabelDocument({ assets, organisationName, layout, startIndex, offset }, options),
  );

  function selectLayout(layoutId: string): void {
    if (layoutId !== layout.id) setStartIndex(0);
    setLayoutId(layoutId);
    setIsPickerOpen(false);
  }

  if (assets.length + unprintableAssets.length === 0) return <NoSelectionScreen />;

  const isSheet = layout.medium !== "Roll";
  return (
    <StackScreen title="Preview">
      <ScreenScrollView>
        {unprintableAssets.length > 0 && (
          <Notice
            tone="orange"
            icon="alert"
            message={describeUnprintableAssets(unprintableAssets)}
          />
        )}
        {assets[0] && (
          <LabelSample
            asset={assets[0]}
            layout={layout}
            caption={describeJob(layout, assets.length, startIndex)}
          />
        )}
        <ListGroup footer={describePrinterSettings(layout)}>
          <ListRow title="Layout" value={layout.name} onPress={() => setIsPickerOpen(true)} />
          <ListRow
            title="Alignment"
            value={describeOffset(offset)}
            onPress={() => router.push("/admin/labels/alignment")}
          />
          {isSheet && (
            <StepperRow
              title="Start at label"
              valueText={String(startIndex + 1)}
              value={startIndex}
              range={{ min: 0, max: getSlotCount(layout) - 1, step: 1 }}
              decrement={{ icon: "minus", label: "Start one label earlier" }}
              increment={{ icon: "plus", label: "Start one label later" }}
              onChange={setStartIndex}
            />
          )}
        </ListGroup>
        {isSheet && assets.length > 0 && (
          <SheetPreview
            assets={assets}
            layout={layout}
            startIndex={startIndex}
            onSelectStart={setStartIndex}
          />
        )}
      </ScreenScrollView>
      <PrintFooter job={printJob} printLabel="Print" labelCount={assets.length} />
      {isPickerOpen && (
        <LayoutPicker
          selectedId={layout.id}
          onSelect={selectLayout}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </StackScreen>
  );
}
