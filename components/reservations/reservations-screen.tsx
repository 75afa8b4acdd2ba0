import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useMemo, useState, type ReactNode } from "react";
import { TabScreen } from "@/components/navigation/tab-screen";
import { ScanButton } from "@/components/scan/scan-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Pill, PillRow } from "@/components/ui/pill";
import { QueryContent } from "@/components/ui/query-content";
import { ScreenList } from "@/components/ui/screen-content";
import { nowAtom } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { listReservationGroups, type ReservationGroup } from "@/libs/reservations/groups";
import { syncedReservationsAtom } from "@/libs/sync/atoms";
import { ReservationCard } from "./reservation-card";
import { ReservationCheckOutPanel } from "./reservation-check-out-panel";

function openForm(): void {
  router.push("/reservation-form");
}

function NoReservationsState({ isMine, isPast }: { isMine: boolean; isPast: boolean }): ReactNode {
  const upcomingTitle = isMine ? "You have nothing reserved" : "Nothing is reserved";
  return (
    <EmptyState
      icon="calendar-month"
      tone="purple"
      title={isPast ? "No past reservations" : upcomingTitle}
      message={
        isPast
          ? "Reservations move here when they end or are cancelled."
          : "Reserve what a job needs, and it will be there on the day."
      }
    >
      <Button label="Reserve equipment" onPress={openForm} />
    </EmptyState>
  );
}

export function ReservationsScreen(): ReactNode {
  const session = useSessionRuntime();
  const actor = useCurrentMember();
  const now = useAtomValue(nowAtom);
  const { items, error } = useAtomValue(syncedReservationsAtom);
  const [isMine, setIsMine] = useState(true);
  const [isPast, setIsPast] = useState(false);
  const [checkOutGroup, setCheckOutGroup] = useState<ReservationGroup | null>(null);

  const memberId = isMine ? actor.id : undefined;
  const groups = useMemo(
    () => listReservationGroups(items ?? [], { memberId, isPast }, now),
    [items, memberId, isPast, now],
  );

  return (
    <TabScreen
      title="Reservations"
      actions={<IconButton icon="plus" label="New reservation" onPress={openForm} />}
      overlay={
        checkOutGroup ? (
          <ReservationCheckOutPanel group={checkOutGroup} onClose={() => setCheckOutGroup(null)} />
        ) : (
          <ScanButton />
        )
      }
    >
      <PillRow>
        <Pill label="My reservations" isSelected={isMine} onPress={() => setIsMine(true)} />
        <Pill label="Everyone" isSelected={!isMine} onPress={() => setIsMine(false)} />
        <Pill
          label="Past"
          icon={isPast ? "close" : "history"}
          isSelected={isPast}
          onPress={() => setIsPast(!isPast)}
        />
      </PillRow>
      <ScreenList
        key={`${isMine} ${isPast}`}
        data={groups}
        keyExtractor={({ key }) => key}
        onRefresh={() => session.syncSession()}
        emptyState={
          <QueryContent query={{ data: items, error, refetch: () => session.syncSession() }}>
            {() => <NoReservationsState isMine={isMine} isPast={isPast} />}
          </QueryContent>
        }
        renderItem={({ item }) => <ReservationCard group={item} onCheckOut={setCheckOutGroup} />}
      />
    </TabScreen>
  );
}
