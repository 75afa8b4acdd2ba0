import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import {
  FLOATING_SHADOW,
  MARGIN,
  MIN_TOUCH_SIZE,
  RADII,
  type ColorName,
  type IconName,
} from "@/libs/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./layout";
import { useControlBackground } from "./surface";
import { Touchable } from "./touchable";

interface PillProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** The label's colour while the pill is not selected. */
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Adds a shadow, for use over the map. */
  isFloating?: boolean;
}

export function Pill({
  label,
  onPress,
  isSelected = false,
  color = "secondaryText",
  icon,
  trailingIcon,
  isFloating,
}: PillProps): ReactNode {
  const palette = usePalette();
  const controlBackground = useControlBackground();
  const contentColor = isSelected ? "onPrimary" : color;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <Row
        gap={5}
        style={[
          styles.pill,
          isFloating && styles.floating,
          { backgroundColor: isSelected ? palette.primary : controlBackground },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </Row>
    </Touchable>
  );
}

/** One line of pills. It scrolls out to the screen's edges, through its parent's margins. */
export function PillRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

/** Pills that wrap onto as many lines as they need. */
export function PillGroup({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.group}>{children}</Row>;
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: "center",
  },
  pill: {
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    justifyContent: "center",
  },
  floating: { boxShadow: FLOATING_SHADOW },
  label: { flexShrink: 1 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN },
  scrollContent: { paddingHorizontal: MARGIN, gap: 8 },
  group: { flexWrap: "wrap", rowGap: 0 },
});
