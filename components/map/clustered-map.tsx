import { useMemo, type ReactNode } from "react";
import { useFittedCamera } from "@/hooks/use-fitted-camera";
import type { MapAssets } from "@/hooks/use-map-assets";
import type { Asset } from "@/libs/api/types";
import { AssetClusterIndex, type AssetCluster, type MapItem } from "@/libs/map/asset-clusters";
import { fitCamera } from "@/libs/map/camera";
import { openAsset } from "@/libs/navigation";
import type { MapCanvasProps, MapMarker } from "@/platform/map";
import { useServices } from "@/platform/services";
import { createAssetMarker, createClusterMarker } from "./map-markers";

interface ClusteredMapProps
  extends Pick<MapCanvasProps, "size" | "insets">, Pick<MapAssets, "locatedAssets" | "getStatus"> {
  /** A change fits the camera to the assets again. */
  fitKey: string;
  /** Receives the assets of a pressed cluster that no zoom splits. */
  onOpenCluster: (assets: Asset[]) => void;
}

export function ClusteredMap({
  locatedAssets,
  getStatus,
  size,
  insets,
  fitKey,
  onOpenCluster,
}: ClusteredMapProps): ReactNode {
  const { MapCanvas } = useServices().map;
  const index = useMemo(() => new AssetClusterIndex(locatedAssets), [locatedAssets]);
  const [camera, setCamera] = useFittedCamera(`${fitKey} ${size.width}`, () =>
    fitCamera(
      locatedAssets.map(({ position }) => position),
      size,
    ),
  );

  function expandCluster(cluster: AssetCluster): void {
    const expansionCamera = index.getExpansionCamera(cluster, size);
    if (expansionCamera) setCamera(expansionCamera);
    else onOpenCluster(index.listAssets(cluster));
  }

  function createMarker(item: MapItem): MapMarker {
    if ("cluster" in item)
      return { ...createClusterMarker(item.cluster), onPress: () => expandCluster(item.cluster) };
    const { asset } = item;
    return { ...createAssetMarker(asset, getStatus(asset)), onPress: () => openAsset(asset.id) };
  }

  return (
    <MapCanvas
      camera={camera}
      size={size}
      insets={insets}
      markers={index.listVisibleItems(camera, size).map(createMarker)}
      onCameraChange={setCamera}
    />
  );
}
