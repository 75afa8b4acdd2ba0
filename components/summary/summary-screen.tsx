import { useState, type ReactNode } from "react";
import { SyncBanner } from "@/components/sync/sync-banner";
import { DateRangeSheet } from "@/components/ui/date-range-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Pill, PillRow } from "@/components/ui/pill";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useDateFormatter } from "@/hooks/use-clock";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { useSummary } from "@/hooks/use-summary";
import { formatDateRange, getRecentRange, type DateRange } from "@/libs/dates/date-ranges";
import { RangeFigures } from "./range-figures";
import { StatusCard } from "./status-card";

const PRESETS = [
  { label: "Week", dayCount: 7 },
  { label: "Month", dayCount: 30 },
  { label: "Year", dayCount: 365 },
];

function FiguresSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="36%" height={24} />
      <SkeletonBlock height={180} />
      <SkeletonBlock width="36%" height={24} />
      <SkeletonBlock height={180} />
    </Skeleton>
  );
}

export function SummaryScreen(): ReactNode {
  const session = useSessionRuntime();
  const formatter = useDateFormatter();
  const [selection, setSelection] = useState<number | DateRange>(30);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof selection === "number";
  const range = isPreset ? getRecentRange(formatter.today, selection) : selection;
  const summaryQuery = useSummary(range);

  return (
    <StackScreen title="Summary" backLabel="More">
      <SyncBanner />
      <ScreenScrollView onRefresh={() => session.syncSession()}>
        <StatusCard />
        <PillRow>
          {PRESETS.map(({ label, dayCount }) => (
            <Pill
              key={label}
              label={label}
              isSelected={dayCount === selection}
              onPress={() => setSelection(dayCount)}
            />
          ))}
          <Pill
            label={isPreset ? "Custom" : formatDateRange(range, formatter)}
            isSelected={!isPreset}
            onPress={() => setIsSheetOpen(true)}
          />
        </PillRow>
        <QueryContent query={summaryQuery} skeleton={<FiguresSkeleton />}>
          {(summary) =>
            summary.categories.length > 0 ? (
              <RangeFigures summary={summary} range={range} />
            ) : (
              <EmptyState
                icon="chart-bar"
                title="Nothing to sum up yet"
                message="You had no assets on these dates. Add some, check them out, and their use shows here."
              />
            )
          }
        </QueryContent>
      </ScreenScrollView>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          onSelect={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
