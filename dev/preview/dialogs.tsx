import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { Modal, useColorScheme, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { usePalette } from "@/hooks/use-palette";
import { FONTS, RADII } from "@/libs/theme";
import type { DateTimeDialogProps } from "@/platform/date-time-dialog";
import type { ConfirmationRequest } from "@/platform/dialogs";

interface DialogProps extends Omit<ConfirmationRequest, "message"> {
  onAnswer: (isConfirmed: boolean) => void;
  children: ReactNode;
}

function Dialog({
  title,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onAnswer,
  children,
}: DialogProps): ReactNode {
  const palette = usePalette();
  return (
    <Modal transparent onRequestClose={() => onAnswer(false)}>
      <View
        style={{
          flex: 1,
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: palette.backdrop,
        }}
      >
        <Card role="alertdialog" style={{ width: 300, padding: 20, borderRadius: RADII.sheet }}>
          <AppText variant="button">{title}</AppText>
          {children}
          <Row>
            <Button
              label={cancelLabel}
              variant="secondary"
              isInRow
              onPress={() => onAnswer(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              isInRow
              onPress={() => onAnswer(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

export function requestConfirmation({
  message,
  ...dialogProps
}: ConfirmationRequest): Promise<boolean> {
  const root = createRoot(document.createElement("div"));
  return new Promise<boolean>((resolve) => {
    root.render(
      <Dialog {...dialogProps} onAnswer={resolve}>
        <AppText variant="callout" color="secondaryText">
          {message}
        </AppText>
      </Dialog>,
    );
  }).finally(() => root.unmount());
}

export function BrowserDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const palette = usePalette();
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const formatDate = (date: Date): string => lightFormat(date, "yyyy-MM-dd");
  const [parts, setParts] = useState({
    date: formatDate(value),
    time: lightFormat(value, "HH:mm"),
  });

  return (
    <Dialog
      title={`Choose a ${mode}`}
      confirmLabel="Done"
      onAnswer={(isConfirmed) =>
        isConfirmed ? onConfirm(parseISO(`${parts.date}T${parts.time}`)) : onCancel()
      }
    >
      <input
        aria-label={mode === "date" ? "Date" : "Time"}
        type={mode}
        defaultValue={parts[mode]}
        min={minimumDate && formatDate(minimumDate)}
        max={maximumDate && formatDate(maximumDate)}
        required
        onChange={({ target }) =>
          target.validity.valid && setParts({ ...parts, [mode]: target.value })
        }
        style={{
          padding: 12,
          border: 0,
          borderRadius: RADII.input,
          fontFamily: FONTS.regular,
          fontSize: 16,
          background: palette.fill,
          colorScheme,
        }}
      />
    </Dialog>
  );
}
