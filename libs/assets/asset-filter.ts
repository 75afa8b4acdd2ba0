import type { EffectiveStatus } from "@domain/asset-status";
import type { Asset } from "@/libs/api/types";
import { groupItems } from "@/libs/grouping";

export interface AssetFilter {
  status?: EffectiveStatus;
  category?: string;
  holderId?: string;
}

function matchesStatus(
  status: EffectiveStatus,
  filterStatus: EffectiveStatus | undefined,
): boolean {
  if (filterStatus === undefined) return status !== "retired";
  return status === filterStatus || (filterStatus === "checked_out" && status === "overdue");
}

/** Retired assets appear only when the filter asks for them. "Checked out" includes overdue assets. */
export function filterAssets(
  assets: Asset[],
  { status, category, holderId }: AssetFilter,
  getStatus: (asset: Asset) => EffectiveStatus,
): Asset[] {
  return assets.filter(
    (asset) =>
      (category === undefined || asset.category === category) &&
      (holderId === undefined || asset.holderId === holderId) &&
      matchesStatus(getStatus(asset), status),
  );
}

/** Returns a function that gives the number of assets matching a status filter. It reads `assets` once. */
export function createStatusCounter(
  assets: Asset[],
  getStatus: (asset: Asset) => EffectiveStatus,
): (filterStatus?: EffectiveStatus) => number {
  const groups = [...groupItems(assets, getStatus)];
  return (filterStatus) =>
    groups.reduce(
      (count, [status, group]) =>
        matchesStatus(status, filterStatus) ? count + group.length : count,
      0,
    );
}

/** Returns the categories in use, the most used first. */
export function listCategories(assets: Asset[]): string[] {
  const categorisedAssets = assets.filter(
    ({ category, status }) => category && status !== "retired",
  );
  const groups = [...groupItems(categorisedAssets, ({ category }) => category)];
  return groups
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([category]) => category);
}

/** Returns the job numbers of the assets that are out, the latest check-out first. */
export function listRecentJobNumbers(assets: Asset[]): string[] {
  const latestTimes = new Map<string, string>();
  for (const { jobNumber, custodyAt } of assets) {
    if (jobNumber && custodyAt && custodyAt > (latestTimes.get(jobNumber) ?? ""))
      latestTimes.set(jobNumber, custodyAt);
  }
  return [...latestTimes]
    .sort(([, first], [, second]) => (first < second ? 1 : -1))
    .map(([jobNumber]) => jobNumber);
}
