import type { EffectiveStatus } from "@domain/asset-status";
import type { Asset } from "@/libs/api/types";
import { filterAssets } from "@/libs/assets/asset-filter";
import { STATUS_STYLES } from "@/libs/assets/status-styles";

export const MAP_FILTERS = [
  "all",
  "checked_out",
  "overdue",
  "tracked",
  "available",
  "reserved_hold",
  "damaged",
  "in_repair",
] as const;
export type MapFilter = (typeof MAP_FILTERS)[number];

export function getMapFilterLabel(filter: MapFilter): string {
  if (filter === "all") return "All";
  return filter === "tracked" ? "Tracked" : STATUS_STYLES[filter].label;
}

/** No filter matches a retired asset, which also has no tracker. */
export function applyMapFilter(
  assets: Asset[],
  filter: MapFilter,
  getStatus: (asset: Asset) => EffectiveStatus,
): Asset[] {
  if (filter === "tracked") return assets.filter(({ trackerId }) => trackerId !== null);
  return filterAssets(assets, filter === "all" ? {} : { status: filter }, getStatus);
}
