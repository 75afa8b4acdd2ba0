import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, isFlexible, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = 8, style, ...props }: StackProps): ReactNode {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  flexible: { flex: 1 },
});
