import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { resolveColor, TEXT_STYLES, type ColorName } from "@/libs/theme";

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: "center" | "right";
  /** React Native translates this prop for a View, but not for a Text. */
  "aria-live"?: "polite" | "assertive";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      accessibilityLiveRegion={props["aria-live"]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: resolveColor(palette, color), textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
