import type { ReactNode } from "react";
import { IconCaption } from "@/components/damage/icon-caption";
import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { QueryContent } from "@/components/ui/query-content";
import { useDateFormatter } from "@/hooks/use-clock";
import { useResolvedReports } from "@/hooks/use-damage-reports";
import { useMember } from "@/hooks/use-members";
import type { DamageReport } from "@/libs/damage/reports";
import { formatShortName } from "@/libs/member-names";
import { loadNextPage } from "@/libs/sync/pagination";
import { joinDetails } from "@/libs/text";
import { RepairSkeleton } from "./repair-skeleton";
import { ReportList } from "./report-list";

function ResolutionSummary({ report }: { report: DamageReport }): ReactNode {
  const formatter = useDateFormatter();
  const resolver = useMember(report.resolverId);
  const age = report.resolvedAt && formatter.formatAge(report.resolvedAt);
  const summary = report.resolverId ? `Resolved by ${formatShortName(resolver)}` : "Asset retired";

  return (
    <Column gap={6}>
      <IconCaption
        icon={report.resolverId ? "check-circle" : "archive-outline"}
        color={report.resolverId ? "green" : "grey"}
        text={joinDetails(summary, age)}
      />
      {report.resolutionNote ? <AppText variant="callout">{report.resolutionNote}</AppText> : null}
    </Column>
  );
}

export function ResolvedReports(): ReactNode {
  const query = useResolvedReports();

  return (
    <QueryContent query={query} skeleton={<RepairSkeleton />}>
      {(reports) => (
        <ReportList
          reports={reports}
          renderFooter={(report) => <ResolutionSummary report={report} />}
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={() => loadNextPage(query)}
          emptyState={
            <EmptyState
              icon="wrench-check"
              title="No repairs yet"
              message="Reports that you resolve are kept here, with their photos and notes."
            />
          }
        />
      )}
    </QueryContent>
  );
}
