import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { createStyleHook } from "@/hooks/use-palette";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { MARGIN, RADII } from "@/libs/theme";

/** The floating button of a tab. */
export function ScanButton(): ReactNode {
  return (
    <Touchable
      aria-label="Scan"
      onPress={() => router.navigate("/scan")}
      style={[useStyles().button, { bottom: useTabBarInset() + MARGIN }]}
    >
      <Icon name="qrcode-scan" color="onPrimary" />
      <AppText variant="button" color="onPrimary" maxFontSizeMultiplier={1.4}>
        Scan
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    position: "absolute",
    right: 20,
    height: 56,
    paddingHorizontal: 21,
    borderRadius: RADII.pill,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    backgroundColor: palette.primary,
    boxShadow: "0 8px 20px rgba(0, 98, 204, 0.32)",
  },
}));
