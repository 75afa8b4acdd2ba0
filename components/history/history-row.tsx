import type { TransactionType } from "@domain/transactions";
import { memo, type ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useAsset } from "@/hooks/use-assets";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMembersById } from "@/hooks/use-members";
import { describeEntry, type HistoryEntry } from "@/libs/history/history-entries";
import { openAsset } from "@/libs/navigation";
import { joinDetails } from "@/libs/text";
import type { IconName, Tone } from "@/libs/theme";

export const TRANSACTION_STYLES: Record<TransactionType, { icon: IconName; tone: Tone }> = {
  check_out: { icon: "arrow-top-right", tone: "blue" },
  check_in: { icon: "arrow-bottom-left", tone: "green" },
  handoff: { icon: "swap-horizontal", tone: "purple" },
  damage: { icon: "alert-outline", tone: "orange" },
  repair_done: { icon: "wrench", tone: "teal" },
};

function EntryStatus({ entry }: { entry: HistoryEntry }): ReactNode {
  const formatter = useDateFormatter();
  if (entry.isPending) return <Chip label="Waiting" tone="orange" />;
  if (entry.conflict) return <Chip label="Conflict" tone="red" />;
  return (
    <AppText variant="caption" color="secondaryText">
      {formatter.formatTime(entry.at)}
    </AppText>
  );
}

interface HistoryRowProps {
  entry: HistoryEntry;
  /** In one asset's history, the row does not repeat the asset's name. */
  isAssetHidden: boolean;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  isAssetHidden,
}: HistoryRowProps): ReactNode {
  const assetName = useAsset(entry.assetId)?.name ?? "Asset";
  const description = describeEntry(entry, useMembersById());

  return (
    <ListRow
      title={isAssetHidden ? description : assetName}
      isStrong
      subtitle={joinDetails(
        !isAssetHidden && description,
        entry.jobNumber,
        entry.viaKiosk && "Kiosk",
      )}
      leading={
        entry.conflict ? (
          <IconTile icon="sync-alert" tone="red" />
        ) : (
          <IconTile {...TRANSACTION_STYLES[entry.type]} />
        )
      }
      trailing={<EntryStatus entry={entry} />}
      onPress={isAssetHidden ? undefined : () => openAsset(entry.assetId)}
    >
      {entry.notes ? (
        <AppText variant="caption" numberOfLines={isAssetHidden ? undefined : 2}>
          “{entry.notes}”
        </AppText>
      ) : null}
    </ListRow>
  );
});
