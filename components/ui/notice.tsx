import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { RADII, type IconName, type Tone } from "@/libs/theme";
import { AppText } from "./app-text";
import { TextButton } from "./button";
import { Icon } from "./icon";
import { Row } from "./layout";

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, icon, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: palette.tones[tone].background }]}>
      {icon && <Icon name={icon} size={20} color={tone} />}
      <AppText role="alert" aria-live="polite" variant="callout" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={tone} isStrong />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: RADII.button },
  message: { flex: 1, paddingVertical: 12 },
});
