import { Alert } from "react-native";

export interface ConfirmationRequest {
  title: string;
  /** States the effect of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = request;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
