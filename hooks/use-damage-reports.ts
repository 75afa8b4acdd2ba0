import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Asset } from "@/libs/api/types";
import { mergePendingReports, type DamageReport, type ReportEntry } from "@/libs/damage/reports";
import { queryKeys } from "@/libs/sync/query-keys";
import { useApiMutation } from "./use-api-mutation";
import { useApi } from "./use-runtime";
import { usePendingActions } from "./use-sync-status";

/** The organisation's open and in-repair reports, oldest first. */
export function useUnresolvedReports(): UseQueryResult<DamageReport[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.damageReports({}),
    queryFn: async () => (await api.get("/damage")).items,
  });
}

/** The length of the repair queue. Undefined until it has loaded. */
export function useOpenRepairCount(): number | undefined {
  return useUnresolvedReports().data?.length;
}

export function useResolvedReports(): UseInfiniteQueryResult<DamageReport[]> {
  const api = useApi();
  const filter = { status: "resolved" } as const;
  return useInfiniteQuery({
    queryKey: queryKeys.damageReports(filter),
    queryFn: ({ pageParam }) => api.get("/damage", { query: { ...filter, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** The asset's unresolved reports, oldest first, with those that this device has not sent yet. */
export function useAssetReports(asset: Asset): ReportEntry[] {
  const { data: reports = [] } = useUnresolvedReports();
  return mergePendingReports(asset.id, reports, usePendingActions());
}

type ReportChange = Pick<DamageReport, "status"> & { resolutionNote?: string };

export function useReportMutation(
  reportId: string,
  onSuccess: () => void,
): UseMutationResult<DamageReport, Error, ReportChange> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: ReportChange) => api.patch("/damage/{id}", { path: { id: reportId }, body }),
    topics: ["damage", "assets", "history"],
    errorMessages: { invalid_transition: "Another admin has already resolved this report." },
    onSuccess,
  });
}
