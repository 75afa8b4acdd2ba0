import type { Position } from "@domain/positions";
import Supercluster from "supercluster";
import type { Asset } from "@/libs/api/types";
import { fitCamera, getBounds, TILE_SIZE, type LatLng, type MapCamera, type Size } from "./camera";

/** At this zoom the cluster radius is about 50 m, so the scans in one building stay together. */
const MAX_CLUSTER_ZOOM = 17;
const CLUSTER_RADIUS = 46;
/** Covers the parts of the map that are behind the controls. */
const OVERSCAN: Size = { width: 120, height: 360 };
/** A native map rounds its zoom, and must not end below the level that splits the cluster. */
const ZOOM_TOLERANCE = 0.2;

export type LocatedAsset = Asset & { position: Position };

export interface AssetCluster {
  id: number;
  position: LatLng;
  assetCount: number;
}

export type MapItem = { asset: LocatedAsset } | { cluster: AssetCluster };

export function hasPosition(asset: Asset): asset is LocatedAsset {
  return asset.position !== null;
}

export class AssetClusterIndex {
  private readonly index = new Supercluster<LocatedAsset>({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
  });

  constructor(assets: LocatedAsset[]) {
    this.index.load(
      assets.map((asset) => ({
        type: "Feature",
        properties: asset,
        geometry: { type: "Point", coordinates: [asset.position.lng, asset.position.lat] },
      })),
    );
  }

  listVisibleItems(camera: MapCamera, { width, height }: Size): MapItem[] {
    const bounds = getBounds(camera, {
      width: width + OVERSCAN.width,
      height: height + OVERSCAN.height,
    });
    // Above `maxZoom`, supercluster returns every point, however many share a position.
    const features = this.index.getClusters(bounds, Math.min(camera.zoom, MAX_CLUSTER_ZOOM));
    return features.map(({ properties, geometry }) => {
      if (!("cluster_id" in properties)) return { asset: properties };
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        cluster: {
          id: properties.cluster_id,
          position: { lat, lng },
          assetCount: properties.point_count,
        },
      };
    });
  }

  listAssets(cluster: AssetCluster): LocatedAsset[] {
    return this.index.getLeaves(cluster.id, Infinity).map(({ properties }) => properties);
  }

  /** Returns a camera at which the cluster splits, or null when no zoom splits it. */
  getExpansionCamera(cluster: AssetCluster, size: Size): MapCamera | null {
    const expansionZoom = this.index.getClusterExpansionZoom(cluster.id);
    if (expansionZoom > MAX_CLUSTER_ZOOM) return null;
    const positions = this.listAssets(cluster).map(({ position }) => position);
    return fitCamera(positions, size, { minZoom: expansionZoom + ZOOM_TOLERANCE });
  }
}
