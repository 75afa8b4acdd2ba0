import type { ReactNode } from "react";
import { BatchRow } from "@/components/batch/batch-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { useDateFormatter } from "@/hooks/use-clock";
import type { VisitControls } from "@/hooks/use-kiosk-visit";
import { useMember } from "@/hooks/use-members";
import { describeBlockedCheckOut } from "@/libs/actions/action-messages";
import {
  removeEntry,
  setIntent,
  type Intent,
  type Visit,
  type VisitEntry,
} from "@/libs/kiosk/visit";
import { getEntryDueAt } from "@/libs/kiosk/visit-drafts";
import { formatShortName } from "@/libs/member-names";
import { joinDetails } from "@/libs/text";

const INTENT_CHIPS: Partial<Record<Intent, ReactNode>> = {
  take: <Chip label="Taking" tone="blue" />,
  return: <Chip label="Returning" tone="green" />,
};

interface VisitEntryRowProps {
  visit: Visit;
  entry: VisitEntry;
  onUpdate: VisitControls["updateVisit"];
}

export function VisitEntryRow({ visit, entry, onUpdate }: VisitEntryRowProps): ReactNode {
  const { asset, tagCode, intent, currentReservation, damageDescription } = entry;
  const formatter = useDateFormatter();
  const holder = useMember(asset?.holderId);
  const reserver = useMember(currentReservation?.memberId);

  function describeEntry(): string {
    if (!asset) return "Not registered";
    if (intent === "none")
      return damageDescription ? tagCode : describeBlockedCheckOut(asset, reserver);
    // An unsent check-out with an unchecked PIN has no holder yet.
    if (intent === "undecided") return `${formatShortName(holder)} has it`;

    const dueAt = intent === "take" && getEntryDueAt(visit, entry);
    return joinDetails(
      holder && holder.id !== visit.member?.id ? `Was with ${formatShortName(holder)}` : tagCode,
      dueAt && `Due ${formatter.formatDueAt(dueAt)}`,
    );
  }

  const chooseIntent = (newIntent: Intent): void =>
    onUpdate((openVisit) => setIntent(openVisit, tagCode, newIntent));

  return (
    <BatchRow
      entry={entry}
      detail={describeEntry()}
      isBlocked={intent === "none"}
      chip={INTENT_CHIPS[intent]}
      onRemove={() => onUpdate((openVisit) => removeEntry(openVisit, tagCode))}
    >
      {intent === "undecided" && (
        <>
          <Row>
            <Button
              label="Return"
              icon="tray-arrow-down"
              isInRow
              onPress={() => chooseIntent("return")}
            />
            <Button
              label="Take"
              icon="tray-arrow-up"
              isInRow
              onPress={() => chooseIntent("take")}
            />
          </Row>
          <AppText variant="caption" color="secondaryText" align="center">
            If you do not choose, it counts as returned.
          </AppText>
        </>
      )}
      {intent !== "none" &&
        currentReservation &&
        currentReservation.memberId !== visit.member?.id && (
          <Notice
            tone="purple"
            icon="calendar-clock-outline"
            message={`Reserved for ${formatShortName(reserver)} right now. No one else can take it.`}
          />
        )}
      {damageDescription !== null && (
        <Notice tone="orange" icon="alert-outline" message={`Damage: ${damageDescription}`} />
      )}
    </BatchRow>
  );
}
