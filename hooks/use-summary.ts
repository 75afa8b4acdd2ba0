import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { atom, useSetAtom } from "jotai";
import { useMemo } from "react";
import type { Asset, HistoryFilter, Schemas } from "@/libs/api/types";
import type { DateRange } from "@/libs/dates/date-ranges";
import { groupByStatusFigure, type StatusFigure } from "@/libs/summary/status-figures";
import { queryKeys } from "@/libs/sync/query-keys";
import { useAssets } from "./use-assets";
import { useDateFormatter } from "./use-clock";
import { useApi } from "./use-runtime";

/** The list behind one figure of the Summary screen. */
export type SummaryDetail = { title: string } & (
  | { kind: "status"; figure: StatusFigure }
  | { kind: "history"; filter: HistoryFilter }
  | { kind: "usage"; range: DateRange; category?: string; isIdleOnly?: boolean }
  | { kind: "jobs"; range: DateRange }
);

export const summaryDetailAtom = atom<SummaryDetail | null>(null);

export function useOpenSummaryDetail(): (detail: SummaryDetail) => void {
  const setDetail = useSetAtom(summaryDetailAtom);
  return (detail) => {
    setDetail(detail);
    router.push("/admin/summary-detail");
  };
}

export function useStatusFigures(): Record<StatusFigure, Asset[]> {
  const assets = useAssets();
  const formatter = useDateFormatter();
  return useMemo(() => groupByStatusFigure(assets, formatter), [assets, formatter]);
}

export function useSummary(range: DateRange): UseQueryResult<Schemas["Summary"]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.summary(range),
    queryFn: () => api.get("/summary", { query: range }),
    subscribed: useIsFocused(),
  });
}

export function useAssetUsage(
  range: DateRange,
): UseQueryResult<{ items: Schemas["AssetUsage"][] }> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.assetUsage(range),
    queryFn: () => api.get("/summary/assets", { query: range }),
    subscribed: useIsFocused(),
  });
}
