import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "@/libs/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { useControlBackground } from "./surface";
import { Touchable } from "./touchable";

interface SelectFieldProps {
  /** Read by screen readers before the value. */
  label: string;
  value: string;
  isPlaceholder?: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  label,
  value,
  isPlaceholder,
  leading,
  onPress,
}: SelectFieldProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={[styles.field, { backgroundColor: useControlBackground() }]}
    >
      {leading}
      <AppText
        color={isPlaceholder ? "secondaryText" : "text"}
        numberOfLines={1}
        style={styles.value}
      >
        {value}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 46,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  value: { flex: 1 },
});
