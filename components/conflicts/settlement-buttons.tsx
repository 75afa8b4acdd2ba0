import { findReassignmentBlocker, hasReceiver } from "@domain/conflicts";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MemberField } from "@/components/members/member-picker";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { LabelledGroup } from "@/components/ui/section";
import { useConflictSettlement } from "@/hooks/use-conflict-settlement";
import type { Conflict } from "@/hooks/use-conflicts";
import { useMember } from "@/hooks/use-members";
import type { Asset, Member } from "@/libs/api/types";
import { formatShortName } from "@/libs/member-names";

/** Returns why the asset cannot be given to `receiver`, or null. */
function describeBlocker(
  asset: Asset,
  receiver: Member | undefined,
  isReturned: boolean,
): string | null {
  const name = formatShortName(receiver);
  switch (findReassignmentBlocker(asset, receiver?.id ?? null, isReturned)) {
    case "already_holder":
      return `${name} already has it.`;
    case "asset_returned":
      return `${name} has since returned it or handed it on.`;
    case "asset_unavailable":
      return "It cannot go out at the moment.";
    case null:
      return receiver?.active === false ? `${name} has been deactivated.` : null;
  }
}

export function SettlementButtons({
  conflict,
  asset,
}: {
  conflict: Conflict;
  asset: Asset;
}): ReactNode {
  const { type, toMemberId } = conflict.transaction;
  const { dismissConflict, reassignAsset, pendingStatus } = useConflictSettlement(
    conflict.id,
    asset,
  );
  // After a wrong kiosk PIN the transaction has no receiver, and the admin chooses one.
  const [chosenMemberId, setChosenMemberId] = useState<string>();
  const receiver = useMember(toMemberId ?? chosenMemberId);
  const blockerText = hasReceiver(type)
    ? describeBlocker(asset, receiver, conflict.isReturned)
    : null;
  const isStillHeld = type === "check_in" && asset.holderId !== null;
  const hint = isStillHeld ? "If it really is back, open it and check it in." : blockerText;

  return (
    <>
      {hasReceiver(type) && !toMemberId && (
        <LabelledGroup label="Who took it?">
          <MemberField
            title="Who took it?"
            memberId={chosenMemberId}
            onSelect={setChosenMemberId}
          />
        </LabelledGroup>
      )}
      {hint && (
        <AppText variant="callout" color="secondaryText">
          {hint}
        </AppText>
      )}
      <Row>
        <Button
          label="Dismiss"
          variant="secondary"
          isInRow
          isLoading={pendingStatus === "dismissed"}
          isDisabled={pendingStatus === "reassigned"}
          onPress={dismissConflict}
        />
        {receiver && !blockerText && (
          <Row style={styles.wideButton}>
            <Button
              label={`Give to ${formatShortName(receiver)}`}
              isInRow
              isLoading={pendingStatus === "reassigned"}
              isDisabled={pendingStatus === "dismissed"}
              onPress={() => reassignAsset(receiver.id)}
            />
          </Row>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { flex: 1.8 },
});
