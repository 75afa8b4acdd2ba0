import { listTrackerFlags } from "@domain/trackers";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { GroupCell, GroupTitle } from "@/components/ui/list-group";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { SkeletonList } from "@/components/ui/skeleton";
import { useDateFormatter } from "@/hooks/use-clock";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { useIngestKeyStatus, useTrackers, type Tracker } from "@/hooks/use-trackers";
import { ConnectionSettings } from "./connection-settings";
import { TrackerRow } from "./tracker-row";

interface TrackerCell {
  tracker: Tracker;
  groupTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

function createCells(groupTitle: string, trackers: Tracker[]): TrackerCell[] {
  return trackers.map((tracker, index) => ({
    tracker,
    groupTitle,
    isFirst: index === 0,
    isLast: index === trackers.length - 1,
  }));
}

function openTrackerForm(id?: string): void {
  router.push({ pathname: "/tracker-form", params: { id } });
}

function TrackerList({ trackers }: { trackers: Tracker[] }): ReactNode {
  const { cache } = useSessionRuntime();
  const { now } = useDateFormatter();
  const keyQuery = useIngestKeyStatus();
  const isHealthy = (tracker: Tracker): boolean =>
    tracker.assetId !== null && listTrackerFlags(tracker, now).length === 0;

  return (
    <ScreenList
      data={[
        ...createCells(
          "Needs attention",
          trackers.filter((tracker) => !isHealthy(tracker)),
        ),
        ...createCells("Reporting", trackers.filter(isHealthy)),
      ]}
      keyExtractor={({ tracker }) => tracker.id}
      onRefresh={() => cache.refreshTopics(["trackers"])}
      renderItem={({ item: { tracker, groupTitle, isFirst, isLast } }) => (
        <>
          {isFirst && <GroupTitle>{groupTitle}</GroupTitle>}
          <GroupCell isFirst={isFirst} isLast={isLast}>
            <TrackerRow tracker={tracker} onPress={() => openTrackerForm(tracker.id)} />
          </GroupCell>
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="crosshairs-gps"
          tone="teal"
          title="No trackers yet"
          message="Fit a GPS tracker to an asset and follow it live on the map."
        >
          <Button label="Link a tracker" icon="plus" onPress={openTrackerForm} />
        </EmptyState>
      }
      ListFooterComponent={
        <QueryContent query={keyQuery} skeleton={<SkeletonList rowCount={2} />}>
          {({ createdAt }) => <ConnectionSettings keyCreatedAt={createdAt} />}
        </QueryContent>
      }
    />
  );
}

export function TrackersScreen(): ReactNode {
  return (
    <StackScreen
      title="Trackers"
      backLabel="More"
      action={<IconButton icon="plus" label="Link tracker" onPress={openTrackerForm} />}
    >
      <SyncBanner />
      <QueryContent query={useTrackers()}>
        {(trackers) => <TrackerList trackers={trackers} />}
      </QueryContent>
    </StackScreen>
  );
}
