import type { CalendarDate } from "@domain/calendar-dates";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useServices } from "@/platform/services";

interface DateDialogProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The platform's picker for one calendar date. It is open while mounted. */
export function DateDialog({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DateDialogProps): ReactNode {
  const { DateTimeDialog } = useServices();

  function confirmDate(date: Date): void {
    onClose();
    onSelect(lightFormat(date, "yyyy-MM-dd"));
  }

  return (
    <DateTimeDialog
      mode="date"
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}
