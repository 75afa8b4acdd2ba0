import type { ReportStatus } from "@domain/damage";
import type { Schemas } from "@/libs/api/types";
import type { QueuedAction } from "@/libs/sync/queued-action";
import type { Tone } from "@/libs/theme";

export type DamageReport = Schemas["DamageReport"];

/** A stored report, or a "pending" one that is still in the queue. */
export interface ReportEntry extends Pick<
  DamageReport,
  "id" | "description" | "photoUrls" | "reportedAt"
> {
  reporterId: string | null;
  status: ReportStatus | "pending";
}

export const REPORT_STATUS_STYLES: Record<ReportEntry["status"], { label: string; tone: Tone }> = {
  pending: { label: "Waiting", tone: "orange" },
  open: { label: "Open", tone: "orange" },
  in_repair: { label: "In repair", tone: "teal" },
  resolved: { label: "Resolved", tone: "green" },
};

/** Returns the reports of one asset, followed by its queued ones. */
export function mergePendingReports(
  assetId: string,
  reports: DamageReport[],
  pendingActions: QueuedAction[],
): ReportEntry[] {
  const storedReports = reports.filter((report) => report.assetId === assetId);
  const pendingReports = pendingActions
    .filter(({ request }) => request.type === "damage" && request.assetId === assetId)
    // After a lost reply, a report is both stored and still queued.
    .filter(({ request }) => !storedReports.some(({ id }) => id === request.clientId))
    .map(({ request, actorId }): ReportEntry => ({
      id: request.clientId,
      description: request.notes ?? "",
      photoUrls: [],
      reportedAt: request.at,
      reporterId: actorId,
      status: "pending",
    }));
  return [...storedReports, ...pendingReports];
}
