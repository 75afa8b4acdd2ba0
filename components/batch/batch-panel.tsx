import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { BottomPanel } from "@/components/ui/bottom-panel";
import type { AssetActions } from "@/hooks/use-asset-actions";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useCurrentMember } from "@/hooks/use-identity";
import { useMembersById } from "@/hooks/use-members";
import type { BatchEntry, ScanBatch } from "@/hooks/use-scan-batch";
import { describeBlockedCheckOut } from "@/libs/actions/action-messages";
import { formatShortName } from "@/libs/member-names";
import { joinDetails } from "@/libs/text";
import { BatchActions } from "./batch-actions";
import { PanelHeader } from "@/components/ui/panel-header";
import { BatchRow } from "./batch-row";

// Leaves the upper part of the screen to the camera.
const LIST_HEIGHT_FRACTION = 0.3;

export function BatchPanel({
  batch,
  actions,
  onClose,
}: {
  batch: ScanBatch;
  actions: AssetActions;
  onClose: () => void;
}): ReactNode {
  const { entries } = batch;
  const actor = useCurrentMember();
  const membersById = useMembersById();
  const { listActions, getCurrentReservation } = useAssetRules();
  const { height } = useWindowDimensions();

  function describeEntry({ asset }: BatchEntry): { detail: string; isBlocked: boolean } {
    if (!asset) return { detail: "Not registered", isBlocked: true };
    if (asset.holderId) {
      const holderText =
        asset.holderId === actor.id
          ? "You have it"
          : `${formatShortName(membersById.get(asset.holderId))} has it`;
      return { detail: joinDetails(holderText, asset.tagCode), isBlocked: false };
    }
    if (listActions(asset, actor).includes("check_out"))
      return { detail: asset.tagCode, isBlocked: false };

    const reserver = membersById.get(getCurrentReservation(asset)?.memberId ?? "");
    return { detail: describeBlockedCheckOut(asset, reserver), isBlocked: true };
  }

  return (
    <BottomPanel mode="persistent" onClose={onClose}>
      <PanelHeader
        title={`${entries.length} scanned`}
        actionLabel="Clear"
        onAction={entries.length > 0 ? () => batch.keepEntries([]) : undefined}
      />
      {entries.length > 0 && (
        <ScrollView
          nestedScrollEnabled
          style={{ maxHeight: height * LIST_HEIGHT_FRACTION, marginTop: -10 }}
        >
          {entries.map((entry) => (
            <BatchRow
              key={entry.tagCode}
              entry={entry}
              {...describeEntry(entry)}
              onRemove={() => batch.keepEntries(entries.filter((other) => other !== entry))}
            />
          ))}
        </ScrollView>
      )}
      <BatchActions
        assets={entries.flatMap(({ asset }) => asset ?? []).reverse()}
        actions={actions}
        emptyMessage="Scan each tag in turn. The camera stays on."
      />
    </BottomPanel>
  );
}
