import { isOverdue } from "@domain/asset-status";
import { getDayEnd } from "@domain/calendar-dates";
import type { Asset } from "@/libs/api/types";
import type { DateFormatter } from "@/libs/dates/date-formatter";

export const STATUS_FIGURE_LABELS = {
  out: "Out right now",
  overdue: "Overdue",
  dueToday: "Due today",
  inRepair: "In repair",
};

export type StatusFigure = keyof typeof STATUS_FIGURE_LABELS;

/** Returns the assets behind each figure. The phone's own copy is used, so they are right offline too. */
export function groupByStatusFigure(
  assets: Asset[],
  { now, today, timeZone }: DateFormatter,
): Record<StatusFigure, Asset[]> {
  const endOfToday = getDayEnd(today, timeZone);
  const heldAssets = assets.filter(({ holderId }) => holderId !== null);
  return {
    out: heldAssets,
    overdue: heldAssets.filter((asset) => isOverdue(asset, now)),
    dueToday: heldAssets.filter(
      ({ dueAt }) => dueAt !== null && dueAt >= now && dueAt <= endOfToday,
    ),
    inRepair: assets.filter(({ status }) => status === "in_repair"),
  };
}
