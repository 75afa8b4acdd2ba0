import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { AssetCard } from "@/components/assets/asset-card";
import { HistoryList } from "@/components/history/history-list";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupedList } from "@/components/ui/grouped-list";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { useAssetsById } from "@/hooks/use-assets";
import {
  summaryDetailAtom,
  useAssetUsage,
  useStatusFigures,
  useSummary,
  type SummaryDetail,
} from "@/hooks/use-summary";
import { openAsset } from "@/libs/navigation";
import { AssetUsageRow, JobUsageRow } from "./usage-rows";

type DetailProps<Kind> = Extract<SummaryDetail, { kind: Kind }>;

const emptyState = (
  <EmptyState
    icon="check"
    title="Nothing here"
    message="This figure is zero. Go back to see the others."
  />
);

function StatusList({ figure }: DetailProps<"status">): ReactNode {
  const assets = useStatusFigures()[figure];
  return (
    <ScreenList
      data={assets}
      keyExtractor={({ id }) => id}
      emptyState={emptyState}
      renderItem={({ item }) => <AssetCard asset={item} onPress={openAsset} />}
    />
  );
}

function UsageList({ range, category, isIdleOnly }: DetailProps<"usage">): ReactNode {
  const assetsById = useAssetsById();
  return (
    <QueryContent query={useAssetUsage(range)}>
      {({ items }) => (
        <GroupedList
          items={items
            .filter(
              ({ assetId }) =>
                category === undefined || assetsById.get(assetId)?.category === category,
            )
            .filter(
              ({ equipmentDays, checkOutCount }) =>
                !isIdleOnly || equipmentDays + checkOutCount === 0,
            )}
          getKey={({ assetId }) => assetId}
          emptyState={emptyState}
          renderRow={(usage) => <AssetUsageRow usage={usage} />}
        />
      )}
    </QueryContent>
  );
}

function JobList({ range }: DetailProps<"jobs">): ReactNode {
  return (
    <QueryContent query={useSummary(range)}>
      {({ jobs }) => (
        <GroupedList
          items={jobs}
          getKey={({ jobNumber }) => jobNumber}
          emptyState={emptyState}
          renderRow={(usage) => <JobUsageRow usage={usage} />}
        />
      )}
    </QueryContent>
  );
}

export function SummaryDetailScreen(): ReactNode {
  // Read once: a job's history opens on top of the job list, and sets the atom again.
  const [detail] = useState(useAtomValue(summaryDetailAtom));
  if (!detail) return <Redirect href="/admin/summary" />;

  return (
    <StackScreen title={detail.title}>
      {detail.kind === "status" && <StatusList {...detail} />}
      {detail.kind === "usage" && <UsageList {...detail} />}
      {detail.kind === "jobs" && <JobList {...detail} />}
      {detail.kind === "history" && <HistoryList filter={detail.filter} emptyState={emptyState} />}
    </StackScreen>
  );
}
