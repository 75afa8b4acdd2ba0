import type { Asset } from "@/libs/api/types";
import { isReadyForCheckOut } from "@/libs/reservations/due-dates";
import type { ReservationGroup } from "@/libs/reservations/groups";
import { useAssetRules } from "./use-asset-rules";
import { useAssetsById } from "./use-assets";
import { useDateFormatter } from "./use-clock";
import { useCurrentMember } from "./use-identity";

/** Returns the group's assets that the signed-in member can check out for it now. */
export function useCheckOutAssets(group: ReservationGroup): Asset[] {
  const actor = useCurrentMember();
  const formatter = useDateFormatter();
  const assetsById = useAssetsById();
  const { listActions } = useAssetRules();
  if (!isReadyForCheckOut(group, formatter)) return [];
  return group.reservations
    .flatMap(({ assetId }) => assetsById.get(assetId) ?? [])
    .filter((asset) => listActions(asset, actor).includes("check_out"));
}
