import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import type { ClockTimes } from "@/libs/reservations/selection";
import { useServices } from "@/platform/services";
import { FieldMessage } from "./field-message";

const DEFAULT_TIMES: ClockTimes = { start: "08:00", end: "17:00" };
const BOUNDS = [
  { bound: "start", title: "Starts" },
  { bound: "end", title: "Ends" },
] as const;

// The picker takes a Date in the device's time zone. This day has no daylight-saving change.
function toPickerDate(time: string): Date {
  return parseISO(`2026-01-15T${time}`);
}

interface TimesFieldProps {
  /** Null means whole days. */
  times: ClockTimes | null;
  error?: string;
  onChange: (times: ClockTimes | null) => void;
}

export function TimesField({ times, error, onChange }: TimesFieldProps): ReactNode {
  const { DateTimeDialog } = useServices();
  const [editedBound, setEditedBound] = useState<keyof ClockTimes | null>(null);

  return (
    <Column gap={6}>
      <ListGroup>
        <SwitchRow
          title="All day"
          value={times === null}
          onChange={(isAllDay) => onChange(isAllDay ? null : DEFAULT_TIMES)}
        />
        {times &&
          BOUNDS.map(({ bound, title }) => (
            <ListRow
              key={bound}
              title={title}
              value={toPickerDate(times[bound]).toLocaleTimeString(undefined, {
                hour: "numeric",
                minute: "2-digit",
              })}
              onPress={() => setEditedBound(bound)}
            />
          ))}
      </ListGroup>
      <FieldMessage error={error} />
      {times && editedBound && (
        <DateTimeDialog
          mode="time"
          value={toPickerDate(times[editedBound])}
          onCancel={() => setEditedBound(null)}
          onConfirm={(date) => {
            setEditedBound(null);
            onChange({ ...times, [editedBound]: lightFormat(date, "HH:mm") });
          }}
        />
      )}
    </Column>
  );
}
