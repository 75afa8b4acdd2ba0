import type { EffectiveStatus } from "@domain/asset-status";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { createStyleHook, usePalette } from "@/hooks/use-palette";
import { STATUS_STYLES } from "@/libs/assets/status-styles";
import { formatNumber } from "@/libs/text";
import {
  DARK_PALETTE,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  WHITE,
  type IconName,
} from "@/libs/theme";

/** The badge tells the statuses apart without their colours. */
const STATUS_BADGES: Partial<Record<EffectiveStatus, IconName>> = {
  checked_out: "account",
  overdue: "clock-alert",
  reserved_hold: "calendar",
  damaged: "alert",
  in_repair: "wrench",
};

interface AssetPinProps {
  icon: IconName;
  /** Without it, the pin is grey. */
  status?: EffectiveStatus;
}

export const AssetPin = memo(function AssetPin({ icon, status }: AssetPinProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = status ? STATUS_STYLES[status].tone : "grey";
  const badgeIcon = status && STATUS_BADGES[status];

  return (
    <View style={styles.frame}>
      <View style={[styles.disc, styles.asset, { backgroundColor: palette.tones[tone].text }]}>
        <Icon name={icon} size={18} color="onPrimary" />
      </View>
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon name={badgeIcon} size={12} color={tone} />
        </View>
      )}
    </View>
  );
});

export const ClusterPin = memo(function ClusterPin({
  assetCount,
}: {
  assetCount: number;
}): ReactNode {
  const styles = useStyles();
  const diameter = assetCount < 100 ? 38 : MIN_TOUCH_SIZE + 4;
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, styles.cluster, { minWidth: diameter, height: diameter }]}>
        <AppText variant="label" color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatNumber(assetCount)}
        </AppText>
      </View>
    </View>
  );
});

const CIRCLE = {
  borderRadius: RADII.pill,
  alignItems: "center",
  justifyContent: "center",
} as const;

const useStyles = createStyleHook((palette) => ({
  // Android cuts a marker off at its frame, so the padding holds the shadow and the badge.
  frame: { padding: 7 },
  disc: { ...CIRCLE, borderWidth: 2.5, borderColor: WHITE, boxShadow: FLOATING_SHADOW },
  asset: { width: 36, height: 36 },
  cluster: { paddingHorizontal: 6, backgroundColor: DARK_PALETTE.card },
  badge: {
    ...CIRCLE,
    position: "absolute",
    top: 1,
    right: 1,
    width: 18,
    height: 18,
    backgroundColor: palette.card,
  },
}));
