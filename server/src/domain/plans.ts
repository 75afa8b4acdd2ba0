export const PLANS = ["free", "shop", "pro", "unlimited"] as const;
export type Plan = (typeof PLANS)[number];

/** A null limit means no cap. Retired assets and deactivated members do not count. */
export interface PlanLimits {
  assetLimit: number | null;
  memberLimit: number | null;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { assetLimit: 20, memberLimit: 3 },
  shop: { assetLimit: 250, memberLimit: null },
  pro: { assetLimit: 1000, memberLimit: null },
  unlimited: { assetLimit: null, memberLimit: null },
};

/** Returns 0, never a negative number, when a downgrade left `usedCount` above `limit`. */
export function getRemainingCapacity(limit: number | null, usedCount: number): number {
  return limit === null ? Infinity : Math.max(0, limit - usedCount);
}
