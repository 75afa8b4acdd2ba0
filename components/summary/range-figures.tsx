import type { ReactNode } from "react";
import { TextButton } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useOpenSummaryDetail } from "@/hooks/use-summary";
import type { Schemas } from "@/libs/api/types";
import type { DateRange } from "@/libs/dates/date-ranges";
import { formatCount } from "@/libs/text";
import { CategoryUsage } from "./category-usage";
import { CheckOutChart } from "./check-out-chart";
import { JobExportButton } from "./job-export-button";
import { AssetUsageRow, IdleAssetsRow, JobUsageRow } from "./usage-rows";

const LISTED_JOB_COUNT = 6;

export function RangeFigures({
  summary,
  range,
}: {
  summary: Schemas["Summary"];
  range: DateRange;
}): ReactNode {
  const { days, categories, mostUsedAssets, idleAssetCount, jobs } = summary;
  const openDetail = useOpenSummaryDetail();

  return (
    <>
      <CheckOutChart days={days} range={range} />
      <CategoryUsage categories={categories} range={range} />

      <Section
        title="Most used"
        action={
          <TextButton
            label="See all"
            onPress={() => openDetail({ kind: "usage", title: "Most used", range })}
          />
        }
      >
        <ListGroup>
          {mostUsedAssets.map((usage) => (
            <AssetUsageRow key={usage.assetId} usage={usage} />
          ))}
          <IdleAssetsRow
            assetCount={idleAssetCount}
            onPress={() =>
              openDetail({ kind: "usage", title: "Idle assets", range, isIdleOnly: true })
            }
          />
        </ListGroup>
      </Section>

      <Section
        title="Equipment-days by job"
        action={jobs.length > 0 && <JobExportButton range={range} />}
      >
        <ListGroup footer="One equipment-day is one asset out for 24 hours.">
          {jobs.length === 0 && (
            <ListRow
              title="No jobs on these dates"
              subtitle="Enter a job number when you check out."
            />
          )}
          {jobs.slice(0, LISTED_JOB_COUNT).map((usage) => (
            <JobUsageRow key={usage.jobNumber} usage={usage} />
          ))}
          {jobs.length > LISTED_JOB_COUNT && (
            <ListRow
              title={`See all ${formatCount(jobs.length, "job")}`}
              titleColor="primary"
              onPress={() => openDetail({ kind: "jobs", title: "Jobs", range })}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
