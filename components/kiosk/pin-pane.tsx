import { MIN_PIN_LENGTH } from "@domain/pins";
import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SyncBanner } from "@/components/sync/sync-banner";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { ScreenScrollView } from "@/components/ui/screen-content";
import type { VisitControls } from "@/hooks/use-kiosk-visit";
import { createStyleHook } from "@/hooks/use-palette";
import { usePinEntry } from "@/hooks/use-pin-entry";
import { formatCount } from "@/libs/text";
import { PinPad } from "./pin-pad";

const MIN_TABLET_SIZE = 600;
const DOT_SIZE = 18;

function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, "digit")} entered`}
      gap={DOT_SIZE}
    >
      {Array.from({ length: Math.max(MIN_PIN_LENGTH, digitCount) }, (_, index) => (
        <View
          key={index}
          testID="pin-dot"
          style={[styles.dot, index < digitCount && styles.filledDot]}
        />
      ))}
    </Row>
  );
}

interface PinPaneProps {
  onActivity: () => void;
  onStartVisit: VisitControls["startVisit"];
}

export function PinPane({ onActivity, onStartVisit }: PinPaneProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  const entry = usePinEntry(onStartVisit);
  const { digitCount, isConfirming, errorMessage } = entry;
  useEffect(() => {
    if (digitCount > 0) onActivity();
  }, [onActivity, digitCount]);

  return (
    <ScreenScrollView>
      <Column gap={isTablet ? 14 : 8} style={styles.content}>
        <Column gap={isTablet ? 24 : 10} style={styles.header}>
          <AppText
            role="heading"
            variant={isTablet ? "title" : "heading"}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {isConfirming ? "Enter your PIN again" : "Enter your PIN"}
          </AppText>
          <PinDots digitCount={digitCount} />
        </Column>
        <AppText
          role="alert"
          aria-live="polite"
          variant={isTablet ? "body" : "caption"}
          color={errorMessage ? "red" : "secondaryText"}
          align="center"
          style={styles.message}
        >
          {errorMessage ?? (isConfirming && "Offline, so it will be checked later.")}
        </AppText>
        <PinPad entry={entry} gap={isTablet ? 14 : 8} />
        <SyncBanner />
      </Column>
    </ScreenScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 470,
    alignSelf: "center",
    justifyContent: "center",
  },
  header: { alignItems: "center" },
  // Keeps its height when empty, so that the keys do not move under a finger.
  message: { minHeight: 22 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: palette.separator,
  },
  filledDot: { backgroundColor: palette.primary },
}));
