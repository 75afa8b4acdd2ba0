import type { CameraType } from "expo-camera";
import { LinearGradient } from "expo-linear-gradient";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BarcodeCamera } from "@/components/scan/barcode-camera";
import { CameraCaption, ViewfinderFrame } from "@/components/scan/viewfinder";
import { AppText } from "@/components/ui/app-text";
import { BrandMark } from "@/components/ui/brand-mark";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { createStoredAtom } from "@/hooks/stored-atom";
import type { CameraAccess } from "@/hooks/use-camera-access";
import { useOrganisation } from "@/hooks/use-identity";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { CAMERA_COLORS, MARGIN } from "@/libs/theme";

const HEADER_AND_CAPTION_HEIGHT = 150;
const COMPACT_WIDTH = 440;
const MIN_FRAME_SIZE = 72;
const MAX_FRAME_SIZE = 280;

const cameraFacingAtom = createStoredAtom<CameraType>("kiosk-camera-facing.v1", "front");

export interface CameraPaneProps {
  access: CameraAccess;
  width: number;
  height: number;
  /** Undefined outside a visit. */
  scanCount: number | undefined;
  headerAction: ReactNode;
  onScan: ((code: ScannedCode) => void) | undefined;
}

function getCaption({ access, scanCount }: CameraPaneProps): string {
  // There is no Open Settings button, because it would be a way out of the kiosk.
  if (access === "denied")
    return "Camera access is off in Settings. You can still pick assets from a list.";
  if (scanCount === undefined) return "Enter your PIN, then scan what you take or return";
  return scanCount === 0 ? "Hold each tag up to the camera" : "Scan another, or tap Done";
}

/** The camera runs between visits too, so that a tag left in view is not scanned for the next member. */
export function CameraPane(props: CameraPaneProps): ReactNode {
  const { access, width, height, scanCount, headerAction, onScan } = props;
  const organisation = useOrganisation();
  const insets = useSafeAreaInsets();
  const [facing, setFacing] = useAtom(cameraFacingAtom);
  const otherFacing = facing === "front" ? "back" : "front";
  const frameSize = Math.min(
    MAX_FRAME_SIZE,
    width * 0.6,
    height - insets.top - HEADER_AND_CAPTION_HEIGHT,
  );

  return (
    <View style={[styles.pane, { width, height }]}>
      {access === "granted" && <BarcodeCamera facing={facing} onScan={onScan} />}
      <LinearGradient
        colors={[CAMERA_COLORS.caption, "transparent"]}
        style={[styles.headerScrim, { height: insets.top + 110 }]}
      />
      <Column
        isFlexible
        style={[styles.content, { marginTop: insets.top, marginLeft: insets.left }]}
      >
        <Row gap={10}>
          <BrandMark size={40} />
          <AppText
            variant={width < COMPACT_WIDTH ? "row" : "section"}
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {organisation.name}
          </AppText>
          {access === "granted" && (
            <IconButton
              variant="camera"
              icon="camera-flip-outline"
              label={`Use the ${otherFacing} camera`}
              onPress={() => setFacing(otherFacing)}
            />
          )}
          {headerAction}
        </Row>
        <Column gap={20} isFlexible style={styles.guide}>
          {frameSize >= MIN_FRAME_SIZE &&
            (access === "denied" ? (
              <Icon name="camera-off-outline" size={frameSize / 3} color="white" />
            ) : (
              <ViewfinderFrame size={frameSize} isMatched={Boolean(scanCount)} />
            ))}
          <CameraCaption text={getCaption(props)} />
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { backgroundColor: CAMERA_COLORS.background, overflow: "hidden" },
  headerScrim: { position: "absolute", top: 0, left: 0, right: 0 },
  content: { paddingHorizontal: MARGIN, paddingTop: MARGIN },
  name: { flex: 1 },
  guide: { alignItems: "center", justifyContent: "center" },
});
