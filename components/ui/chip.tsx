import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import type { Tone } from "@/libs/theme";
import { AppText } from "./app-text";

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.chip, { backgroundColor: palette.tones[tone].background }]}>
      <AppText variant="chip" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 8 },
});
