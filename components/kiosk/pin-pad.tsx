import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { createStyleHook, usePalette } from "@/hooks/use-palette";
import type { PinEntry } from "@/hooks/use-pin-entry";
import { FONTS, MIN_TOUCH_SIZE } from "@/libs/theme";

const DIGIT_ROWS = ["123", "456", "789"];

/** Grows into the free height, so that the keys are as large as the screen allows. */
export function PinPad({ entry, gap }: { entry: PinEntry; gap: number }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { isSubmitting } = entry;

  const renderDigitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => entry.appendDigit(digit)}
      style={styles.key}
    >
      <AppText maxFontSizeMultiplier={1.2} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <Column gap={gap} style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={gap} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={gap} style={styles.row}>
        <Touchable aria-label="Delete digit" onPress={entry.deleteDigit} style={styles.key}>
          <Icon name="backspace-outline" size={30} color="text" />
        </Touchable>
        {renderDigitKey("0")}
        <Touchable
          aria-label="Continue"
          aria-busy={isSubmitting}
          onPress={isSubmitting ? undefined : entry.submitPin}
          style={[styles.key, styles.submitKey]}
        >
          {isSubmitting ? (
            <ActivityIndicator color={palette.onPrimary} />
          ) : (
            <Icon name="arrow-right" size={30} color="onPrimary" />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  pad: { flexGrow: 1, maxHeight: 378 },
  row: { flexGrow: 1, alignItems: "stretch" },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.card,
  },
  submitKey: { backgroundColor: palette.primary },
  digit: { fontFamily: FONTS.medium, fontSize: 32, lineHeight: 38 },
}));
