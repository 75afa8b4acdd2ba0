import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import type { Asset } from "@/libs/api/types";
import type { LabelLayout } from "@/libs/labels/layouts";
import { listSlotRectangles, scaleRectangle } from "@/libs/labels/page-geometry";
import { TEXT_STYLES } from "@/libs/theme";
import { LabelContent } from "./label-content";
import { PAPER_COLORS } from "./paper-colors";
import { ScaledPaper } from "./scaled-paper";

const MAX_WIDTH = 520;
const SLOT_RADIUS = 4;

interface SheetPreviewProps {
  assets: Asset[];
  layout: LabelLayout;
  startIndex: number;
  onSelectStart: (slotIndex: number) => void;
}

/** The first sheet to scale. Pressing a slot moves the first label there. */
export function SheetPreview({
  assets,
  layout,
  startIndex,
  onSelectStart,
}: SheetPreviewProps): ReactNode {
  function renderSlots(scale: number): ReactNode {
    return listSlotRectangles(layout).map((rectangle, slotIndex) => {
      const asset = assets[slotIndex - startIndex];
      return (
        <Touchable
          // Keyed by asset, so that a new `startIndex` moves the codes without encoding them again.
          key={asset?.id ?? slotIndex}
          aria-label={`Start at label ${slotIndex + 1}`}
          aria-selected={slotIndex === startIndex}
          onPress={() => onSelectStart(slotIndex)}
          style={[
            styles.slot,
            slotIndex < startIndex ? styles.usedSlot : styles.unusedSlot,
            scaleRectangle(rectangle, scale),
          ]}
        >
          {asset ? (
            <LabelContent asset={asset} layout={layout} scale={scale} />
          ) : (
            <Text allowFontScaling={false} style={styles.slotNumber}>
              {slotIndex + 1}
            </Text>
          )}
          {slotIndex === startIndex && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
        </Touchable>
      );
    });
  }

  return (
    <Section title="First sheet">
      <AppText variant="callout" color="secondaryText">
        Part-used sheet? Tap its first free label.
      </AppText>
      <ScaledPaper size={layout.page} maxWidth={MAX_WIDTH} style={styles.sheet}>
        {renderSlots}
      </ScaledPaper>
    </Section>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: PAPER_COLORS.backing, borderRadius: 6 },
  slot: {
    position: "absolute",
    borderRadius: SLOT_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  unusedSlot: {
    backgroundColor: PAPER_COLORS.label,
    boxShadow: `0 0 0 0.5px ${PAPER_COLORS.outline}`,
  },
  usedSlot: { borderWidth: 1, borderStyle: "dashed", borderColor: PAPER_COLORS.outline },
  slotNumber: { ...TEXT_STYLES.caption, color: PAPER_COLORS.slotNumber },
  selection: { borderWidth: 2, borderRadius: SLOT_RADIUS, borderColor: PAPER_COLORS.selection },
});
