import type { CalendarDate } from "@domain/calendar-dates";
import { canManageReservation, listBusyPeriods } from "@domain/reservations";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MonthCalendar } from "@/components/calendar/month-calendar";
import { WeekStrip } from "@/components/calendar/week-strip";
import { Avatar } from "@/components/ui/avatar";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { Separator } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import { useMember } from "@/hooks/use-members";
import type { Asset, Reservation } from "@/libs/api/types";
import { formatShortName } from "@/libs/member-names";
import { createDayMarkLookup } from "@/libs/reservations/calendar-marks";
import { formatTimeRange } from "@/libs/reservations/messages";
import { CancelReservationButton } from "./cancel-reservation-button";

const COLLAPSED_ROW_COUNT = 3;

function ReserverRow({ reservation }: { reservation: Reservation }): ReactNode {
  const actor = useCurrentMember();
  const member = useMember(reservation.memberId);
  const dates = formatTimeRange(reservation, useDateFormatter());
  return (
    <ListRow
      title={formatShortName(member)}
      isStrong
      subtitle={dates}
      leading={<Avatar member={member} size={34} />}
      trailing={
        canManageReservation(reservation, actor) && (
          <CancelReservationButton reservation={reservation} label={`Cancel ${dates}`} />
        )
      }
    />
  );
}

/** The Reservations section of Asset detail. Tapping a day starts a reservation on it. */
export function AssetReservations({ asset }: { asset: Asset }): ReactNode {
  const formatter = useDateFormatter();
  const reservations = useAssetRules().listReservations(asset);
  const [isExpanded, setIsExpanded] = useState(false);
  if (asset.status === "retired") return null;

  const openForm = (date?: CalendarDate): void =>
    router.push({ pathname: "/reservation-form", params: { assetId: asset.id, date } });
  const periods = listBusyPeriods(asset, reservations, null, formatter.now);
  const CalendarView = isExpanded ? MonthCalendar : WeekStrip;

  return (
    <Section title="Reservations" action={<TextButton label="Reserve" onPress={openForm} />}>
      <Card isFlush>
        <Column style={[styles.calendar, !isExpanded && styles.strip]}>
          <CalendarView
            findDayMark={createDayMarkLookup(periods, formatter)}
            onSelectDate={openForm}
          />
        </Column>
        {reservations.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((reservation) => (
          <ReserverRow key={reservation.id} reservation={reservation} />
        ))}
        <Separator />
        <ListRow
          title={isExpanded ? "Show week" : "Show month"}
          titleColor="primary"
          value={reservations.length === 0 ? "Not reserved" : `${reservations.length} upcoming`}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: 6 },
  strip: { paddingTop: 12, paddingHorizontal: 10 },
});
