import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { getCalendars } from "expo-localization";
import { useState, type ReactNode } from "react";
import { Button, Modal, Platform, View } from "react-native";
import { createStyleHook, usePalette } from "@/hooks/use-palette";
import { RADII } from "@/libs/theme";

/** The dialog is open while it is mounted. Its dates are in the device's time zone. */
export interface DateTimeDialogProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

function AndroidDialog({ onConfirm, onCancel, ...pickerProps }: DateTimeDialogProps): ReactNode {
  const { primary } = usePalette();
  return (
    <DateTimePicker
      {...pickerProps}
      presentation="dialog"
      is24Hour={getCalendars()[0].uses24hourClock ?? true}
      accentColor={primary}
      onValueChange={(_event, value) => onConfirm(value)}
      onDismiss={onCancel}
    />
  );
}

function IosDialog({ onConfirm, onCancel, ...pickerProps }: DateTimeDialogProps): ReactNode {
  const { primary } = usePalette();
  const styles = useStyles();
  const [value, setValue] = useState(pickerProps.value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            {...pickerProps}
            value={value}
            display={pickerProps.mode === "date" ? "inline" : "spinner"}
            accentColor={primary}
            onValueChange={(_event, selectedValue) => setValue(selectedValue)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" color={primary} onPress={onCancel} />
            <Button title="Done" color={primary} onPress={() => onConfirm(value)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDateTimeDialog = Platform.OS === "android" ? AndroidDialog : IosDialog;

const useStyles = createStyleHook((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    padding: 12,
    borderRadius: RADII.sheet,
    backgroundColor: palette.card,
  },
  buttons: {
    flexDirection: "row",
    justifyContent: "space-between",
    alignItems: "center",
    minHeight: 44,
  },
}));
