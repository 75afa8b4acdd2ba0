import { addCalendarDays, type CalendarDate } from "@domain/calendar-dates";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { useDateFormatter } from "@/hooks/use-clock";
import { formatWeekdayInitial } from "@/libs/dates/calendar-labels";
import { CalendarContext, CalendarDay, type CalendarState } from "./calendar-day";

function listWeekDates(firstDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(firstDate, index));
}

export function WeekdayLabels({ firstDate }: { firstDate: CalendarDate }): ReactNode {
  return (
    <Row aria-hidden gap={0}>
      {listWeekDates(firstDate).map((date) => (
        <Column key={date} isFlexible>
          <AppText variant="caption" color="secondaryText" align="center">
            {formatWeekdayInitial(date)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** Today and the six days after it. */
export function WeekStrip(state: CalendarState): ReactNode {
  const { today } = useDateFormatter();
  return (
    <CalendarContext value={state}>
      <WeekdayLabels firstDate={today} />
      <Row gap={0}>
        {listWeekDates(today).map((date) => (
          <Column key={date} isFlexible>
            <CalendarDay date={date} />
          </Column>
        ))}
      </Row>
    </CalendarContext>
  );
}
