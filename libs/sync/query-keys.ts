import type { HistoryFilter } from "@/libs/api/types";

/** The first element of every key is the `ChangeTopic` whose push refreshes the query. */
export const queryKeys = {
  identity: ["organisation"],
  assets: ["assets"],
  members: ["members"],
  reservations: ["reservations"],
  conflicts: ["conflicts"],
  damageReports: (filter: object) => ["damage", filter],
  history: (filter: HistoryFilter) => ["history", "pages", filter],
  summary: (range: object) => ["history", "summary", range],
  assetUsage: (range: object) => ["history", "assetUsage", range],
  billing: ["organisation", "billing"],
  invites: ["invites"],
  digest: ["organisation", "digest"],
  kiosks: ["kiosks"],
  trackers: ["trackers"],
  ingestKey: ["trackers", "ingest-key"],
  timeZones: ["organisation", "time-zones"],
} as const;
