import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryContent } from "@/components/ui/query-content";
import { useDateFormatter } from "@/hooks/use-clock";
import { useResolvedReports } from "@/hooks/use-damage-reports";
import { useMember } from "@/hooks/use-members";
import type { DamageReport } from "@/libs/damage/reports";
import { formatShortName } from "@/libs/member-names";
import { joinDetails } from "@/libs/text";
import { ReportList } from "./report-list";

function ResolutionNotice({ report }: { report: DamageReport }): ReactNode {
  const formatter = useDateFormatter();
  const resolver = useMember(report.resolverId);
  const age = report.resolvedAt && formatter.formatAge(report.resolvedAt);
  if (!report.resolverId)
    return (
      <Notice tone="grey" icon="archive-outline" message={joinDetails("Asset retired", age)} />
    );

  const summary = joinDetails(`Resolved by ${formatShortName(resolver)}`, age);
  const message = report.resolutionNote ? `${summary}\n${report.resolutionNote}` : summary;
  return <Notice tone="green" icon="check-circle-outline" message={message} />;
}

export function ResolvedReports(): ReactNode {
  const query = useResolvedReports();

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryContent query={query}>
      {(reports) => (
        <ReportList
          reports={reports}
          renderFooter={(report) => <ResolutionNotice report={report} />}
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={loadNextPage}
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
