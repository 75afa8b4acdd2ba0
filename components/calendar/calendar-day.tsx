import type { CalendarDate } from "@domain/calendar-dates";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { useDateFormatter } from "@/hooks/use-clock";
import { usePalette } from "@/hooks/use-palette";
import { formatLongDate } from "@/libs/dates/calendar-labels";
import type { DateRange } from "@/libs/dates/date-ranges";
import type { DayMark, FindDayMark } from "@/libs/reservations/calendar-marks";
import {
  MIN_TOUCH_SIZE,
  resolveColor,
  type ColorName,
  type Palette,
  type Tone,
} from "@/libs/theme";

const BAND_HEIGHT = 36;
const BAND_RADIUS = BAND_HEIGHT / 2;

export const MARK_STYLES: Record<DayMark["kind"], { label: string; tone: Tone }> = {
  reservation: { label: "Reserved", tone: "purple" },
  check_out: { label: "Checked out", tone: "blue" },
};

export interface CalendarState {
  findDayMark: FindDayMark;
  selection?: DateRange | null;
  onSelectDate: (date: CalendarDate) => void;
}

/** A context, because react-native-calendars passes only its own props to a day. */
export const CalendarContext = createContext<CalendarState>({
  findDayMark: () => undefined,
  onSelectDate: () => undefined,
});

function getDayColors(
  palette: Palette,
  mark: DayMark | undefined,
  isSelected: boolean,
): { color: ColorName; backgroundColor?: string } {
  if (isSelected) {
    const isTaken = mark !== undefined && !mark.isPartial;
    return {
      color: "onPrimary",
      backgroundColor: isTaken ? palette.tones.red.text : palette.primary,
    };
  }
  if (!mark) return { color: "text" };
  const { tone } = MARK_STYLES[mark.kind];
  return { color: tone, backgroundColor: palette.tones[tone].background };
}

export function CalendarDay({ date }: { date: CalendarDate }): ReactNode {
  const { findDayMark, selection, onSelectDate } = use(CalendarContext);
  const { today } = useDateFormatter();
  const palette = usePalette();

  const mark = findDayMark(date);
  const isSelected = Boolean(selection && selection.from <= date && date <= selection.to);
  const isFirstDay = isSelected ? date === selection?.from : mark?.isFirstDay;
  const isLastDay = isSelected ? date === selection?.to : mark?.isLastDay;
  const { color, backgroundColor } = getDayColors(palette, mark, isSelected);
  const labelParts = [
    formatLongDate(date),
    date === today && "today",
    mark && MARK_STYLES[mark.kind].label,
    mark?.isPartial && "part of the day",
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      disabled={date < today}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.band,
          { backgroundColor },
          isFirstDay && styles.bandStart,
          isLastDay && styles.bandEnd,
        ]}
      >
        {date === today && (
          <View style={[styles.todayRing, { borderColor: resolveColor(palette, color) }]} />
        )}
        <AppText
          variant={backgroundColor ? "row" : "body"}
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </AppText>
        {mark?.isPartial && (
          <View style={[styles.dot, { backgroundColor: resolveColor(palette, color) }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", height: MIN_TOUCH_SIZE, justifyContent: "center" },
  band: { height: BAND_HEIGHT, alignItems: "center", justifyContent: "center" },
  bandStart: { borderTopStartRadius: BAND_RADIUS, borderBottomStartRadius: BAND_RADIUS },
  bandEnd: { borderTopEndRadius: BAND_RADIUS, borderBottomEndRadius: BAND_RADIUS },
  todayRing: { position: "absolute", width: 30, height: 30, borderRadius: 15, borderWidth: 1.5 },
  dot: { position: "absolute", bottom: 3, width: 4, height: 4, borderRadius: 2 },
});
