import { useState, type ReactNode } from "react";
import { AssetSummary } from "@/components/actions/asset-summary";
import { NotesField } from "@/components/actions/notes-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import type { VisitControls } from "@/hooks/use-kiosk-visit";
import type { Asset } from "@/libs/api/types";
import { findEntry, type Visit } from "@/libs/kiosk/visit";
import { AssetSearchPage } from "./asset-search-page";
import type { KioskPageProps } from "./kiosk-page-props";

interface DamagePageProps extends KioskPageProps {
  visit: Visit;
  onReport: VisitControls["reportDamage"];
}

/** Picks an asset, then takes a description. A kiosk uploads no photos. */
export function DamagePage({ visit, onReport, onActivity, onClose }: DamagePageProps): ReactNode {
  const [asset, setAsset] = useState<Asset | null>(null);
  const [description, setDescription] = useState("");
  const scannedCodes = new Set(visit.entries.map(({ tagCode }) => tagCode));

  function changeDescription(text: string): void {
    onActivity();
    setDescription(text);
  }

  function selectAsset(selectedAsset: Asset): void {
    setAsset(selectedAsset);
    changeDescription(findEntry(visit, selectedAsset.tagCode)?.damageDescription ?? description);
  }

  function addReport({ tagCode }: Asset): void {
    onReport(tagCode, description.trim());
    onClose();
  }

  if (!asset) {
    return (
      <AssetSearchPage
        title="Which asset?"
        isListedFirst={({ tagCode, holderId }) =>
          scannedCodes.has(tagCode) || holderId === visit.member?.id
        }
        onSelect={selectAsset}
        onActivity={onActivity}
        onClose={onClose}
      />
    );
  }
  return (
    <StackScreen title="Report damage" onBack={() => setAsset(null)}>
      <ScreenScrollView>
        <Card>
          <AssetSummary asset={asset} />
        </Card>
        <NotesField
          label="What is wrong"
          isLabelHidden={false}
          multiline
          autoFocus
          value={description}
          onChangeText={changeDescription}
        />
        <Button
          label="Add report"
          isDisabled={!description.trim()}
          onPress={() => addReport(asset)}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          It goes to the repair queue, and no one can check it out until it is fixed.
        </AppText>
      </ScreenScrollView>
    </StackScreen>
  );
}
