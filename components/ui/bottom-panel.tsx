import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/use-back-button";
import { createStyleHook } from "@/hooks/use-palette";
import { MARGIN, RADII } from "@/libs/theme";
import { IsOnCardContext } from "./surface";
import { IsInPanelContext } from "./text-field";

const MAX_PANEL_WIDTH = 560;

interface BottomPanelProps {
  onClose: () => void;
  /**
   * "modal" dims and blocks the screen behind, while the other modes leave it usable.
   * "persistent" also cannot be swiped away.
   */
  mode?: "modal" | "overlay" | "persistent";
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while mounted, as the last child of a screen. */
export function BottomPanel({ onClose, mode = "modal", children }: BottomPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isDismissible = mode !== "persistent";
  useBackButton(onClose);

  return (
    <BottomSheet
      accessible={false}
      topInset={insets.top + 8}
      enablePanDownToClose={isDismissible}
      // Leaves horizontal drags to the pill rows inside.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-12, 12]}
      keyboardBlurBehavior="restore"
      backdropComponent={mode === "modal" ? Backdrop : undefined}
      style={{ marginHorizontal: Math.max(0, (width - MAX_PANEL_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={isDismissible ? onClose : undefined}
    >
      <BottomSheetScrollView
        testID="panel"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: Math.max(insets.bottom, MARGIN),
        }}
      >
        <IsOnCardContext value>
          <IsInPanelContext value>{children}</IsInPanelContext>
        </IsOnCardContext>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      {...props}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  background: {
    backgroundColor: palette.card,
    borderRadius: RADII.sheet,
    boxShadow: "0 -4px 20px rgba(0, 0, 0, 0.12)",
  },
  handle: { width: 36, height: 5, backgroundColor: palette.separator },
  content: { paddingHorizontal: MARGIN, gap: 12 },
}));
