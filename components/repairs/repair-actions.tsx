import type { ReactNode } from "react";
import { IconCaption } from "@/components/damage/icon-caption";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useDateFormatter } from "@/hooks/use-clock";
import { useReportMutation } from "@/hooks/use-damage-reports";
import { useMember } from "@/hooks/use-members";
import type { Asset } from "@/libs/api/types";
import type { DamageReport } from "@/libs/damage/reports";
import { showSuccess } from "@/libs/feedback";
import { formatShortName } from "@/libs/member-names";
import { useServices } from "@/platform/services";

/** Says who is waiting for the asset, which makes a repair urgent. */
function ReservationCaption({ asset }: { asset: Asset }): ReactNode {
  const { getCurrentReservation, getNextReservation } = useAssetRules();
  const formatter = useDateFormatter();
  const currentReservation = getCurrentReservation(asset);
  const reservation = currentReservation ?? getNextReservation(asset, null);
  const reserver = useMember(reservation?.memberId);
  if (!reservation) return null;

  const startDay = formatter.formatDay(formatter.getDate(reservation.startAt));
  const period = currentReservation ? "right now" : `from ${startDay}`;
  const text = `Reserved for ${formatShortName(reserver)} ${period}`;
  return <IconCaption icon="calendar-clock" color="purple" text={text} />;
}

interface RepairActionsProps {
  report: DamageReport;
  asset: Asset;
  onResolve: () => void;
}

export function RepairActions({ report, asset, onResolve }: RepairActionsProps): ReactNode {
  const { requestConfirmation } = useServices();
  const holderName = formatShortName(useMember(asset.holderId));
  const isHeld = asset.holderId !== null;
  const { mutate: changeReport, isPending } = useReportMutation(report.id, () =>
    showSuccess(`${asset.name} is in repair`),
  );

  function confirmCheckIn(): Promise<boolean> {
    return requestConfirmation({
      title: "Check in and start the repair?",
      message: `${holderName} still has ${asset.name}. Starting the repair checks it in.`,
      confirmLabel: "Start repair",
    });
  }

  async function startRepair(): Promise<void> {
    if (!isHeld || (await confirmCheckIn())) changeReport({ status: "in_repair" });
  }

  const isOpen = report.status === "open";
  return (
    <>
      {isHeld && (
        <IconCaption icon="account-arrow-right" color="blue" text={`${holderName} still has it`} />
      )}
      <ReservationCaption asset={asset} />
      <Row>
        {isOpen && (
          <Button label="Start repair" isInRow isLoading={isPending} onPress={startRepair} />
        )}
        <Button label="Resolve" variant="secondary" isInRow onPress={onResolve} />
      </Row>
    </>
  );
}
