import type { Plan } from "@domain/plans";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { playHaptic, showSuccess } from "@/libs/feedback";
import { PLAN_NAMES } from "@/libs/plan-names";
import { queryKeys } from "@/libs/sync/query-keys";
import type { PurchaseOutcome } from "@/platform/billing";
import { useServices } from "@/platform/services";
import { useApiMutation } from "./use-api-mutation";
import { useOrganisation } from "./use-identity";
import { useApi } from "./use-runtime";

const OUTCOME_HAPTICS = { succeeded: "Success", pending: "Warning", failed: "Error" } as const;

export interface Purchase {
  tier: Plan;
  outcome: PurchaseOutcome;
}

export interface Billing {
  status: UseQueryResult<{ canPurchase: boolean }>;
  lastPurchase: Purchase | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchaseTier: (tier: Plan) => void;
  restorePurchase: () => void;
}

export function useBilling(): Billing {
  const api = useApi();
  const { plan } = useOrganisation();
  const { createBillingService } = useServices();
  const service = useMemo(() => createBillingService(api), [createBillingService, api]);
  const [lastPurchase, setLastPurchase] = useState<Purchase | null>(null);

  const status = useQuery({ queryKey: queryKeys.billing, queryFn: () => service.getPlan() });
  const purchase = useApiMutation({
    mutationFn: (tier: Plan) => service.purchase(tier),
    topics: ["organisation"],
    onSuccess(outcome, tier) {
      playHaptic(OUTCOME_HAPTICS[outcome]);
      setLastPurchase({ tier, outcome });
    },
  });
  const restoration = useApiMutation({
    mutationFn: (_previousPlan: Plan) => service.restore(),
    topics: ["organisation"],
    onSuccess: (restoredPlan, previousPlan) =>
      showSuccess(
        restoredPlan === previousPlan ? "No newer purchase found" : "Purchase restored",
        `You are on ${PLAN_NAMES[restoredPlan]}.`,
      ),
  });

  return {
    status,
    // A pending purchase succeeds when the server pushes the new plan.
    lastPurchase: lastPurchase?.tier === plan ? { tier: plan, outcome: "succeeded" } : lastPurchase,
    isPurchasing: purchase.isPending,
    isRestoring: restoration.isPending,
    purchaseTier(tier) {
      setLastPurchase(null);
      purchase.mutate(tier);
    },
    restorePurchase: () => restoration.mutate(plan),
  };
}
