import { listTrackerFlags, type TrackerFlag } from "@domain/trackers";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { Chip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { useAsset } from "@/hooks/use-assets";
import { useDateFormatter } from "@/hooks/use-clock";
import type { Tracker } from "@/hooks/use-trackers";
import { joinDetails } from "@/libs/text";
import type { Tone } from "@/libs/theme";
import { BatteryLevel } from "./battery-level";

const FLAG_STYLES: Record<TrackerFlag, { label: string; tone: Tone }> = {
  never_reported: { label: "Never reported", tone: "grey" },
  silent: { label: "Silent for over 24 h", tone: "orange" },
  low_battery: { label: "Low battery", tone: "red" },
};

export function TrackerRow({
  tracker,
  onPress,
}: {
  tracker: Tracker;
  onPress: () => void;
}): ReactNode {
  const asset = useAsset(tracker.assetId);
  const dates = useDateFormatter();
  const flags = listTrackerFlags(tracker, dates.now);

  return (
    <ListRow
      title={asset?.name ?? "Not linked to an asset"}
      titleColor={asset ? "text" : "secondaryText"}
      isStrong
      subtitle={joinDetails(
        tracker.deviceId,
        tracker.lastPingAt && dates.formatAge(tracker.lastPingAt),
      )}
      leading={asset ? <AssetThumbnail asset={asset} /> : <IconTile icon="link-variant-off" />}
      trailing={<BatteryLevel batteryPct={tracker.batteryPct} />}
      onPress={onPress}
    >
      {flags.length > 0 && (
        <Row gap={4} style={styles.flags}>
          {flags.map((flag) => (
            <Chip key={flag} {...FLAG_STYLES[flag]} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  flags: { flexWrap: "wrap", paddingTop: 4 },
});
