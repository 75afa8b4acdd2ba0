import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useIdentity } from "@/hooks/use-identity";
import { usePalette } from "@/hooks/use-palette";
import { useSyncSummary } from "@/hooks/use-sync-summary";
import { MIN_TOUCH_SIZE, RADII } from "@/libs/theme";

interface SyncBannerProps {
  /** By default a member's banner opens the Sync screen, and a kiosk's cannot be pressed. */
  onPress?: () => void;
}

/** Hidden while actions are sent normally, so that an online check-out moves nothing on screen. */
export function SyncBanner({ onPress }: SyncBannerProps): ReactNode {
  const palette = usePalette();
  const isMember = Boolean(useIdentity()?.member);
  const { status, icon, tone, label } = useSyncSummary();
  if (status === "synced" || status === "sending") return null;

  const style = [styles.banner, { backgroundColor: palette.tones[tone].background }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText aria-live="polite" variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </>
  );

  if (!onPress && !isMember) return <View style={style}>{content}</View>;
  return (
    <Touchable style={style} onPress={onPress ?? (() => router.push("/sync"))}>
      {content}
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.input,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
