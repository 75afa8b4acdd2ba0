import { Fragment, type ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useIdentity } from "@/hooks/use-identity";
import { useQueueCommands } from "@/hooks/use-queue-commands";
import { useQueueOverview } from "@/hooks/use-queue-overview";
import type { QueuedAction } from "@/libs/sync/queued-action";
import { formatCount, formatNumber } from "@/libs/text";
import { QueuedActionRow } from "./queued-action-row";
import { RejectedActionRow } from "./rejected-action-row";

const MAX_ROWS_PER_GROUP = 50;

interface ActionGroupProps {
  title: string;
  footer: string;
  actions: QueuedAction[];
  renderAction: (action: QueuedAction) => ReactNode;
  children?: ReactNode;
}

function ActionGroup({
  actions,
  renderAction,
  children,
  ...groupProps
}: ActionGroupProps): ReactNode {
  if (actions.length === 0) return null;
  const hiddenCount = actions.length - MAX_ROWS_PER_GROUP;
  return (
    <ListGroup {...groupProps}>
      {actions.slice(0, MAX_ROWS_PER_GROUP).map((action) => (
        <Fragment key={action.request.clientId}>{renderAction(action)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <ListRow title={`And ${formatNumber(hiddenCount)} more`} titleColor="secondaryText" />
      )}
      {children}
    </ListGroup>
  );
}

/** The device's queue, in groups, as children of a `ScreenScrollView`. It needs no member. */
export function QueuedActionList(): ReactNode {
  const {
    failedActions,
    conflictActions,
    pendingActions,
    otherOwnerActions,
    otherOrganisationCount,
  } = useQueueOverview();
  const { discardAction, removeActions } = useQueueCommands();
  // A kiosk's pending actions are those of other people.
  const canDiscardPending = Boolean(useIdentity()?.member);

  const renderDiscardButton = (action: QueuedAction): ReactNode => (
    <IconButton
      icon="trash-can-outline"
      label={`Discard ${action.assetName}`}
      variant="plain"
      onPress={() => discardAction(action)}
    />
  );

  return (
    <>
      <ActionGroup
        title="Failed"
        footer="Your team cannot see failed actions."
        actions={failedActions}
        renderAction={(action) => <RejectedActionRow action={action} />}
      />
      <ActionGroup
        title="Conflicts"
        footer="Kept in the history for an admin to settle."
        actions={conflictActions}
        renderAction={(action) => <RejectedActionRow action={action} />}
      >
        {conflictActions.length > 1 && (
          <ListRow
            title="Clear all"
            titleColor="primary"
            trailing={null}
            onPress={() => removeActions(conflictActions)}
          />
        )}
      </ActionGroup>
      <ActionGroup
        title="Waiting"
        footer="Saved on this device, and sent in this order."
        actions={pendingActions}
        renderAction={(action) => (
          <QueuedActionRow
            action={action}
            trailing={canDiscardPending && renderDiscardButton(action)}
          />
        )}
      />
      <ActionGroup
        title="Left by others"
        footer="These wait until their owner signs in here again."
        actions={otherOwnerActions}
        renderAction={(action) => (
          <QueuedActionRow
            action={action}
            trailing={action.state === "failed" && <Chip label="Failed" tone="red" />}
          />
        )}
      />
      {otherOrganisationCount > 0 && (
        <Notice
          tone="grey"
          icon="lock-outline"
          message={`This device also keeps ${formatCount(otherOrganisationCount, "unsent action")} for someone in another organisation.`}
        />
      )}
    </>
  );
}
