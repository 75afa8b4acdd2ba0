import type { Plan } from "@domain/plans";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen-content";
import type { Billing, Purchase } from "@/hooks/use-billing";
import { describeError } from "@/libs/api/error-messages";
import { PLAN_NAMES } from "@/libs/plan-names";

function PurchaseNotice({ tier, outcome }: Purchase): ReactNode {
  const label = PLAN_NAMES[tier];
  switch (outcome) {
    case "succeeded":
      return (
        <Notice
          tone="green"
          icon="check-circle-outline"
          message={`You are now on ${label}. Its limits apply right away.`}
        />
      );
    case "pending":
      return (
        <Notice
          tone="orange"
          icon="clock-outline"
          message={`Waiting for payment. ${label} starts as soon as it is confirmed, even if you leave this screen.`}
        />
      );
    case "failed":
      return (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={`The payment for ${label} did not go through. Your plan has not changed.`}
        />
      );
  }
}

interface PurchaseFooterProps {
  billing: Billing;
  /** Undefined when there is no upgrade to offer. */
  tier: Plan | undefined;
}

function UpgradeButton({ billing, tier }: PurchaseFooterProps): ReactNode {
  const { status } = billing;
  if (!tier) return null;
  if (status.isLoadingError)
    return (
      <Notice
        tone="grey"
        message={describeError(status.error)}
        action={{ label: "Retry", onPress: status.refetch }}
      />
    );
  if (status.data?.canPurchase === false)
    return (
      <Notice
        tone="blue"
        icon="information-outline"
        message="The operator of your Pegboard server changes plans. Ask them to upgrade yours."
      />
    );

  const isPaymentPending =
    billing.lastPurchase?.outcome === "pending" && billing.lastPurchase.tier === tier;
  return (
    <Button
      label={isPaymentPending ? "Not paid yet? Open checkout" : `Upgrade to ${PLAN_NAMES[tier]}`}
      variant={isPaymentPending ? "secondary" : "primary"}
      isLoading={status.isPending || billing.isPurchasing}
      onPress={() => billing.purchaseTier(tier)}
    />
  );
}

export function PurchaseFooter({ billing, tier }: PurchaseFooterProps): ReactNode {
  return (
    <ScreenFooter>
      {billing.lastPurchase && <PurchaseNotice {...billing.lastPurchase} />}
      <UpgradeButton billing={billing} tier={tier} />
    </ScreenFooter>
  );
}
