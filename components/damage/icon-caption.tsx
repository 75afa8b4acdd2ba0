import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import type { ColorName, IconName } from "@/libs/theme";

interface IconCaptionProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function IconCaption({ icon, color, text }: IconCaptionProps): ReactNode {
  return (
    <Row>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingHorizontal: 2 },
  text: { flex: 1 },
});
