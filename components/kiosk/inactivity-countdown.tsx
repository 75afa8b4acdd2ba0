import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/app-text";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { formatCount } from "@/libs/text";
import { MARGIN } from "@/libs/theme";

interface InactivityCountdownProps {
  remainingSeconds: number;
  totalSeconds: number;
  hasScans: boolean;
  onContinue: () => void;
}

/** Floats at the top of the screen, where the keyboard cannot cover it. */
export function InactivityCountdown({
  remainingSeconds,
  totalSeconds,
  hasScans,
  onContinue,
}: InactivityCountdownProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: insets.top + 12, left: insets.left + 12 }]}>
      <Card style={styles.card}>
        <Row gap={12}>
          <Column isFlexible>
            <AppText role="timer" variant="button" style={styles.seconds}>
              Closing in {formatCount(remainingSeconds, "second")}
            </AppText>
            <AppText role="alert" aria-live="polite" variant="callout" color="secondaryText">
              {hasScans ? "Your scans will be recorded." : "Are you still there?"}
            </AppText>
          </Column>
          <TextButton label="Stay" isStrong onPress={onContinue} />
        </Row>
        <ProgressBar label="Time left" fraction={remainingSeconds / totalSeconds} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", right: 12, pointerEvents: "box-none" },
  card: { maxWidth: 440, padding: MARGIN, boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)" },
  seconds: { fontVariant: ["tabular-nums"] },
});
