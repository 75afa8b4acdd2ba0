import { REPORT_STATUSES, type ReportStatus } from "@domain/damage";
import { useState, type ReactNode } from "react";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { Pill, PillRow } from "@/components/ui/pill";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { useUnresolvedReports } from "@/hooks/use-damage-reports";
import { REPORT_STATUS_STYLES, type DamageReport } from "@/libs/damage/reports";
import { formatNumber } from "@/libs/text";
import { RepairActions } from "./repair-actions";
import { RepairSkeleton } from "./repair-skeleton";
import { ReportList } from "./report-list";
import { ResolvePanel } from "./resolve-panel";
import { ResolvedReports } from "./resolved-reports";

type ReportFilter = ReportStatus | "unresolved";

const FILTERS: ReportFilter[] = ["unresolved", ...REPORT_STATUSES];

function filterReports(unresolvedReports: DamageReport[], filter: ReportFilter): DamageReport[] {
  return unresolvedReports.filter(({ status }) => filter === "unresolved" || status === filter);
}

function getFilterLabel(unresolvedReports: DamageReport[], filter: ReportFilter): string {
  const name = filter === "unresolved" ? "To fix" : REPORT_STATUS_STYLES[filter].label;
  const reportCount = filterReports(unresolvedReports, filter).length;
  return reportCount > 0 ? `${name} ${formatNumber(reportCount)}` : name;
}

export function RepairQueueScreen(): ReactNode {
  const query = useUnresolvedReports();
  const [filter, setFilter] = useState<ReportFilter>("unresolved");
  const [reportToResolve, setReportToResolve] = useState<DamageReport | null>(null);

  const emptyState = query.data?.length ? (
    <EmptyState
      icon="wrench"
      title={filter === "open" ? "No open reports" : "Nothing in repair"}
      message="The rest of the queue is under the other filters."
    >
      <Button label="Show the queue" variant="secondary" onPress={() => setFilter("unresolved")} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="check-circle-outline"
      tone="green"
      title="Nothing to repair"
      message="When someone reports damage, it shows here with their photos."
    >
      <Button label="See past repairs" variant="secondary" onPress={() => setFilter("resolved")} />
    </EmptyState>
  );

  return (
    <Column isFlexible>
      <StackScreen title="Repair queue">
        <SyncBanner />
        <PillRow>
          {FILTERS.map((option) => (
            <Pill
              key={option}
              label={getFilterLabel(query.data ?? [], option)}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </PillRow>
        {filter === "resolved" ? (
          <ResolvedReports />
        ) : (
          <QueryContent query={query} skeleton={<RepairSkeleton />}>
            {(reports) => (
              <ReportList
                key={filter}
                reports={filterReports(reports, filter)}
                emptyState={emptyState}
                renderFooter={(report, asset) => (
                  <RepairActions
                    // A recycled row must not inherit another report's request.
                    key={report.id}
                    report={report}
                    asset={asset}
                    onResolve={() => setReportToResolve(report)}
                  />
                )}
              />
            )}
          </QueryContent>
        )}
      </StackScreen>
      {reportToResolve && (
        <ResolvePanel report={reportToResolve} onClose={() => setReportToResolve(null)} />
      )}
    </Column>
  );
}
