import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useLabelSettings } from "@/hooks/use-label-settings";
import { usePrintJob } from "@/hooks/use-print-job";
import { createAlignmentDocument } from "@/libs/labels/alignment-document";
import { describeAxisOffset, describePrinterSettings } from "@/libs/labels/label-messages";
import { getMaxOffset, OFFSET_STEP, ZERO_OFFSET } from "@/libs/labels/page-geometry";
import { OffsetDiagram } from "./offset-diagram";
import { PrintFooter } from "./print-footer";
import { StepperRow } from "./stepper-row";

const SHEET_INSTRUCTIONS =
  "Print the test page on plain paper. Hold it over a label sheet against the light, then move the print until the outlines match the labels.";
const ROLL_INSTRUCTIONS =
  "Print a test label, then move the print until the frame sits in the middle of the label.";

const AXIS_CONTROLS = [
  {
    axis: "x",
    title: "Left or right",
    decrement: { icon: "arrow-left", label: "Move left" },
    increment: { icon: "arrow-right", label: "Move right" },
  },
  {
    axis: "y",
    title: "Up or down",
    decrement: { icon: "arrow-up", label: "Move up" },
    increment: { icon: "arrow-down", label: "Move down" },
  },
] as const;

export function AlignmentScreen(): ReactNode {
  const { layout, offset, setOffset } = useLabelSettings();
  const printJob = usePrintJob(() => createAlignmentDocument(layout, offset));
  const resetButton = (
    <TextButton
      label="Reset"
      isDisabled={offset.x === 0 && offset.y === 0}
      onPress={() => setOffset(ZERO_OFFSET)}
    />
  );

  return (
    <StackScreen title="Alignment" action={resetButton}>
      <ScreenScrollView>
        <Card>
          <OffsetDiagram layout={layout} offset={offset} />
          <AppText variant="callout">
            {layout.medium === "Roll" ? ROLL_INSTRUCTIONS : SHEET_INSTRUCTIONS}
          </AppText>
        </Card>
        <ListGroup
          title="Move the print"
          footer={`Remembered for ${layout.name} on this device. ${describePrinterSettings(layout)}`}
        >
          {AXIS_CONTROLS.map(({ axis, ...control }) => {
            const maxOffset = getMaxOffset(layout, axis);
            return (
              <StepperRow
                key={axis}
                {...control}
                subtitle={describeAxisOffset(offset, axis) ?? "Not moved"}
                value={offset[axis]}
                range={{ min: -maxOffset, max: maxOffset, step: OFFSET_STEP }}
                onChange={(distance) => setOffset({ ...offset, [axis]: distance })}
              />
            );
          })}
        </ListGroup>
      </ScreenScrollView>
      <PrintFooter job={printJob} printLabel="Print test" />
    </StackScreen>
  );
}
