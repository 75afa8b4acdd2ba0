import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { CAMERA_COLORS, type IconName } from "@/libs/theme";

/** A guide for aiming. The camera reads codes anywhere in its image. */
export function ViewfinderFrame({
  size,
  isMatched,
}: {
  size: number;
  isMatched?: boolean;
}): ReactNode {
  return (
    <View
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderColor: isMatched ? CAMERA_COLORS.matchedFrame : CAMERA_COLORS.frame,
        },
      ]}
    />
  );
}

export function CameraCaption({ text, icon }: { text: string; icon?: IconName }): ReactNode {
  return (
    <Row gap={6} style={styles.caption}>
      {icon && <Icon name={icon} size={16} color="white" />}
      <AppText variant="label" color="white" align="center" style={styles.captionText}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 4, borderRadius: 28 },
  caption: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: CAMERA_COLORS.caption,
  },
  captionText: { flexShrink: 1 },
});
