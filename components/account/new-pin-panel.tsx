import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Row } from "@/components/ui/layout";
import { PanelHeader } from "@/components/ui/panel-header";
import { createStyleHook } from "@/hooks/use-palette";
import { RADII } from "@/libs/theme";

export function NewPinPanel({ pin, onClose }: { pin: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const digits = [...pin];
  return (
    <BottomPanel onClose={onClose}>
      <PanelHeader title="Your new PIN" actionLabel="Done" onAction={onClose} />
      <Row accessible role="img" aria-label={`PIN ${digits.join(" ")}`} style={styles.digits}>
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <AppText variant="title" align="center" maxFontSizeMultiplier={1.3}>
              {digit}
            </AppText>
          </View>
        ))}
      </Row>
      <AppText color="secondaryText" align="center">
        Enter it at a kiosk to check assets out and in. It will not be shown again.
      </AppText>
    </BottomPanel>
  );
}

const useStyles = createStyleHook((palette) => ({
  digits: { justifyContent: "center" },
  digit: {
    flex: 1,
    maxWidth: 60,
    paddingVertical: 14,
    borderRadius: RADII.input,
    backgroundColor: palette.fill,
  },
}));
