import { splitIntoBatches } from "@domain/batches";
import type { Reservation } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { describeReservedAssets } from "@/libs/reservations/messages";
import { useServices } from "@/platform/services";
import { useApiMutation } from "./use-api-mutation";
import { useAssetsById } from "./use-assets";
import { useSessionRuntime } from "./use-runtime";

export interface ReservationCancellation {
  confirmCancellation: (reservations: Reservation[]) => Promise<void>;
  /** For the reservations of assets that were just checked in early. */
  offerRelease: (reservations: Reservation[]) => Promise<void>;
  isCancelling: (reservation: Reservation) => boolean;
}

export function useReservationCancellation(): ReservationCancellation {
  const { api, sender } = useSessionRuntime();
  const { requestConfirmation } = useServices();
  const assetsById = useAssetsById();
  const describeAssets = (reservations: Reservation[]): string =>
    describeReservedAssets(reservations, assetsById);

  const cancellation = useApiMutation({
    async mutationFn(reservations: Reservation[]) {
      // The server tells a used reservation from an unused one by the history.
      await sender.flush();
      for (const reservationIds of splitIntoBatches(reservations.map(({ id }) => id)))
        await api.post("/reservations/cancel", { body: { reservationIds } });
    },
    topics: ["reservations"],
    onSuccess: (_result, reservations) =>
      showSuccess(`${describeAssets(reservations)} no longer reserved`),
  });

  return {
    isCancelling: (reservation) =>
      cancellation.isPending && cancellation.variables.includes(reservation),
    async confirmCancellation(reservations) {
      const isConfirmed = await requestConfirmation({
        title: "Cancel this reservation?",
        message: `${describeAssets(reservations)} will be free for others to reserve or check out.`,
        confirmLabel: "Cancel it",
        cancelLabel: "Keep",
        isDestructive: true,
      });
      if (isConfirmed) cancellation.mutate(reservations);
    },
    async offerRelease(reservations) {
      const isConfirmed = await requestConfirmation({
        title: "Release the rest?",
        message: `The reservation of ${describeAssets(reservations)} has time left. Release it so that others can use that time.`,
        confirmLabel: "Release",
        cancelLabel: "Keep",
      });
      if (isConfirmed) cancellation.mutate(reservations);
    },
  };
}
