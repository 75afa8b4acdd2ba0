import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useDateFormatter } from "@/hooks/use-clock";
import { useApi } from "@/hooks/use-runtime";
import type { Tracker } from "@/hooks/use-trackers";
import { showSuccess } from "@/libs/feedback";
import { navigateBack } from "@/libs/navigation";
import { useServices } from "@/platform/services";

export function TrackerDetails({ tracker }: { tracker: Tracker }): ReactNode {
  const dates = useDateFormatter();
  const { deviceId, lastPingAt, lastReportAt, batteryPct } = tracker;
  return (
    <ListGroup>
      <ListRow title="Device ID" value={deviceId} />
      <ListRow title="Last report" value={lastPingAt ? dates.formatAge(lastPingAt) : "None yet"} />
      <ListRow
        title="Last position"
        value={lastReportAt ? dates.formatAge(lastReportAt) : "None yet"}
      />
      <ListRow title="Battery" value={batteryPct === null ? "Unknown" : `${batteryPct}%`} />
    </ListGroup>
  );
}

export function RemoveTrackerButton({ tracker }: { tracker: Tracker }): ReactNode {
  const api = useApi();
  const { requestConfirmation } = useServices();
  const { mutate: removeTracker, isPending } = useApiMutation({
    // The sheet closes before the refresh, which would otherwise show it as not found.
    mutationFn: () => api.delete("/trackers/{id}", { path: { id: tracker.id } }).then(navigateBack),
    topics: ["assets", "trackers"],
    onSuccess: () => showSuccess(`${tracker.deviceId} removed`),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${tracker.deviceId}?`,
      message:
        "Its positions are deleted and its reports are ignored. The map shows the asset at its last scan.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removeTracker();
  }

  return (
    <Button
      label="Remove tracker"
      variant="destructive"
      isLoading={isPending}
      onPress={confirmRemoval}
    />
  );
}
