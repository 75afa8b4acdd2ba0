import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import {
  MIN_TOUCH_SIZE,
  RADII,
  resolveColor,
  type ColorName,
  type IconName,
  type Palette,
} from "@/libs/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a `Row` equally with the other buttons in it. */
  isInRow?: boolean;
}

function getButtonColors(
  palette: Palette,
  variant: ButtonVariant,
): { color: ColorName; backgroundColor: string } {
  if (variant === "primary") return { color: "onPrimary", backgroundColor: palette.primary };
  const color = variant === "secondary" ? "blue" : "red";
  return { color, backgroundColor: palette.tones[color].background };
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading,
  isDisabled,
  isInRow,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { color, backgroundColor } = getButtonColors(palette, variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isInRow && styles.inRow, { backgroundColor }]}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveColor(palette, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isInRow ? "row" : "button"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface TextButtonProps extends Pick<
  ButtonProps,
  "label" | "onPress" | "isLoading" | "isDisabled"
> {
  color?: ColorName;
  isStrong?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = "primary",
  isStrong,
  isLoading,
  isDisabled,
}: TextButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={styles.textButton}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveColor(palette, color)} />
      ) : (
        <AppText
          variant={isStrong ? "row" : "body"}
          color={color}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  inRow: { flex: 1, alignSelf: "stretch", minHeight: 46, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
