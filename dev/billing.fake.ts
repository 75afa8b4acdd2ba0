import type { Plan } from "@domain/plans";
import { createApiClient } from "@/libs/api/api-client";
import { createTransport } from "@/libs/api/transport";
import type { CreateBillingService, PurchaseOutcome } from "@/platform/billing";
import type { PlatformServices } from "@/platform/services";
import { DEV_ENVIRONMENT } from "@/server/dev/environment";

type FakeBillingOptions = Pick<PlatformServices, "apiUrl" | "requestConfirmation">;

async function chooseOutcome(
  { requestConfirmation }: FakeBillingOptions,
  tier: Plan,
): Promise<PurchaseOutcome> {
  const dialog = { title: "Fake checkout", message: `Choose the outcome of paying for ${tier}.` };
  if (await requestConfirmation({ ...dialog, confirmLabel: "Succeed", cancelLabel: "Other" }))
    return "succeeded";
  const isPending = await requestConfirmation({
    ...dialog,
    confirmLabel: "Stay pending",
    cancelLabel: "Fail",
  });
  return isPending ? "pending" : "failed";
}

/** Acts as the billing vendor: it asks for each payment's outcome, and reports a success to the server. */
export function configureFakeBilling(options: FakeBillingOptions): CreateBillingService {
  const vendorApi = createApiClient(createTransport(options.apiUrl));
  const config = { headers: { Authorization: `Bearer ${DEV_ENVIRONMENT.BILLING_SECRET}` } };
  const pendingTiersByOrgId = new Map<string, Plan>();

  async function settlePayment(orgId: string, tier: Plan): Promise<PurchaseOutcome> {
    const outcome = await chooseOutcome(options, tier);
    if (outcome === "succeeded")
      await vendorApi.post("/billing/plan", { body: { orgId, plan: tier }, config });
    if (outcome === "pending") pendingTiersByOrgId.set(orgId, tier);
    else pendingTiersByOrgId.delete(orgId);
    return outcome;
  }

  return (api) => ({
    getPlan: async () => ({ plan: (await api.get("/billing")).plan, canPurchase: true }),
    purchase: async (tier) => settlePayment((await api.get("/billing")).orgId, tier),
    async restore() {
      const { orgId, plan } = await api.get("/billing");
      const pendingTier = pendingTiersByOrgId.get(orgId);
      if (!pendingTier) return plan;
      return (await settlePayment(orgId, pendingTier)) === "succeeded" ? pendingTier : plan;
    },
  });
}
