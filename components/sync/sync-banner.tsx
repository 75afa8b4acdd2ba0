import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { createStyleHook } from "@/hooks/use-palette";
import { useIsOnline, usePendingActions } from "@/hooks/use-sync-status";
import { formatCount, joinDetails } from "@/libs/text";
import { RADII } from "@/libs/theme";

export function SyncBanner(): ReactNode {
  const styles = useStyles();
  const pendingCount = usePendingActions().length;
  if (useIsOnline()) return null;

  return (
    <Row style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="grey" />
      <AppText variant="label" color="grey">
        {joinDetails(
          "Offline",
          pendingCount > 0 && `${formatCount(pendingCount, "action")} waiting`,
        )}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    minHeight: 36,
    marginBottom: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    backgroundColor: palette.tones.grey.background,
  },
}));
