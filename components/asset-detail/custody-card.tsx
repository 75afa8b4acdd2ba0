import type { ActionType } from "@domain/transactions";
import type { ReactNode } from "react";
import { BlockedNotice } from "@/components/actions/blocked-notice";
import { HolderSummary } from "@/components/actions/holder-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useCurrentMember } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";

export function CustodyCard({
  asset,
  onAction,
}: {
  asset: Asset;
  onAction: (type: ActionType) => void;
}): ReactNode {
  const allowedTypes = useAssetRules().listActions(asset, useCurrentMember());
  if (allowedTypes.includes("check_out"))
    return <Button label="Check out" onPress={() => onAction("check_out")} />;
  if (!allowedTypes.includes("check_in")) return <BlockedNotice asset={asset} />;

  return (
    <Card>
      <HolderSummary asset={asset} />
      <Row>
        <Button label="Check in" isInRow onPress={() => onAction("check_in")} />
        {allowedTypes.includes("handoff") && (
          <Button
            label="Hand off"
            variant="secondary"
            isInRow
            onPress={() => onAction("handoff")}
          />
        )}
      </Row>
    </Card>
  );
}
