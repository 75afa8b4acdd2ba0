import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Column, Row } from "@/components/ui/layout";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMembersById } from "@/hooks/use-members";
import type { Transaction } from "@/libs/api/types";
import { describeEntry } from "@/libs/history/history-entries";
import { joinDetails } from "@/libs/text";

/** One of a conflict's two transactions. */
export function ConflictSide({ transaction }: { transaction: Transaction }): ReactNode {
  const { actorId, jobNumber, viaKiosk, at, notes, conflict } = transaction;
  const membersById = useMembersById();
  const formatter = useDateFormatter();

  return (
    <Row accessible gap={12}>
      <Avatar member={membersById.get(actorId ?? "")} />
      <Column isFlexible>
        <AppText variant="chip" color={conflict ? "red" : "green"}>
          {conflict ? "Did not go through" : "Went through"}
        </AppText>
        <AppText variant="row" numberOfLines={3}>
          {describeEntry(transaction, membersById)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(jobNumber, viaKiosk && "Kiosk", formatter.formatDateTime(at))}
        </AppText>
        {notes ? <AppText variant="caption">“{notes}”</AppText> : null}
      </Column>
    </Row>
  );
}
