import { hasOverlap, listBusyPeriods } from "@domain/reservations";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { MonthCalendar } from "@/components/calendar/month-calendar";
import { MemberField } from "@/components/members/member-picker";
import { Card } from "@/components/ui/card";
import { FormSheet } from "@/components/ui/form-sheet";
import { Column } from "@/components/ui/layout";
import { GroupTitle } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useAssetsById } from "@/hooks/use-assets";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import { useReservationForm } from "@/hooks/use-reservation-form";
import { useIsOnline } from "@/hooks/use-sync-status";
import { createDayMarkLookup } from "@/libs/reservations/calendar-marks";
import { formatTimeRange } from "@/libs/reservations/messages";
import { selectDate, toTimeRange } from "@/libs/reservations/selection";
import { AssetsField } from "./assets-field";
import { FieldMessage } from "./field-message";
import { TimesField } from "./times-field";

export function ReservationFormSheet(): ReactNode {
  const params = useLocalSearchParams<{ assetId?: string; date?: string }>();
  const actor = useCurrentMember();
  const formatter = useDateFormatter();
  const assetsById = useAssetsById();
  const { listReservations } = useAssetRules();
  const isOnline = useIsOnline();

  const initialDate = z.iso.date().safeParse(params.date).data;
  const form = useReservationForm({
    assetIds: params.assetId ? [params.assetId] : [],
    memberId: actor.id,
    dates: initialDate ? selectDate(null, initialDate) : null,
    times: null,
  });
  const { values, errors, updateField } = form;
  const { memberId, dates, times } = values;

  const assets = values.assetIds.flatMap((assetId) => assetsById.get(assetId) ?? []);
  const periods = assets.flatMap((asset) =>
    listBusyPeriods(asset, listReservations(asset), memberId, formatter.now),
  );
  const range = dates && toTimeRange(dates, times, formatter);

  return (
    <FormSheet title="Reserve" form={form}>
      {!isOnline && !form.failure && (
        <Notice tone="grey" icon="cloud-off-outline" message="Reserving needs a connection." />
      )}
      <AssetsField
        assets={assets}
        reserverId={memberId}
        overlaps={periods.filter((period) => range && hasOverlap(period, range))}
        error={errors.assetIds?.message}
        onChange={(assetIds) => updateField("assetIds", assetIds)}
      />
      <Column gap={6}>
        <FieldMessage
          error={errors.dates?.message}
          value={range && formatTimeRange(range, formatter)}
          hint="Tap the first day, then the last."
        />
        <Card isFlush style={{ padding: 6 }}>
          <MonthCalendar
            findDayMark={createDayMarkLookup(periods, formatter)}
            selection={dates}
            onSelectDate={(date) => updateField("dates", selectDate(dates, date))}
          />
        </Card>
      </Column>
      <TimesField
        times={times}
        error={errors.times?.message}
        onChange={(value) => updateField("times", value)}
      />
      {actor.role === "admin" && (
        <Column>
          <GroupTitle>Reserve for</GroupTitle>
          <MemberField
            title="Reserve for"
            memberId={memberId}
            onSelect={(value) => updateField("memberId", value)}
          />
        </Column>
      )}
    </FormSheet>
  );
}
