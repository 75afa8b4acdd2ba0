import { addCalendarDays, type CalendarDate } from "@domain/calendar-dates";
import { useState, type ReactNode } from "react";
import { DateDialog } from "@/components/ui/date-dialog";
import { Pill, PillRow } from "@/components/ui/pill";
import { LabelledGroup } from "@/components/ui/section";
import { useDateFormatter } from "@/hooks/use-clock";

const PRESETS = [
  { label: "Today", dayOffset: 0 },
  { label: "Tomorrow", dayOffset: 1 },
  { label: "1 week", dayOffset: 7 },
];

interface DueDateFieldProps {
  value: CalendarDate | null;
  /** Hides later presets and "No date". */
  maximumDate?: CalendarDate;
  onChange: (dueDate: CalendarDate | null) => void;
}

export function DueDateField({ value, maximumDate, onChange }: DueDateFieldProps): ReactNode {
  const formatter = useDateFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const presets = PRESETS.map(({ label, dayOffset }) => ({
    label,
    date: addCalendarDays(formatter.today, dayOffset),
  })).filter(({ date }) => !maximumDate || date <= maximumDate);
  const isCustom = value !== null && !presets.some(({ date }) => date === value);

  return (
    <LabelledGroup label="Due back">
      <PillRow>
        {presets.map(({ label, date }) => (
          <Pill
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Pill
          label={isCustom ? formatter.formatDate(value) : "Pick"}
          icon="calendar-blank-outline"
          isSelected={isCustom}
          onPress={() => setIsDialogOpen(true)}
        />
        {!maximumDate && (
          <Pill label="No date" isSelected={value === null} onPress={() => onChange(null)} />
        )}
      </PillRow>
      {isDialogOpen && (
        <DateDialog
          value={value ?? formatter.today}
          minimumDate={formatter.today}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </LabelledGroup>
  );
}
