import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "@/libs/api/types";
import { queryKeys } from "@/libs/sync/query-keys";
import { useApi } from "./use-runtime";

export type Tracker = Schemas["Tracker"];

export function useTrackers(): UseQueryResult<Tracker[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.trackers,
    queryFn: async () => (await api.get("/trackers")).items,
  });
}

export function useIngestKeyStatus(): UseQueryResult<{ createdAt: string | null }> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.ingestKey,
    queryFn: () => api.get("/trackers/ingest-key"),
  });
}
