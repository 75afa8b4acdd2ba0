import { useAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { DateRangeSheet } from "@/components/ui/date-range-sheet";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { useDateFormatter } from "@/hooks/use-clock";
import { historyFilterAtom } from "@/hooks/use-history";
import { formatDateRange, getRecentRange, type DateRange } from "@/libs/dates/date-ranges";

export function HistoryDateFilter(): ReactNode {
  const [filter, setFilter] = useAtom(historyFilterAtom);
  const formatter = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const presets: { label: string; range?: DateRange }[] = [
    { label: "Any time" },
    { label: "Today", range: getRecentRange(formatter.today, 1) },
    { label: "Last 7 days", range: getRecentRange(formatter.today, 7) },
    { label: "Last 30 days", range: getRecentRange(formatter.today, 30) },
  ];
  const activePreset = presets.find(
    ({ range }) => range?.from === filter.from && range?.to === filter.to,
  );
  const activeRange = { from: filter.from ?? formatter.today, to: filter.to ?? formatter.today };

  function selectRange(range: DateRange | undefined): void {
    setIsSheetOpen(false);
    setFilter({ ...filter, from: range?.from, to: range?.to });
  }

  return (
    <>
      <Pill
        label={activePreset?.label ?? formatDateRange(activeRange, formatter)}
        trailingIcon="chevron-down"
        isSelected={filter.from !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={activeRange}
          onSelect={selectRange}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {presets.map((preset) => (
              <ListRow
                key={preset.label}
                title={preset.label}
                trailing={preset === activePreset ? <Icon name="check" color="primary" /> : null}
                onPress={() => selectRange(preset.range)}
              />
            ))}
          </ListGroup>
        </DateRangeSheet>
      )}
    </>
  );
}
