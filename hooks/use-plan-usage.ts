import { PLAN_NAMES } from "@/libs/plan-names";
import { formatUsage } from "@/libs/plans/plan-text";
import { joinDetails } from "@/libs/text";
import { useAssetLoadState, useAssets } from "./use-assets";
import { useOrganisation } from "./use-identity";
import { useMembers } from "./use-members";

/** What counts towards the plan's limits. */
export function usePlanUsage(): { assetCount: number; memberCount: number } {
  return {
    assetCount: useAssets().filter(({ status }) => status !== "retired").length,
    memberCount: useMembers().filter(({ active }) => active).length,
  };
}

/** Returns, for example, "Shop · 214 of 250" or "Unlimited". */
export function usePlanSummary(): string {
  const { plan, assetLimit } = useOrganisation();
  const { assetCount } = usePlanUsage();
  const { isLoaded } = useAssetLoadState();
  return joinDetails(
    PLAN_NAMES[plan],
    isLoaded && assetLimit !== null && formatUsage(assetCount, assetLimit),
  );
}
