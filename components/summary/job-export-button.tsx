import type { ReactNode } from "react";
import { TextButton } from "@/components/ui/button";
import { useCsvExport } from "@/hooks/use-csv-export";
import type { DateRange } from "@/libs/dates/date-ranges";

export function JobExportButton({ range }: { range: DateRange }): ReactNode {
  const { exportCsv, isPending } = useCsvExport("/summary/jobs/export");
  const fileName = `pegboard-jobs-${range.from}-to-${range.to}.csv`;
  return (
    <TextButton
      label="Export"
      isLoading={isPending}
      onPress={() => exportCsv({ fileName, query: range })}
    />
  );
}
