import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BatteryLevel } from "@/components/trackers/battery-level";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ModalSheet } from "@/components/ui/modal-sheet";
import { StackScreen } from "@/components/ui/screen";
import { ScreenFooter } from "@/components/ui/screen-content";
import { Touchable } from "@/components/ui/touchable";
import { useDateFormatter } from "@/hooks/use-clock";
import type { Asset } from "@/libs/api/types";
import type { DateFormatter } from "@/libs/dates/date-formatter";
import { hasPosition, type LocatedAsset } from "@/libs/map/asset-clusters";
import { describePosition, formatCoordinates } from "@/libs/map/position-text";
import { useServices } from "@/platform/services";
import { AssetPositionMap } from "./asset-position-map";

function describeOtherSource(
  { position, lastLocAt, trackerId, trackerReport }: LocatedAsset,
  dates: DateFormatter,
): string {
  if (position.source === "scan" && trackerId)
    return trackerReport
      ? `Tracker, ${dates.formatAge(trackerReport.at)}`
      : "No tracker position yet";
  return lastLocAt ? `Last scanned ${dates.formatDateTime(lastLocAt)}` : "No scan location yet";
}

function AgeRow({ asset }: { asset: LocatedAsset }): ReactNode {
  const dates = useDateFormatter();
  return (
    <ListRow
      title={describePosition(asset.position, dates)}
      isStrong
      subtitle={describeOtherSource(asset, dates)}
      trailing={<BatteryLevel batteryPct={asset.trackerReport?.batteryPct ?? null} />}
    />
  );
}

function PositionDetails({ asset }: { asset: LocatedAsset }): ReactNode {
  return (
    <ListGroup>
      <AgeRow asset={asset} />
      <ListRow title="Position" value={formatCoordinates(asset.position)} />
    </ListGroup>
  );
}

function MapCard({ asset }: { asset: LocatedAsset }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseMap = (): void => setIsExpanded(false);

  return (
    <Card isFlush>
      <Touchable aria-label="Enlarge map" onPress={() => setIsExpanded(true)}>
        <View style={styles.preview}>
          <AssetPositionMap asset={asset} />
        </View>
      </Touchable>
      <AgeRow asset={asset} />
      {isExpanded && (
        <ModalSheet isFullScreen onClose={collapseMap}>
          <StackScreen title={asset.name} onBack={collapseMap}>
            <Card isFlush style={styles.expandedMap}>
              <AssetPositionMap asset={asset} isInteractive />
            </Card>
            <ScreenFooter>
              <PositionDetails asset={asset} />
            </ScreenFooter>
          </StackScreen>
        </ModalSheet>
      )}
    </Card>
  );
}

export function AssetLocationCard({ asset }: { asset: Asset }): ReactNode {
  const { isAvailable } = useServices().map;
  if (hasPosition(asset))
    return isAvailable ? <MapCard asset={asset} /> : <PositionDetails asset={asset} />;
  if (asset.status === "retired") return null;

  return (
    <ListGroup>
      <ListRow
        title="No location yet"
        subtitle={
          asset.trackerId
            ? "Waiting for its tracker's first position."
            : "A check-out or check-in saves where it is."
        }
        leading={<IconTile icon="map-marker-off-outline" />}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // The native map would otherwise take the touches that scroll the screen.
  preview: { height: 160, pointerEvents: "none" },
  expandedMap: { flex: 1 },
});
