import type { ActionType } from "@domain/transactions";
import { useState, type ReactNode } from "react";
import { CheckOutFields } from "@/components/actions/check-out-fields";
import { ReservationNotice } from "@/components/actions/reservation-notice";
import { MemberPicker } from "@/components/members/member-picker";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { SelectField } from "@/components/ui/select-field";
import type { AssetActions } from "@/hooks/use-asset-actions";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useCheckOutTerms, type CheckOutTermsState } from "@/hooks/use-check-out-terms";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";
import { joinDetails } from "@/libs/text";

function CollapsedTerms({ terms, updateTerms }: CheckOutTermsState): ReactNode {
  const formatter = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <CheckOutFields terms={terms} onChange={updateTerms} />;

  const summary = joinDetails(
    terms.jobNumber ? `Job ${terms.jobNumber}` : "No job",
    terms.dueDate ? `Due ${formatter.formatDay(terms.dueDate)}` : "No due date",
  );
  return (
    <SelectField label="Job and due date" value={summary} onPress={() => setIsExpanded(true)} />
  );
}

function findSoleHolderId(assets: Asset[]): string | null | undefined {
  const holderId = assets[0]?.holderId;
  return assets.every((asset) => asset.holderId === holderId) ? holderId : undefined;
}

interface BatchActionsProps {
  assets: Asset[];
  actions: AssetActions;
  /** Shown while no asset allows an action. */
  emptyMessage: string;
}

/** One button per action that any of `assets` allows, with its count. The other assets are left alone. */
export function BatchActions({ assets, actions, emptyMessage }: BatchActionsProps): ReactNode {
  const actor = useCurrentMember();
  const { listActions } = useAssetRules();
  const termsState = useCheckOutTerms();
  const [isPickingReceiver, setIsPickingReceiver] = useState(false);

  const listEligibleAssets = (type: ActionType): Asset[] =>
    assets.filter((asset) => listActions(asset, actor).includes(type));
  const checkOutAssets = listEligibleAssets("check_out");
  const checkInAssets = listEligibleAssets("check_in");
  const handoffAssets = listEligibleAssets("handoff");
  const canCheckOut = checkOutAssets.length > 0;

  async function submitCheckOut(): Promise<void> {
    if (await actions.checkOut(checkOutAssets, termsState.terms)) termsState.saveAsDefault();
  }

  if (!canCheckOut && checkInAssets.length === 0)
    return <AppText color="secondaryText">{emptyMessage}</AppText>;
  return (
    <>
      {canCheckOut && (
        <ReservationNotice assets={checkOutAssets} receiverId={termsState.terms.memberId} />
      )}
      {canCheckOut && <CollapsedTerms {...termsState} />}
      {canCheckOut && (
        <Button label={`Check out ${checkOutAssets.length}`} onPress={submitCheckOut} />
      )}
      {checkInAssets.length > 0 && (
        <Row>
          <Button
            label={`Check in ${checkInAssets.length}`}
            variant={canCheckOut ? "secondary" : "primary"}
            isInRow
            onPress={() => actions.checkIn(checkInAssets)}
          />
          {handoffAssets.length > 0 && (
            <Button
              label={`Hand off ${handoffAssets.length}`}
              variant="secondary"
              isInRow
              onPress={() => setIsPickingReceiver(true)}
            />
          )}
        </Row>
      )}
      {isPickingReceiver && (
        <MemberPicker
          title="Hand to"
          excludedMemberId={findSoleHolderId(handoffAssets)}
          onSelect={(memberId) => actions.handOff(handoffAssets, memberId)}
          onClose={() => setIsPickingReceiver(false)}
        />
      )}
    </>
  );
}
