import type { ReactNode } from "react";
import { ActivityIndicator, Linking, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { LabelledGroup } from "@/components/ui/section";
import { useControlBackground } from "@/components/ui/surface";
import { Touchable } from "@/components/ui/touchable";
import { usePalette } from "@/hooks/use-palette";
import type { PhotoPicker } from "@/hooks/use-photo-picker";
import type { PhotoSource } from "@/libs/photos/photo-picker";
import { RADII } from "@/libs/theme";
import { RemovablePhoto } from "./removable-photo";

const TILE_SIZE = 62;

const SOURCE_BUTTONS = {
  camera: { icon: "camera-outline", label: "Camera" },
  library: { icon: "image-multiple-outline", label: "Library" },
} as const;

function SourceButton({ picker, source }: { picker: PhotoPicker; source: PhotoSource }): ReactNode {
  const palette = usePalette();
  const backgroundColor = useControlBackground();
  const { icon, label } = SOURCE_BUTTONS[source];
  const isActive = picker.activeSource === source;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isActive}
      disabled={picker.activeSource !== null}
      onPress={() => picker.openSource(source)}
      style={[styles.button, { backgroundColor }]}
    >
      {isActive ? (
        <ActivityIndicator color={palette.primary} />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
      <AppText variant="chip" color="blue">
        {label}
      </AppText>
    </Touchable>
  );
}

interface PhotoFieldProps {
  label: string;
  photoUrls: string[];
  picker: PhotoPicker;
  isFull?: boolean;
  onRemove: (photoUrl: string) => void;
}

/** A form's photos, followed by the buttons that add one. */
export function PhotoField({
  label,
  photoUrls,
  picker,
  isFull,
  onRemove,
}: PhotoFieldProps): ReactNode {
  return (
    <Column gap={8}>
      <LabelledGroup label={label}>
        <Row gap={7} style={styles.tiles}>
          {photoUrls.map((photoUrl, index) => (
            <RemovablePhoto
              key={photoUrl}
              photoUrl={photoUrl}
              size={TILE_SIZE}
              label={`Remove photo ${index + 1}`}
              onRemove={() => onRemove(photoUrl)}
            />
          ))}
          {!isFull && <SourceButton picker={picker} source="camera" />}
          {!isFull && <SourceButton picker={picker} source="library" />}
        </Row>
      </LabelledGroup>
      {picker.failure === "camera_denied" && (
        <Notice
          tone="orange"
          message="Camera access is off. Turn it on, or choose from your library."
          action={{ label: "Open Settings", onPress: () => Linking.openSettings() }}
        />
      )}
      {picker.failure === "unreadable" && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message="That photo could not be added. Try again, or choose another."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: "wrap", paddingTop: 2 },
  button: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: 6,
    gap: 2,
    borderRadius: RADII.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
