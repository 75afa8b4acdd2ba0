import { isOutOfService } from "@domain/damage";
import type { ActionType } from "@domain/transactions";
import { useState, type ReactNode } from "react";
import { DamageReportForm } from "@/components/damage/damage-report-form";
import { LatestDamageReport } from "@/components/damage/latest-damage-report";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useCurrentMember } from "@/hooks/use-identity";
import { ACTION_LABELS } from "@/libs/actions/action-messages";
import type { ActionFormProps } from "./action-form-props";
import { AssetSummary } from "./asset-summary";
import { BlockedNotice } from "./blocked-notice";
import { CheckInForm } from "./check-in-form";
import { CheckOutForm } from "./check-out-form";
import { HandoffForm } from "./handoff-form";
import { HolderSummary } from "./holder-summary";

interface ActionSheetProps extends ActionFormProps {
  /** Defaults to check-out or check-in, whichever the asset allows. */
  initialType?: ActionType;
  onOpenDetails?: () => void;
}

/** The content of a `BottomPanel`: one action's form, with buttons for the other allowed actions. */
export function ActionSheet({
  asset,
  actions,
  initialType,
  onOpenDetails,
}: ActionSheetProps): ReactNode {
  const allowedTypes = useAssetRules().listActions(asset, useCurrentMember());
  const custodyType = allowedTypes.find((type) => type === "check_out" || type === "check_in");
  // Held in state, so that a pushed change cannot turn "Check out" into "Check in" just before a tap.
  const [selectedType, setSelectedType] = useState(initialType ?? custodyType);
  const formType = allowedTypes.find((type) => type === selectedType);
  const otherTypes = allowedTypes.filter((type) => type !== formType);

  return (
    <>
      <AssetSummary asset={asset} />
      {formType !== "damage" && (
        <>
          {asset.holderId !== null && <HolderSummary asset={asset} />}
          {!custodyType && <BlockedNotice asset={asset} />}
          {isOutOfService(asset) && <LatestDamageReport asset={asset} />}
        </>
      )}

      {formType === "check_out" && <CheckOutForm asset={asset} actions={actions} />}
      {formType === "check_in" && <CheckInForm asset={asset} actions={actions} />}
      {formType === "handoff" && <HandoffForm asset={asset} actions={actions} />}
      {formType === "damage" && <DamageReportForm asset={asset} actions={actions} />}

      <Row>
        {otherTypes.map((type) => (
          <Button
            key={type}
            label={ACTION_LABELS[type]}
            variant="secondary"
            isInRow
            onPress={() => setSelectedType(type)}
          />
        ))}
        {onOpenDetails && (
          <Button label="Details" variant="secondary" isInRow onPress={onOpenDetails} />
        )}
      </Row>
    </>
  );
}
