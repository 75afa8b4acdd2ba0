import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, TextButton } from "@/components/ui/button";
import { CARD_PADDING } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { useMembersById } from "@/hooks/use-members";
import { useQueueCommands } from "@/hooks/use-queue-commands";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { QueuedAction } from "@/libs/sync/queued-action";
import { describeRejection } from "@/libs/sync/rejection-messages";
import { QueuedActionRow } from "./queued-action-row";
import { RejectionReason } from "./rejection-reason";

/** A failed action or a conflict notice, with its reason and what can be done about it. */
export function RejectedActionRow({ action }: { action: QueuedAction }): ReactNode {
  const { retryAction, discardAction, removeActions } = useQueueCommands();
  const canRetry = useSessionRuntime().owner.id === action.owner.id;
  const rejectionText = describeRejection(action, useMembersById());
  const isConflict = action.state === "conflict";

  return (
    <View>
      <QueuedActionRow
        action={action}
        trailing={
          isConflict && (
            <TextButton label="Got it" isStrong onPress={() => removeActions([action])} />
          )
        }
      />
      <Column gap={10} style={styles.body}>
        <RejectionReason {...rejectionText} tone={isConflict ? "orange" : "red"} />
        {!isConflict && (
          <Row>
            {canRetry && (
              <Button
                label="Retry"
                variant="secondary"
                isInRow
                onPress={() => retryAction(action)}
              />
            )}
            <Button
              label="Discard"
              variant="destructive"
              isInRow
              onPress={() => discardAction(action)}
            />
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING, paddingTop: 2 },
});
