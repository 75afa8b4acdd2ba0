import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, Switch, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { WHITE, type ColorName } from "@/libs/theme";
import { AppText } from "./app-text";
import { CARD_PADDING } from "./card";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Makes the title bold, as for a named thing. Settings rows are regular. */
  isStrong?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isLoading?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    titleColor,
    isStrong,
    subtitle,
    subtitleColor = "secondaryText",
    value,
    leading,
    isLoading,
    onPress,
    children,
  } = props;
  const { trailing = onPress && <Icon name="chevron-right" size={20} /> } = props;
  const palette = usePalette();

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={isStrong ? "row" : "body"} color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value ? (
        <AppText color="secondaryText" align="right" selectable={!onPress} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isLoading ? <ActivityIndicator color={palette.secondaryText} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const trackColor = { true: palette.primary, false: palette.secondaryText };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={WHITE}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  value: { maxWidth: "62%" },
});
