import * as Haptics from "expo-haptics";
import { toast } from "sonner-native";

const ERROR_TOAST_DURATION_MS = 7000;

export function playHaptic(type: keyof typeof Haptics.NotificationFeedbackType): void {
  // The call rejects on a device without a vibration motor.
  Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]).catch(() => undefined);
}

export function showSuccess(message: string, description?: string): void {
  playHaptic("Success");
  toast.success(message, { description });
}

export function showError(message: string, description?: string): void {
  playHaptic("Error");
  toast.error(message, { description, duration: ERROR_TOAST_DURATION_MS });
}
