import { getScanPosition, type Position } from "@domain/positions";
import type { ReactNode } from "react";
import { Column } from "@/components/ui/layout";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useFittedCamera } from "@/hooks/use-fitted-camera";
import { useMeasuredLayout } from "@/hooks/use-measured-layout";
import type { LocatedAsset } from "@/libs/map/asset-clusters";
import { fitCamera, projectPosition, type LatLng, type Size } from "@/libs/map/camera";
import type { IconName } from "@/libs/theme";
import { useServices } from "@/platform/services";
import { createAssetMarker } from "./map-markers";
import { AssetPin } from "./map-pins";

const MIN_PIN_DISTANCE = 32;

const SOURCE_PINS: Record<Position["source"], { label: string; icon: IconName }> = {
  scan: { label: "Last scan", icon: "qrcode-scan" },
  tracker: { label: "Last tracker position", icon: "crosshairs-gps" },
};

interface AssetPositionMapProps {
  asset: LocatedAsset;
  isInteractive?: boolean;
}

function getOlderPosition(asset: LocatedAsset): Position | null {
  if (asset.position.source === "tracker") return getScanPosition(asset);
  return asset.trackerReport && { ...asset.trackerReport, source: "tracker" };
}

function getPinDistance(first: LatLng, second: LatLng, zoom: number): number {
  const [start, end] = [projectPosition(first, zoom), projectPosition(second, zoom)];
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function PositionCanvas({
  asset,
  isInteractive,
  size,
}: AssetPositionMapProps & { size: Size }): ReactNode {
  const { MapCanvas } = useServices().map;
  const { getStatus } = useAssetRules();
  const olderPosition = getOlderPosition(asset);
  const positions = olderPosition ? [asset.position, olderPosition] : [asset.position];

  // The camera follows the asset only while the user cannot move it.
  const fitKey = JSON.stringify([size.width, isInteractive ? null : positions]);
  const [camera, setCamera] = useFittedCamera(fitKey, () =>
    fitCamera(positions, size, { maxZoom: 15 }),
  );

  const markers = [createAssetMarker(asset, getStatus(asset))];
  if (
    olderPosition &&
    getPinDistance(asset.position, olderPosition, camera.zoom) >= MIN_PIN_DISTANCE
  ) {
    const { label, icon } = SOURCE_PINS[olderPosition.source];
    markers.push({ key: label, position: olderPosition, label, content: <AssetPin icon={icon} /> });
  }

  return (
    <MapCanvas
      camera={camera}
      size={size}
      markers={markers}
      onCameraChange={isInteractive ? setCamera : undefined}
    />
  );
}

/** Fills its parent with a map of one asset's scan and tracker positions. The older one is grey. */
export function AssetPositionMap(props: AssetPositionMapProps): ReactNode {
  const [size, handleLayout] = useMeasuredLayout();
  return (
    <Column testID="position-map" isFlexible onLayout={handleLayout}>
      {size && <PositionCanvas {...props} size={size} />}
    </Column>
  );
}
