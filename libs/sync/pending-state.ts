import { findStateConflict } from "@domain/action-rules";
import { getLatestPosition } from "@domain/positions";
import { applyTransaction } from "@domain/transactions";
import type { Asset } from "@/libs/api/types";
import { groupItems } from "@/libs/grouping";
import type { QueuedAction } from "./queued-action";

function applyPendingAction(asset: Asset, { request }: QueuedAction): Asset {
  // The cache may already hold this action's result, or another member's action that conflicts with it.
  if (asset.custodyId === request.clientId || findStateConflict(asset, request)) return asset;
  const updated = applyTransaction(asset, request);
  return { ...updated, position: getLatestPosition(updated, updated.trackerReport) };
}

/** Returns `assets` as they will be once the server has accepted `actions`. */
export function applyPendingActions(assets: Asset[], actions: QueuedAction[]): Asset[] {
  if (actions.length === 0) return assets;
  const actionsByAssetId = groupItems(actions, ({ request }) => request.assetId);
  return assets.map(
    (asset) => actionsByAssetId.get(asset.id)?.reduce(applyPendingAction, asset) ?? asset,
  );
}
