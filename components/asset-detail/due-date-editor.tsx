import { getDayEnd, type CalendarDate } from "@domain/calendar-dates";
import { findDueDateLimit } from "@domain/due-dates";
import { useState, type ReactNode } from "react";
import { DueDateField } from "@/components/actions/due-date-field";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMember } from "@/hooks/use-members";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { Asset } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { formatShortName } from "@/libs/member-names";

const ERROR_MESSAGES = {
  asset_not_held: "It has just been checked in.",
  asset_reserved: "Someone has reserved it before then. Choose an earlier date.",
  stale_action: "It has just changed hands.",
};

export function DueDateEditor({
  asset,
  onClose,
}: {
  asset: Asset;
  onClose: () => void;
}): ReactNode {
  const { api, sender } = useSessionRuntime();
  const formatter = useDateFormatter();
  const reservations = useAssetRules().listReservations(asset);
  const limit = findDueDateLimit(asset, reservations, formatter.now);
  const reserverName = formatShortName(useMember(limit?.reservation.memberId));
  const isChangeable = !limit || limit.latestDueAt > formatter.now;

  const currentDate = asset.dueAt && formatter.getDate(asset.dueAt);
  const [dueDate, setDueDate] = useState<CalendarDate | null>(currentDate);

  async function saveDueDate(): Promise<Asset> {
    const dayEnd = dueDate && getDayEnd(dueDate, formatter.timeZone);
    const dueAt = limit && dayEnd && dayEnd > limit.latestDueAt ? limit.latestDueAt : dayEnd;
    // The check-out itself may still be in the queue.
    await sender.flush();
    return api.put("/assets/{id}/due-date", {
      path: { id: asset.id },
      body: { dueAt, expectedCustodyId: asset.custodyId },
    });
  }

  const { mutate, isPending } = useApiMutation({
    mutationFn: saveDueDate,
    topics: ["assets"],
    errorMessages: ERROR_MESSAGES,
    onSuccess({ name, dueAt }) {
      showSuccess(
        dueAt ? `${name} is due ${formatter.formatDueAt(dueAt)}` : `${name} has no due date`,
      );
      onClose();
    },
  });

  return (
    <>
      {limit && (
        <Notice
          tone="purple"
          icon="calendar-clock"
          message={`${reserverName} has reserved it from ${formatter.formatDay(formatter.getDate(limit.reservation.startAt))}, so it cannot stay out longer.`}
        />
      )}
      {isChangeable && (
        <DueDateField
          value={dueDate}
          maximumDate={limit ? formatter.getDate(limit.latestDueAt) : undefined}
          onChange={setDueDate}
        />
      )}
      <Row>
        <Button label="Cancel" variant="secondary" isInRow onPress={onClose} />
        {isChangeable && (
          <Button
            label="Save"
            isInRow
            isLoading={isPending}
            isDisabled={dueDate === currentDate}
            onPress={mutate}
          />
        )}
      </Row>
    </>
  );
}
