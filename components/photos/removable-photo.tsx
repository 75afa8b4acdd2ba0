import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { CAMERA_COLORS, RADII } from "@/libs/theme";
import { useServices } from "@/platform/services";
import { PhotoTile } from "./photo-tile";

interface RemovablePhotoProps {
  photoUrl: string;
  size: number;
  label: string;
  onRemove: () => void;
}

/** The whole tile is the button, because its badge alone is too small for a gloved thumb. */
export function RemovablePhoto({
  photoUrl,
  size,
  label,
  onRemove,
}: RemovablePhotoProps): ReactNode {
  const { requestConfirmation } = useServices();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove this photo?",
      message: "You can take or choose another.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Touchable aria-label={label} onPress={confirmRemoval}>
      <PhotoTile photoUrl={photoUrl} size={size} />
      <View style={styles.badge}>
        <Icon name="close" size={14} color="white" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 4,
    right: 4,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: CAMERA_COLORS.caption,
  },
});
