import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { resolveColor, type ColorName } from "@/libs/theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = "primary" }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.tones.grey.background }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: resolveColor(palette, color) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
