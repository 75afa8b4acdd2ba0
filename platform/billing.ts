import type { Plan } from "@domain/plans";
import { openBrowserAsync } from "expo-web-browser";
import type { ApiClient } from "@/libs/api/api-client";

/** After "pending", the plan changes if the vendor later reports a payment to the server. */
export type PurchaseOutcome = "succeeded" | "failed" | "pending";

export interface BillingService {
  /** `canPurchase` is false when only the server's operator changes plans. */
  getPlan: () => Promise<{ plan: Plan; canPurchase: boolean }>;
  purchase: (tier: Plan) => Promise<PurchaseOutcome>;
  /** Returns the plan that the organisation has paid for. */
  restore: () => Promise<Plan>;
}

export type CreateBillingService = (api: ApiClient) => BillingService;

export const createHostedBillingService: CreateBillingService = (api) => {
  const fetchPlan = async (): Promise<Plan> => (await api.get("/billing")).plan;

  return {
    async getPlan() {
      const { plan, checkoutUrl } = await api.get("/billing");
      return { plan, canPurchase: checkoutUrl !== null };
    },
    async purchase(tier) {
      const { orgId, checkoutUrl } = await api.get("/billing");
      if (!checkoutUrl) return "failed";

      const url = new URL(checkoutUrl);
      url.searchParams.set("orgId", orgId);
      url.searchParams.set("plan", tier);
      // This resolves when the browser closes on iOS, and as soon as it opens on Android.
      await openBrowserAsync(url.toString());
      return (await fetchPlan()) === tier ? "succeeded" : "pending";
    },
    restore: fetchPlan,
  };
};
