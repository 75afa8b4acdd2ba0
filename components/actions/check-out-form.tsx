import { getRangeDays } from "@domain/reservations";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import type { AssetActions } from "@/hooks/use-asset-actions";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useCheckOutTerms } from "@/hooks/use-check-out-terms";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";
import { findOwnReservation, getLatestDueDate, limitDueDate } from "@/libs/reservations/due-dates";
import type { ActionFormProps } from "./action-form-props";
import { CheckOutFields } from "./check-out-fields";
import { ReservationNotice } from "./reservation-notice";

interface AssetsCheckOutFormProps {
  /** One asset, or those of one reservation. */
  assets: Asset[];
  actions: AssetActions;
  initialMemberId: string;
}

export function AssetsCheckOutForm({
  assets,
  actions,
  initialMemberId,
}: AssetsCheckOutFormProps): ReactNode {
  const formatter = useDateFormatter();
  const { listReservations } = useAssetRules();
  const reservations = assets.flatMap(listReservations);
  const ownReservation = findOwnReservation(reservations, initialMemberId, formatter);
  const { terms, updateTerms, saveAsDefault } = useCheckOutTerms({
    memberId: initialMemberId,
    ...(ownReservation && { dueDate: getRangeDays(ownReservation, formatter.timeZone).to }),
  });
  // Several assets have no common limit: `checkOut` applies each one's own.
  const maximumDueDate =
    assets.length === 1 ? getLatestDueDate(reservations, terms.memberId, formatter) : undefined;

  async function submitCheckOut(): Promise<void> {
    const isSaved = await actions.checkOut(assets, terms);
    if (isSaved && !ownReservation) saveAsDefault();
  }

  return (
    <>
      <ReservationNotice assets={assets} receiverId={terms.memberId} />
      <CheckOutFields
        terms={{ ...terms, dueDate: limitDueDate(terms.dueDate, maximumDueDate) }}
        maximumDueDate={maximumDueDate}
        onChange={updateTerms}
      />
      <Button label="Check out" onPress={submitCheckOut} />
    </>
  );
}

export function CheckOutForm({ asset, actions }: ActionFormProps): ReactNode {
  return (
    <AssetsCheckOutForm
      assets={[asset]}
      actions={actions}
      initialMemberId={useCurrentMember().id}
    />
  );
}
