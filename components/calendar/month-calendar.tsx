import { addCalendarDays, type CalendarDate } from "@domain/calendar-dates";
import { useCalendars, Weekday } from "expo-localization";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { useDateFormatter } from "@/hooks/use-clock";
import { formatMonth } from "@/libs/dates/calendar-labels";
import { CalendarContext, CalendarDay, MARK_STYLES, type CalendarState } from "./calendar-day";
import { WeekdayLabels } from "./week-strip";

const REFERENCE_SUNDAY = "2023-01-01";
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function GridDay({ date }: { date?: DateData }): ReactNode {
  return date && <CalendarDay date={date.dateString} />;
}

/** Replaces the library's header, which does not follow the device's locale or colour scheme. */
function EmptyHeader(): null {
  return null;
}

export function MonthCalendar(state: CalendarState): ReactNode {
  const { today } = useDateFormatter();
  const [month, setMonth] = useState(getMonthStart(state.selection?.from ?? today));
  const firstDayIndex = (useCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;

  return (
    <CalendarContext value={state}>
      <Row gap={0}>
        <AppText role="heading" variant="row" style={styles.title}>
          {formatMonth(month)}
        </AppText>
        {month > today && (
          <IconButton
            variant="plain"
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonth(getMonthStart(addCalendarDays(month, -1)))}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(getMonthStart(addCalendarDays(month, 31)))}
        />
      </Row>
      <WeekdayLabels firstDate={addCalendarDays(REFERENCE_SUNDAY, firstDayIndex)} />
      <Calendar
        initialDate={month}
        firstDay={firstDayIndex}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={GridDay}
        theme={THEME}
        style={styles.grid}
      />
      <Row aria-hidden gap={6} style={styles.legend}>
        <Chip {...MARK_STYLES.reservation} />
        <Chip {...MARK_STYLES.check_out} />
        <AppText variant="caption" color="secondaryText">
          • Part of the day
        </AppText>
      </Row>
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: 8 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  legend: { flexWrap: "wrap", padding: 8 },
});
