import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { usePalette } from "@/hooks/use-palette";
import type { RejectionText } from "@/libs/sync/rejection-messages";
import { RADII, type Tone } from "@/libs/theme";

export function RejectionReason({
  reason,
  detail,
  tone,
}: RejectionText & { tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View accessible style={[styles.box, { backgroundColor: palette.tones[tone].background }]}>
      <AppText variant="label" color={tone}>
        {reason}
      </AppText>
      {detail ? <AppText variant="callout">{detail}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 12, paddingVertical: 10, gap: 2, borderRadius: RADII.input },
});
