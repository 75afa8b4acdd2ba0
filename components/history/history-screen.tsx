import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { ExportHistoryButton } from "@/components/exports/export-history-button";
import { TabScreen } from "@/components/navigation/tab-screen";
import { ScanButton } from "@/components/scan/scan-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { historyFilterAtom } from "@/hooks/use-history";
import { HistoryFilters } from "./history-filters";
import { HistoryList } from "./history-list";

function EmptyHistory(): ReactNode {
  const [filter, setFilter] = useAtom(historyFilterAtom);
  if (Object.values(filter).some(Boolean)) {
    return (
      <EmptyState
        icon="magnify"
        title="No results"
        message="Nothing in the history matches these filters."
      >
        <Button label="Clear filters" variant="secondary" onPress={() => setFilter({})} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="history"
      title="No history yet"
      message="Every check-out, check-in and handoff is kept here."
    >
      <Button label="Scan a tag" variant="secondary" onPress={() => router.navigate("/scan")} />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactNode {
  const [filter] = useAtom(historyFilterAtom);
  return (
    <TabScreen
      title="History"
      actions={<ExportHistoryButton filter={filter} />}
      overlay={<ScanButton />}
    >
      <HistoryFilters />
      <HistoryList key={JSON.stringify(filter)} filter={filter} emptyState={<EmptyHistory />} />
    </TabScreen>
  );
}
