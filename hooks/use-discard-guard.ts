import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useServices } from "@/platform/services";

/** While `hasUnsavedInput`, leaving the screen by button, swipe or Android back asks first. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  message = "What you entered will not be saved.",
): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useServices();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: "Leave without saving?",
      message,
      confirmLabel: "Discard",
      cancelLabel: "Stay",
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
