import type { Plan } from "@domain/plans";

export const PLAN_NAMES: Record<Plan, string> = {
  free: "Free",
  shop: "Shop",
  pro: "Pro",
  unlimited: "Unlimited",
};
