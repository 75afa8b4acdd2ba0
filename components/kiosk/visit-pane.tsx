import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { DueDateField } from "@/components/actions/due-date-field";
import { JobNumberField } from "@/components/actions/job-number-field";
import { AssetLoadingState } from "@/components/assets/asset-list-states";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card, CARD_PADDING } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen-content";
import { useAssetLoadState } from "@/hooks/use-assets";
import type { VisitControls } from "@/hooks/use-kiosk-visit";
import type { KioskMember, Visit } from "@/libs/kiosk/visit";
import { HeldAssets } from "./held-assets";
import { VisitEntryRow } from "./visit-entry-row";

function VisitHeading({ member }: { member: KioskMember | null }): ReactNode {
  return (
    <Row gap={12}>
      {member ? (
        <Avatar member={member} size={48} />
      ) : (
        <IconTile icon="cloud-off-outline" size={48} />
      )}
      <Column isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {member ? `Hi, ${member.displayName}` : "Ready to scan"}
        </AppText>
        <AppText variant="callout" color="secondaryText">
          {member ? "Scan what you take or return." : "Your PIN will be checked later."}
        </AppText>
      </Column>
    </Row>
  );
}

interface VisitPaneProps {
  visit: Visit;
  controls: VisitControls;
  onOpenPage: (page: "search" | "damage") => void;
}

export function VisitPane({ visit, controls, onOpenPage }: VisitPaneProps): ReactNode {
  const { entries } = visit;
  const { isLoaded } = useAssetLoadState();
  const updateTerms = (terms: Partial<Visit>): void =>
    controls.updateVisit((openVisit) => ({ ...openVisit, ...terms }));

  // The latest scan is the first row, and it may ask a question.
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const latestTagCode = entries[0]?.tagCode;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [latestTagCode]);

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        <VisitHeading member={visit.member} />
        {!isLoaded && <AssetLoadingState />}
        {entries.length > 0 && (
          <Card isFlush>
            <Column aria-live="polite" style={styles.entries}>
              {entries.map((entry) => (
                <VisitEntryRow
                  key={entry.tagCode}
                  visit={visit}
                  entry={entry}
                  onUpdate={controls.updateVisit}
                />
              ))}
            </Column>
          </Card>
        )}
        {entries.some(({ intent }) => intent === "take") && (
          <>
            <JobNumberField
              value={visit.jobNumber}
              hasSuggestions={false}
              onChange={(jobNumber) => updateTerms({ jobNumber })}
            />
            <DueDateField value={visit.dueDate} onChange={(dueDate) => updateTerms({ dueDate })} />
          </>
        )}
        {isLoaded && <HeldAssets visit={visit} onReturn={controls.addCode} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Row>
          <Button
            label="Find an asset"
            variant="secondary"
            isInRow
            isDisabled={!isLoaded}
            onPress={() => onOpenPage("search")}
          />
          <Button
            label="Report damage"
            variant="secondary"
            isInRow
            isDisabled={!isLoaded}
            onPress={() => onOpenPage("damage")}
          />
        </Row>
        <Button label="Done" onPress={controls.endVisit} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // The card clips the last row's separator.
  entries: { paddingHorizontal: CARD_PADDING, marginBottom: -StyleSheet.hairlineWidth },
});
