import type { StoredStatus } from "./asset-status.ts";

/** In the order that a report moves through them. */
export const REPORT_STATUSES = ["open", "in_repair", "resolved"] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** A report only moves forward. It may skip `in_repair`. */
export function canChangeReportStatus(from: ReportStatus, to: ReportStatus): boolean {
  return REPORT_STATUSES.indexOf(from) < REPORT_STATUSES.indexOf(to);
}

export function isOutOfService({ status }: { status: StoredStatus }): boolean {
  return status === "damaged" || status === "in_repair";
}

/** Returns the status that an asset's reports give it, or null when all of them are resolved. */
export function getDamageStatus(
  reportStatuses: readonly ReportStatus[],
): "damaged" | "in_repair" | null {
  if (reportStatuses.includes("in_repair")) return "in_repair";
  return reportStatuses.includes("open") ? "damaged" : null;
}
