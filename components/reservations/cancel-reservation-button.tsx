import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { useReservationCancellation } from "@/hooks/use-reservation-cancellation";
import type { Reservation } from "@/libs/api/types";

export function CancelReservationButton({
  reservation,
  label,
}: {
  reservation: Reservation;
  label: string;
}): ReactNode {
  const { confirmCancellation, isCancelling } = useReservationCancellation();
  return (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={label}
      isLoading={isCancelling(reservation)}
      onPress={() => confirmCancellation([reservation])}
    />
  );
}
