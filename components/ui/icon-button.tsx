import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import {
  CAMERA_COLORS,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  resolveColor,
  type ColorName,
  type IconName,
  type Palette,
} from "@/libs/theme";
import { Icon } from "./icon";
import { useControlBackground } from "./surface";
import { Touchable } from "./touchable";

type IconButtonVariant = "default" | "selected" | "plain" | "camera";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isLoading?: boolean;
  /** Adds a shadow, for use over the map. */
  isFloating?: boolean;
}

function getVariantColors(
  palette: Palette,
  controlBackground: string,
): Record<IconButtonVariant, { color: ColorName; backgroundColor?: string }> {
  return {
    default: { color: "primary", backgroundColor: controlBackground },
    selected: { color: "onPrimary", backgroundColor: palette.primary },
    plain: { color: "secondaryText" },
    camera: { color: "white", backgroundColor: CAMERA_COLORS.control },
  };
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "default",
  isLoading,
  isFloating,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const { color, backgroundColor } = getVariantColors(palette, useControlBackground())[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isFloating && styles.floating, { backgroundColor }]}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveColor(palette, color)} />
      ) : (
        <Icon name={icon} color={color} size={variant === "plain" ? 22 : 24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: FLOATING_SHADOW },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
