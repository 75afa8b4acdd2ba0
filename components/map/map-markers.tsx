import type { EffectiveStatus } from "@domain/asset-status";
import { getAssetIcon } from "@/libs/assets/asset-icons";
import { STATUS_STYLES } from "@/libs/assets/status-styles";
import type { AssetCluster, LocatedAsset } from "@/libs/map/asset-clusters";
import { formatCount } from "@/libs/text";
import type { MapMarker } from "@/platform/map";
import { AssetPin, ClusterPin } from "./map-pins";

export function createAssetMarker(asset: LocatedAsset, status: EffectiveStatus): MapMarker {
  const icon = getAssetIcon(asset);
  return {
    key: `${asset.id} ${status} ${icon}`,
    position: asset.position,
    label: `${asset.name}, ${STATUS_STYLES[status].label}`,
    content: <AssetPin icon={icon} status={status} />,
  };
}

export function createClusterMarker({ position, assetCount }: AssetCluster): MapMarker {
  return {
    // Cluster ids change whenever the index is rebuilt.
    key: `${position.lat} ${position.lng} ${assetCount}`,
    position,
    label: `${formatCount(assetCount, "asset")} here`,
    content: <ClusterPin assetCount={assetCount} />,
  };
}
