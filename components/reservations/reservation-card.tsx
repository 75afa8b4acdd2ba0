import { countDaysBetween } from "@domain/calendar-dates";
import { canManageReservation } from "@domain/reservations";
import { useRecyclingState } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Button, TextButton } from "@/components/ui/button";
import { Card, CARD_PADDING } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import { Separator } from "@/components/ui/list-group";
import { useCheckOutAssets } from "@/hooks/use-check-out-assets";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import { useMember } from "@/hooks/use-members";
import { useReservationCancellation } from "@/hooks/use-reservation-cancellation";
import type { DateFormatter } from "@/libs/dates/date-formatter";
import { formatShortName } from "@/libs/member-names";
import { isPastReservation, type ReservationGroup } from "@/libs/reservations/groups";
import { formatTimeRange } from "@/libs/reservations/messages";
import type { Tone } from "@/libs/theme";
import { ReservedAssetRow } from "./reserved-asset-row";

const COLLAPSED_ROW_COUNT = 4;

function getChip(
  { status, startAt, endAt }: ReservationGroup,
  formatter: DateFormatter,
): { label: string; tone: Tone } {
  if (status === "fulfilled") return { label: "Used", tone: "green" };
  if (status === "expired") return { label: "Not used", tone: "grey" };
  if (status === "cancelled") return { label: "Cancelled", tone: "grey" };
  if (endAt <= formatter.now) return { label: "Ended", tone: "grey" };
  if (startAt <= formatter.now) return { label: "Now", tone: "purple" };

  const dayCount = countDaysBetween(formatter.today, formatter.getDate(startAt));
  return { label: ["Today", "Tomorrow"][dayCount] ?? `In ${dayCount} days`, tone: "grey" };
}

interface ReservationCardProps {
  group: ReservationGroup;
  onCheckOut: (group: ReservationGroup) => void;
}

function CardButtons({ group, onCheckOut }: ReservationCardProps): ReactNode {
  const { confirmCancellation, isCancelling } = useReservationCancellation();
  const assetCount = useCheckOutAssets(group).length;
  return (
    <Row style={styles.buttons}>
      <Button
        label="Cancel"
        variant="secondary"
        isInRow
        isLoading={group.reservations.some(isCancelling)}
        onPress={() => confirmCancellation(group.reservations)}
      />
      {assetCount > 0 && (
        <Button
          label={group.reservations.length > 1 ? `Check out ${assetCount}` : "Check out"}
          isInRow
          onPress={() => onCheckOut(group)}
        />
      )}
    </Row>
  );
}

export function ReservationCard({ group, onCheckOut }: ReservationCardProps): ReactNode {
  const { reservations } = group;
  const actor = useCurrentMember();
  const member = useMember(group.memberId);
  const formatter = useDateFormatter();
  const [rowCount, setRowCount] = useRecyclingState(COLLAPSED_ROW_COUNT, [group.key]);
  const isPast = isPastReservation(group, formatter.now);
  const canManage = !isPast && canManageReservation(group, actor);

  return (
    <Card isFlush style={styles.card}>
      <Row gap={12} style={styles.header}>
        <Avatar member={member} />
        <Column isFlexible>
          <AppText role="heading" variant="row">
            {formatTimeRange(group, formatter)}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {group.memberId === actor.id ? "You" : formatShortName(member)}
          </AppText>
        </Column>
        <Chip {...getChip(group, formatter)} />
      </Row>
      <Separator />
      {reservations.slice(0, rowCount).map((reservation) => (
        <ReservedAssetRow
          key={reservation.id}
          reservation={reservation}
          isPast={isPast}
          isCancellable={canManage && reservations.length > 1}
        />
      ))}
      {reservations.length > rowCount && (
        <TextButton
          label={`Show all ${reservations.length}`}
          onPress={() => setRowCount(Infinity)}
        />
      )}
      {canManage && <CardButtons group={group} onCheckOut={onCheckOut} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  header: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  buttons: { padding: CARD_PADDING, paddingTop: 4 },
});
