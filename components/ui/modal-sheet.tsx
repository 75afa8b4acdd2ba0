import type { ReactNode } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { BottomInsetContext } from "./screen-content";

interface ModalSheetProps {
  onClose: () => void;
  isFullScreen?: boolean;
  children: ReactNode;
}

/** A sheet that is not a route, for a choice that returns to its caller. It is open while mounted. */
export function ModalSheet({ onClose, isFullScreen, children }: ModalSheetProps): ReactNode {
  return (
    <Modal
      animationType={useReducedMotion() ? "none" : "slide"}
      presentationStyle={isFullScreen ? "fullScreen" : "pageSheet"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <BottomInsetContext value={null}>{children}</BottomInsetContext>
      </SafeAreaProvider>
    </Modal>
  );
}
