import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCsvExport } from "@/hooks/use-csv-export";
import type { HistoryFilter } from "@/libs/api/types";

export function ExportHistoryButton({ filter }: { filter: HistoryFilter }): ReactNode {
  const { exportCsv, isPending } = useCsvExport("/history/export");
  const { today } = useDateFormatter();
  return (
    <IconButton
      icon="export-variant"
      label="Export CSV"
      isLoading={isPending}
      onPress={() => exportCsv({ fileName: `history-${today}.csv`, query: filter })}
    />
  );
}
