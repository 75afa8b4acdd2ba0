import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";
import { CameraCaption } from "@/components/scan/viewfinder";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { ModalSheet } from "@/components/ui/modal-sheet";
import { usePhotoUri } from "@/hooks/use-photo-uri";
import { getThumbnailUrl } from "@/libs/photos/photo-urls";
import { DARK_PALETTE, MARGIN, WHITE } from "@/libs/theme";
import { PhotoImage } from "./photo-image";
import { ZoomableView, type SwipeDirection } from "./zoomable-view";

function LoadStatus({ photoUrl }: { photoUrl: string }): ReactNode {
  const { uri, hasFailed } = usePhotoUri(photoUrl);
  if (uri) return null;
  if (!hasFailed)
    return <ActivityIndicator accessible accessibilityLabel="Loading photo" color={WHITE} />;
  return <CameraCaption icon="cloud-off-outline" text="Full size needs a connection" />;
}

interface PhotoViewerProps {
  photoUrls: string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows photos on the whole screen. The thumbnail stands in until the full size has loaded. */
export function PhotoViewer({ photoUrls, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const photoUrl = photoUrls[index];
  if (!photoUrl) return null;

  const photoCount = photoUrls.length;
  const moveIndex = (offset: number): void => setIndex((index + offset + photoCount) % photoCount);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "down") onClose();
    else moveIndex(direction === "left" ? 1 : -1);
  }

  return (
    <ModalSheet isFullScreen onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.screen}>
        <ZoomableView key={photoUrl} onSwipe={handleSwipe}>
          <PhotoImage photoUrl={getThumbnailUrl(photoUrl)} contentFit="contain" />
          <PhotoImage photoUrl={photoUrl} contentFit="contain" />
        </ZoomableView>
        <SafeAreaView style={styles.controls}>
          <IconButton variant="camera" icon="close" label="Close photo" onPress={onClose} />
          <Column gap={12} style={styles.footer}>
            <LoadStatus photoUrl={photoUrl} />
            {photoCount > 1 && (
              <Row gap={12}>
                <IconButton
                  variant="camera"
                  icon="chevron-left"
                  label="Previous photo"
                  onPress={() => moveIndex(-1)}
                />
                <CameraCaption text={`${index + 1} of ${photoCount}`} />
                <IconButton
                  variant="camera"
                  icon="chevron-right"
                  label="Next photo"
                  onPress={() => moveIndex(1)}
                />
              </Row>
            )}
          </Column>
        </SafeAreaView>
      </GestureHandlerRootView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_PALETTE.background },
  controls: {
    ...StyleSheet.absoluteFill,
    padding: MARGIN,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  footer: { alignSelf: "center", alignItems: "center" },
});
