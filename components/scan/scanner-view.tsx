import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import type { CameraAccess } from "@/hooks/use-camera-access";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { CAMERA_COLORS, MARGIN } from "@/libs/theme";
import { BarcodeCamera } from "./barcode-camera";
import { CameraDenied } from "./camera-denied";
import { ViewfinderFrame } from "./viewfinder";

const CONTROLS_HEIGHT = 60;

interface ScannerViewProps {
  access: CameraAccess;
  /** Moves the frame up, out of the way of a panel. */
  isPanelOpen?: boolean;
  isMatched?: boolean;
  modeControl?: ReactNode;
  caption: ReactNode;
  onScan: ((code: ScannedCode) => void) | undefined;
  onManualEntry: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** The full-screen camera with its controls. */
export function ScannerView({
  access,
  isPanelOpen,
  isMatched,
  modeControl,
  caption,
  onScan,
  onManualEntry,
  onClose,
  children,
}: ScannerViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const top = insets.top + 12;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {access === "granted" && <BarcodeCamera isTorchOn={isTorchOn} onScan={onScan} />}

      <Column
        gap={14}
        isFlexible
        style={[
          styles.guide,
          isPanelOpen && { justifyContent: "flex-start", paddingTop: top + CONTROLS_HEIGHT },
        ]}
      >
        {access === "denied" && !isPanelOpen && (
          <CameraDenied alternativeLabel="Type the tag" onAlternative={onManualEntry} />
        )}
        {access === "granted" && (
          <ViewfinderFrame
            size={Math.min(260, height * (isPanelOpen ? 0.2 : 0.3))}
            isMatched={isMatched}
          />
        )}
        {access === "granted" && caption}
      </Column>

      <Row
        style={[styles.controls, { top, left: insets.left + MARGIN, right: insets.right + MARGIN }]}
      >
        <IconButton variant="camera" icon="close" label="Close scanner" onPress={onClose} />
        {modeControl}
        <Column gap={10}>
          {access === "granted" && (
            <IconButton
              variant={isTorchOn ? "selected" : "camera"}
              icon="flashlight"
              label={isTorchOn ? "Turn torch off" : "Turn torch on"}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          <IconButton
            variant="camera"
            icon="keyboard-outline"
            label="Enter code by hand"
            onPress={onManualEntry}
          />
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  guide: { alignItems: "center", justifyContent: "center", paddingHorizontal: MARGIN },
  controls: {
    position: "absolute",
    alignItems: "flex-start",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
