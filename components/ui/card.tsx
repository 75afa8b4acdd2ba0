import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createStyleHook } from "@/hooks/use-palette";
import { RADII } from "@/libs/theme";
import { IsOnCardContext } from "./surface";

export const CARD_PADDING = 14;

interface CardProps extends ViewProps {
  /** The content reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <IsOnCardContext value>
      <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />
    </IsOnCardContext>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: RADII.card, overflow: "hidden" },
  padded: { padding: CARD_PADDING, gap: 12 },
}));
