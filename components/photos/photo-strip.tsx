import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { PhotoTile } from "./photo-tile";
import { PhotoViewer } from "./photo-viewer";

/** Thumbnails that open the viewer. */
export function PhotoStrip({ photoUrls }: { photoUrls: string[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoUrls.length === 0) return null;

  return (
    <Row gap={6} style={styles.strip}>
      {photoUrls.map((photoUrl, index) => (
        <Touchable
          key={photoUrl}
          aria-label={`View photo ${index + 1} of ${photoUrls.length}`}
          onPress={() => setOpenIndex(index)}
        >
          <PhotoTile photoUrl={photoUrl} size={60} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexWrap: "wrap" },
});
