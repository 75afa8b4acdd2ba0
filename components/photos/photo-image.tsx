import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePhotoUri } from "@/hooks/use-photo-uri";

interface PhotoImageProps {
  photoUrl: string;
  contentFit: "cover" | "contain";
}

/** Covers its parent once the photo is on the device. Until then, what is behind it shows. */
export function PhotoImage({ photoUrl, contentFit }: PhotoImageProps): ReactNode {
  const { uri } = usePhotoUri(photoUrl);
  if (!uri) return null;
  return (
    <Image
      testID="photo"
      accessible={false}
      accessibilityLabel=""
      source={{ uri }}
      contentFit={contentFit}
      // A recycled list row would otherwise show its previous photo until this one is decoded.
      recyclingKey={uri}
      // A second copy on disk would outlive sign-out.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
