import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { createContext, use, type ComponentType, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { FONTS, RADII, type IconName } from "@/libs/theme";
import { AppText, MAX_FONT_SCALE } from "./app-text";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { useControlBackground } from "./surface";

/** A panel moves above the keyboard only for its own kind of input. */
export const IsInPanelContext = createContext(false);

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  /** The label is then only the placeholder and the screen reader's name. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = useControlBackground();
  const Input = (
    use(IsInPanelContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="overline" color="secondaryText">
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.box,
          { backgroundColor, borderColor: error ? palette.tones.red.text : backgroundColor },
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <Input
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={palette.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
        />
        {trailing}
      </Row>
      {error || hint ? (
        <AppText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "red" : "secondaryText"}
        >
          {error ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = props.value !== "" && (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear search"
      onPress={() => props.onChangeText("")}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={clearButton}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADII.input, borderWidth: 1, paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
});
