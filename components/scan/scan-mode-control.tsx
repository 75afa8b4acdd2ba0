import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { CAMERA_COLORS, LIGHT_PALETTE, RADII, WHITE } from "@/libs/theme";

export type ScanMode = "single" | "batch";

const MODES: { mode: ScanMode; label: string }[] = [
  { mode: "single", label: "One" },
  { mode: "batch", label: "Several" },
];

export function ScanModeControl({
  value,
  onChange,
}: {
  value: ScanMode;
  onChange: (mode: ScanMode) => void;
}): ReactNode {
  return (
    <Row gap={0} role="radiogroup" style={styles.track}>
      {MODES.map(({ mode, label }) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          hitSlop={{ top: 3, bottom: 3 }}
          onPress={() => onChange(mode)}
          style={[styles.segment, mode === value && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            color="white"
            maxFontSizeMultiplier={1.3}
            style={mode === value && styles.selectedLabel}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADII.pill, backgroundColor: CAMERA_COLORS.control },
  segment: {
    height: 38,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    justifyContent: "center",
  },
  selectedSegment: { backgroundColor: WHITE },
  selectedLabel: { color: LIGHT_PALETTE.text },
});
