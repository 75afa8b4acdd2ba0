import { useState, type ReactNode } from "react";
import { useDateFormatter } from "@/hooks/use-clock";
import type { DateRange } from "@/libs/dates/date-ranges";
import { Button } from "./button";
import { DateDialog } from "./date-dialog";
import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";
import { ModalSheet } from "./modal-sheet";
import { SheetScreen } from "./screen";
import { ScreenScrollView } from "./screen-content";

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
  /** Preset ranges, shown above the two dates. */
  children?: ReactNode;
}

/** Chooses a range of past days. It is open while mounted. */
export function DateRangeSheet({
  initialRange,
  onSelect,
  onClose,
  children,
}: DateRangeSheetProps): ReactNode {
  const formatter = useDateFormatter();
  const [{ from, to }, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const closeDialog = (): void => setEditedBound(null);

  function applyRange(): void {
    onClose();
    onSelect({ from, to });
  }

  return (
    <ModalSheet onClose={onClose}>
      <SheetScreen title="Dates" onCancel={onClose}>
        <ScreenScrollView>
          {children}
          <ListGroup title="Choose dates">
            <ListRow
              title="From"
              value={formatter.formatDate(from, "weekdayDate")}
              onPress={() => setEditedBound("from")}
            />
            <ListRow
              title="To"
              value={formatter.formatDate(to, "weekdayDate")}
              onPress={() => setEditedBound("to")}
            />
          </ListGroup>
          <Button label="Show these dates" onPress={applyRange} />
        </ScreenScrollView>
        {editedBound === "from" && (
          <DateDialog
            value={from}
            maximumDate={formatter.today}
            onSelect={(date) => setRange({ from: date, to: date > to ? date : to })}
            onClose={closeDialog}
          />
        )}
        {editedBound === "to" && (
          <DateDialog
            value={to}
            maximumDate={formatter.today}
            onSelect={(date) => setRange({ from: date < from ? date : from, to: date })}
            onClose={closeDialog}
          />
        )}
      </SheetScreen>
    </ModalSheet>
  );
}
