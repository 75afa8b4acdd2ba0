import type { Position } from "@domain/positions";
import Supercluster from "supercluster";
import type { Asset } from "@/libs/api/types";
import {
  fitCamera,
  getBounds,
  TILE_SIZE,
  type Bounds,
  type LatLng,
  type MapCamera,
  type Size,
} from "./camera";

/** At this zoom the cluster radius is about 50 m, so the scans in one building stay together. */
const MAX_CLUSTER_ZOOM = 17;
const CLUSTER_RADIUS = 46;
/** Covers the parts of the map that are behind the controls. */
const OVERSCAN: Size = { width: 120, height: 360 };
/** A native map rounds its zoom, and must not end below the level that splits the cluster. */
const ZOOM_TOLERANCE = 0.2;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

export type LocatedAsset = Asset & { position: Position };

export interface AssetCluster {
  id: number;
  zoom: number;
  position: LatLng;
  assetCount: number;
}

export type MapItem = { asset: LocatedAsset } | { cluster: AssetCluster };

export function hasPosition(asset: Asset): asset is LocatedAsset {
  return asset.position !== null;
}

function clusterAssets(assets: LocatedAsset[], zoom: number): Supercluster<LocatedAsset> {
  const options = { minZoom: zoom, maxZoom: zoom, radius: CLUSTER_RADIUS, extent: TILE_SIZE };
  return new Supercluster<LocatedAsset>(options).load(
    assets.map((asset) => ({
      type: "Feature",
      properties: asset,
      geometry: { type: "Point", coordinates: [asset.position.lng, asset.position.lat] },
    })),
  );
}

/** Clusters a zoom level when it is first shown. Each moved asset needs a new index, and all levels would take too long. */
export class AssetClusterIndex {
  private readonly levelsByZoom = new Map<number, Supercluster<LocatedAsset>>();

  constructor(private readonly assets: LocatedAsset[]) {}

  listVisibleItems(camera: MapCamera, { width, height }: Size): MapItem[] {
    const bounds = getBounds(camera, {
      width: width + OVERSCAN.width,
      height: height + OVERSCAN.height,
    });
    const zoom = Math.max(0, Math.min(Math.floor(camera.zoom), MAX_CLUSTER_ZOOM));
    const features = this.getLevel(zoom).getClusters(bounds, zoom);
    return features.map(({ properties, geometry }) => {
      if (!("cluster_id" in properties)) return { asset: properties };
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        cluster: {
          id: properties.cluster_id,
          zoom,
          position: { lat, lng },
          assetCount: properties.point_count,
        },
      };
    });
  }

  listAssets({ id, zoom }: AssetCluster): LocatedAsset[] {
    return this.getLevel(zoom)
      .getLeaves(id, Infinity)
      .map(({ properties }) => properties);
  }

  /** Returns a camera at which the cluster splits, or null when no zoom splits it. */
  getExpansionCamera(cluster: AssetCluster, size: Size): MapCamera | null {
    const assets = this.listAssets(cluster);
    const closestItems = clusterAssets(assets, MAX_CLUSTER_ZOOM).getClusters(
      WORLD_BOUNDS,
      MAX_CLUSTER_ZOOM,
    );
    if (closestItems.length === 1) return null;

    const positions = assets.map(({ position }) => position);
    return fitCamera(positions, size, {
      minZoom: cluster.zoom + 1 + ZOOM_TOLERANCE,
      maxZoom: MAX_CLUSTER_ZOOM + ZOOM_TOLERANCE,
    });
  }

  private getLevel(zoom: number): Supercluster<LocatedAsset> {
    const level = this.levelsByZoom.get(zoom) ?? clusterAssets(this.assets, zoom);
    this.levelsByZoom.set(zoom, level);
    return level;
  }
}
