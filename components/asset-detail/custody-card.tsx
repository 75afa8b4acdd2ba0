import { canManageCustody } from "@domain/action-rules";
import type { ActionType } from "@domain/transactions";
import { useState, type ReactNode } from "react";
import { BlockedNotice } from "@/components/actions/blocked-notice";
import { HolderSummary } from "@/components/actions/holder-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useCurrentMember } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";
import { DueDateEditor } from "./due-date-editor";

interface CustodyCardProps {
  asset: Asset;
  onAction: (type: ActionType) => void;
}

function HolderCard({
  asset,
  onAction,
  canHandOff,
}: CustodyCardProps & { canHandOff: boolean }): ReactNode {
  const canChangeDueDate = canManageCustody(asset, useCurrentMember());
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <IconButton icon="calendar-edit" label="Change due date" onPress={() => setIsEditing(true)} />
  );

  return (
    <Card>
      <HolderSummary asset={asset} trailing={canChangeDueDate && !isEditing && editButton} />
      {isEditing ? (
        <DueDateEditor asset={asset} onClose={() => setIsEditing(false)} />
      ) : (
        <Row>
          <Button label="Check in" isInRow onPress={() => onAction("check_in")} />
          {canHandOff && (
            <Button
              label="Hand off"
              variant="secondary"
              isInRow
              onPress={() => onAction("handoff")}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

export function CustodyCard({ asset, onAction }: CustodyCardProps): ReactNode {
  const allowedTypes = useAssetRules().listActions(asset, useCurrentMember());
  if (allowedTypes.includes("check_out"))
    return <Button label="Check out" onPress={() => onAction("check_out")} />;
  if (!allowedTypes.includes("check_in")) return <BlockedNotice asset={asset} />;

  // The key closes the due date editor when the holder changes.
  return (
    <HolderCard
      key={asset.custodyId}
      asset={asset}
      onAction={onAction}
      canHandOff={allowedTypes.includes("handoff")}
    />
  );
}
