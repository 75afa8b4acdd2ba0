import { getRemainingCapacity, PLAN_LIMITS, PLANS, type Plan } from "@domain/plans";

export function listUpgrades(plan: Plan): Plan[] {
  return PLANS.slice(PLANS.indexOf(plan) + 1);
}

/** Returns the lowest tier above `plan` with room for one more asset. */
export function suggestUpgrade(plan: Plan, assetCount: number): Plan | undefined {
  return listUpgrades(plan).find(
    (tier) => getRemainingCapacity(PLAN_LIMITS[tier].assetLimit, assetCount) > 0,
  );
}
