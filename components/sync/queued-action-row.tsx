import type { ReactNode } from "react";
import { TRANSACTION_STYLES } from "@/components/history/history-row";
import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMember } from "@/hooks/use-members";
import { useSessionRuntime } from "@/hooks/use-runtime";
import { ACTION_LABELS } from "@/libs/actions/action-messages";
import { formatShortName } from "@/libs/member-names";
import type { QueuedAction } from "@/libs/sync/queued-action";
import { joinDetails } from "@/libs/text";

interface QueuedActionRowProps {
  action: QueuedAction;
  trailing?: ReactNode;
}

export function QueuedActionRow({ action, trailing }: QueuedActionRowProps): ReactNode {
  const { request, owner, actorId, assetName } = action;
  const isOwnAction = useSessionRuntime().owner.id === owner.id;
  const ownerName = formatShortName(useMember(owner.id) ?? { displayName: owner.name });
  const receiver = useMember(request.toMemberId === actorId ? null : request.toMemberId);
  const formatter = useDateFormatter();

  return (
    <ListRow
      title={assetName}
      isStrong
      subtitle={joinDetails(
        !isOwnAction && ownerName,
        ACTION_LABELS[request.type] + (receiver ? ` to ${formatShortName(receiver)}` : ""),
        request.jobNumber,
        formatter.formatAge(request.at),
      )}
      leading={<IconTile {...TRANSACTION_STYLES[request.type]} />}
      trailing={trailing}
    >
      {request.notes ? (
        <AppText variant="caption" selectable>
          “{request.notes}”
        </AppText>
      ) : null}
    </ListRow>
  );
}
