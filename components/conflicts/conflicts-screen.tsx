import type { ReactNode } from "react";
import { SyncBanner } from "@/components/sync/sync-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { SkeletonList } from "@/components/ui/skeleton";
import { useOpenConflicts } from "@/hooks/use-conflicts";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { loadNextPage } from "@/libs/sync/pagination";
import { ConflictCard } from "./conflict-card";

export function ConflictsScreen(): ReactNode {
  const session = useSessionRuntime();
  const conflicts = useOpenConflicts();

  return (
    <StackScreen title="Conflicts" backLabel="More">
      <SyncBanner />
      <ScreenList
        data={conflicts.data?.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConflictCard conflict={item} />}
        onRefresh={() => session.syncSession()}
        onEndReached={() => loadNextPage(conflicts)}
        ListFooterComponent={conflicts.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
        emptyState={
          <QueryContent query={conflicts} skeleton={<SkeletonList rowCount={3} />}>
            {() => (
              <EmptyState
                icon="check-circle-outline"
                tone="green"
                title="No conflicts"
                message="If two people take the same asset with no signal, you settle it here."
              />
            )}
          </QueryContent>
        }
      />
    </StackScreen>
  );
}
