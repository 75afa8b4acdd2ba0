import type { ReactNode } from "react";
import { ScreenList } from "@/components/ui/screen-content";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAssetsById } from "@/hooks/use-assets";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { Asset } from "@/libs/api/types";
import type { DamageReport } from "@/libs/damage/reports";
import { RepairCard } from "./repair-card";

interface ReportListProps {
  reports: DamageReport[];
  emptyState: ReactNode;
  renderFooter: (report: DamageReport, asset: Asset) => ReactNode;
  isLoadingMore?: boolean;
  onEndReached?: () => void;
}

export function ReportList({
  reports,
  emptyState,
  renderFooter,
  isLoadingMore,
  onEndReached,
}: ReportListProps): ReactNode {
  const session = useSessionRuntime();
  const assetsById = useAssetsById();

  return (
    <ScreenList
      data={reports}
      keyExtractor={({ id }) => id}
      emptyState={emptyState}
      onRefresh={() => session.syncSession()}
      onEndReached={onEndReached}
      ListFooterComponent={isLoadingMore ? <SkeletonList rowCount={1} /> : null}
      renderItem={({ item: report }) => {
        const asset = assetsById.get(report.assetId);
        if (!asset) return <SkeletonList rowCount={1} />;
        return (
          <RepairCard report={report} asset={asset}>
            {renderFooter(report, asset)}
          </RepairCard>
        );
      }}
    />
  );
}
