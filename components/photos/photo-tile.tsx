import type { ReactNode } from "react";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { getThumbnailUrl } from "@/libs/photos/photo-urls";
import type { IconName, Tone } from "@/libs/theme";
import { PhotoImage } from "./photo-image";

interface PhotoTileProps {
  photoUrl: string | null;
  size: number;
  /** Shown without a photo, and until the photo has loaded. */
  icon?: IconName;
  tone?: Tone;
}

export function PhotoTile({
  photoUrl,
  size,
  icon = "image-outline",
  tone,
}: PhotoTileProps): ReactNode {
  const iconTile = <IconTile icon={icon} size={size} tone={tone} />;
  if (!photoUrl) return iconTile;
  return (
    <View aria-hidden style={{ width: size, borderRadius: size * 0.24, overflow: "hidden" }}>
      {iconTile}
      <PhotoImage photoUrl={getThumbnailUrl(photoUrl)} contentFit="cover" />
    </View>
  );
}
