import { PLAN_LIMITS, type Plan } from "@domain/plans";
import { formatCount, formatNumber, joinDetails } from "@/libs/text";

/** Returns "214 of 250", or "214" without a limit. */
export function formatUsage(usedCount: number, limit: number | null): string {
  return formatNumber(usedCount) + (limit === null ? "" : ` of ${formatNumber(limit)}`);
}

function formatLimit(limit: number | null, noun: string): string {
  return limit === null ? `Unlimited ${noun}s` : formatCount(limit, noun);
}

export function describePlanLimits(plan: Plan): string {
  const { assetLimit, memberLimit } = PLAN_LIMITS[plan];
  return joinDetails(formatLimit(assetLimit, "asset"), formatLimit(memberLimit, "member"));
}
