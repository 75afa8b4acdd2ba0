import { isOverdue } from "@domain/asset-status";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Column, Row } from "@/components/ui/layout";
import { useDateFormatter } from "@/hooks/use-clock";
import { useIdentity } from "@/hooks/use-identity";
import { useMember } from "@/hooks/use-members";
import type { Asset } from "@/libs/api/types";
import { formatShortName } from "@/libs/member-names";
import { joinDetails } from "@/libs/text";

export function HolderSummary({
  asset,
  trailing,
}: {
  asset: Asset;
  trailing?: ReactNode;
}): ReactNode {
  const holder = useMember(asset.holderId);
  const isCurrentMember = useIdentity()?.member?.id === asset.holderId;
  const formatter = useDateFormatter();
  const isLate = isOverdue(asset, formatter.now);
  const dueText = asset.dueAt
    ? `${isLate ? "Was due" : "Due"} ${formatter.formatDueAt(asset.dueAt)}`
    : "No due date";

  return (
    <Row gap={12}>
      <Avatar member={holder} size={44} />
      <Column isFlexible>
        <AppText variant="row" numberOfLines={2}>
          {isCurrentMember ? "You have it" : `${formatShortName(holder)} has it`}
        </AppText>
        <AppText variant="caption" color={isLate ? "red" : "secondaryText"}>
          {joinDetails(asset.jobNumber && `Job ${asset.jobNumber}`, dueText)}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
