import type { ReactNode } from "react";
import { Toaster } from "sonner-native";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import { TEXT_STYLES } from "@/libs/theme";

export function ToastHost(): ReactNode {
  const palette = usePalette();
  return (
    <Toaster
      position="top-center"
      duration={2500}
      visibleToasts={2}
      icons={{
        success: <Icon name="check-circle" color="green" />,
        error: <Icon name="alert-circle" color="red" />,
      }}
      toastOptions={{
        toastContainerStyle: { maxWidth: 480, alignSelf: "center" },
        style: { backgroundColor: palette.card, borderColor: palette.separator, borderWidth: 1 },
        titleStyle: { ...TEXT_STYLES.row, fontWeight: "normal", color: palette.text },
        descriptionStyle: { ...TEXT_STYLES.callout, color: palette.secondaryText },
      }}
    />
  );
}
