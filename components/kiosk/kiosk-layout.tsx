import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { createStyleHook } from "@/hooks/use-palette";
import { CONTENT_COLUMN, MARGIN } from "@/libs/theme";
import { CameraPane, type CameraPaneProps } from "./camera-pane";

const CAMERA_WIDTH_FRACTION = 0.46;
const CAMERA_HEIGHT_FRACTION = 0.38;
const MIN_CAMERA_HEIGHT = 132;
/** What the PIN pad needs to fit without scrolling. */
const MIN_CONTENT_HEIGHT = 540;

interface KioskLayoutProps extends Pick<CameraPaneProps, "access" | "scanCount" | "onScan"> {
  /** Hides the layout from screen readers while a page covers it. */
  isCovered: boolean;
  /** Undefined hides the exit button. */
  onExit: (() => void) | undefined;
  children: ReactNode;
}

/** The camera beside `children` in landscape, and above them in portrait. */
export function KioskLayout({
  isCovered,
  onExit,
  children,
  ...cameraProps
}: KioskLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  const portraitCameraHeight = Math.max(
    insets.top + MIN_CAMERA_HEIGHT,
    Math.min(height * CAMERA_HEIGHT_FRACTION, height - MIN_CONTENT_HEIGHT),
  );

  const exitButton = onExit && (
    <IconButton
      variant={isLandscape ? "default" : "camera"}
      icon="lock-outline"
      label="Leave kiosk mode"
      onPress={onExit}
    />
  );

  return (
    <View aria-hidden={isCovered} style={[styles.layout, isLandscape && styles.landscape]}>
      <CameraPane
        {...cameraProps}
        width={isLandscape ? width * CAMERA_WIDTH_FRACTION : width}
        height={isLandscape ? height : portraitCameraHeight}
        headerAction={!isLandscape && exitButton}
      />
      <View
        style={[styles.pane, isLandscape && { marginTop: insets.top, marginRight: insets.right }]}
      >
        <View style={styles.content}>{children}</View>
        {isLandscape && <View style={styles.corner}>{exitButton}</View>}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  layout: { flex: 1, backgroundColor: palette.background },
  landscape: { flexDirection: "row" },
  pane: { flex: 1 },
  content: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: MARGIN, paddingTop: 10 },
  corner: { position: "absolute", top: MARGIN, right: MARGIN },
}));
