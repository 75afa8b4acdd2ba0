import type { Plan } from "@domain/plans";
import { useState, type ReactNode } from "react";
import { SyncBanner } from "@/components/sync/sync-banner";
import { TextButton } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useBilling } from "@/hooks/use-billing";
import { useOrganisation } from "@/hooks/use-identity";
import { usePlanUsage } from "@/hooks/use-plan-usage";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { listUpgrades, suggestUpgrade } from "@/libs/plans/upgrades";
import { PurchaseFooter } from "./purchase-footer";
import { TierList } from "./tier-list";
import { UsageCard } from "./usage-card";

export function PlanScreen(): ReactNode {
  const session = useSessionRuntime();
  const { id: orgId, plan } = useOrganisation();
  const { assetCount } = usePlanUsage();
  const billing = useBilling();
  const [chosenTier, setChosenTier] = useState<Plan>();

  const isOperatorManaged = billing.status.data?.canPurchase === false;
  const upgrades = listUpgrades(plan);
  // After a purchase, the next tier is not offered in the place of the button that was just pressed.
  const suggestedTier =
    billing.lastPurchase?.outcome === "succeeded" ? undefined : suggestUpgrade(plan, assetCount);
  const selectedTier = upgrades.find((tier) => tier === chosenTier) ?? suggestedTier;

  return (
    <StackScreen
      title="Plan"
      action={
        <TextButton
          label="Restore"
          isLoading={billing.isRestoring}
          onPress={billing.restorePurchase}
        />
      }
    >
      <SyncBanner />
      <ScreenScrollView onRefresh={() => session.syncSession()}>
        <UsageCard />
        <TierList
          selectableTiers={isOperatorManaged ? [] : upgrades}
          selectedTier={selectedTier}
          onSelect={setChosenTier}
        />
        {isOperatorManaged && (
          <ListGroup footer="The operator needs this ID to change your plan.">
            <ListRow title="Organisation" value={orgId} />
          </ListGroup>
        )}
      </ScreenScrollView>
      <PurchaseFooter billing={billing} tier={selectedTier} />
    </StackScreen>
  );
}
