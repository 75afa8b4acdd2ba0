import { formatCount, joinDetails } from "@/libs/text";
import type { IconName, Tone } from "@/libs/theme";
import { useUnsentPhotos } from "./use-photo-runtime";
import { useRejectedActionCount } from "./use-queue-overview";
import { useObservable, useSessionRuntime } from "./use-runtime";
import { useIsOnline, usePendingActions } from "./use-sync-status";

/** "delayed": the server answered with a temporary error, and a retry is scheduled. */
export type SyncStatus = "rejected" | "offline" | "delayed" | "sending" | "synced";

export interface SyncSummary {
  status: SyncStatus;
  icon: IconName;
  tone: Tone;
  /** For example "Offline · 2 actions waiting". */
  label: string;
}

const STATUS_STYLES: Record<SyncStatus, Pick<SyncSummary, "icon" | "tone">> = {
  rejected: { icon: "alert-circle-outline", tone: "red" },
  offline: { icon: "cloud-off-outline", tone: "grey" },
  delayed: { icon: "cloud-clock-outline", tone: "orange" },
  sending: { icon: "cloud-upload-outline", tone: "blue" },
  synced: { icon: "cloud-check-outline", tone: "green" },
};

export function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const isRetrying = useObservable(useSessionRuntime().sender.failureCount) > 0;
  const pendingCount = usePendingActions().length;
  const photoCount = useUnsentPhotos().length;
  const rejectedCount = useRejectedActionCount();

  function getStatus(): SyncStatus {
    if (rejectedCount > 0) return "rejected";
    if (!isOnline) return "offline";
    if (pendingCount + photoCount === 0) return "synced";
    return isRetrying ? "delayed" : "sending";
  }

  const status = getStatus();
  // Beside a rejection, the count of a normal send would appear only for a moment.
  const showsPendingCount =
    pendingCount + photoCount > 0 && (status !== "rejected" || !isOnline || isRetrying);
  const pendingText =
    pendingCount > 0 ? formatCount(pendingCount, "action") : formatCount(photoCount, "photo");
  const label = joinDetails(
    !isOnline && "Offline",
    rejectedCount > 0 && `${formatCount(rejectedCount, "action needs", "actions need")} attention`,
    showsPendingCount && `${pendingText} waiting`,
  );
  return { status, ...STATUS_STYLES[status], label: label || "Up to date" };
}
