import { atom, useAtom } from "jotai";
import type { ReactNode } from "react";
import { AssetSummary } from "@/components/actions/asset-summary";
import { NotesField } from "@/components/actions/notes-field";
import { AppText } from "@/components/ui/app-text";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAsset } from "@/hooks/use-assets";
import { useAssetReports, useReportMutation } from "@/hooks/use-damage-reports";
import { useMember } from "@/hooks/use-members";
import type { Asset } from "@/libs/api/types";
import type { DamageReport } from "@/libs/damage/reports";
import { showSuccess } from "@/libs/feedback";
import { formatShortName } from "@/libs/member-names";
import { formatCount } from "@/libs/text";

// Outlives the panel, so that swiping it away does not lose the note.
const notesByReportIdAtom = atom<Record<string, string>>({});

/** States what resolving `reportId` does to the asset. */
function EffectNotice({ asset, reportId }: { asset: Asset; reportId: string }): ReactNode {
  const holder = useMember(asset.holderId);
  const otherCount = useAssetReports(asset).filter(({ id }) => id !== reportId).length;
  if (otherCount > 0) {
    const message = `It cannot go out until ${formatCount(otherCount, "more report is", "more reports are")} resolved.`;
    return <Notice tone="orange" icon="information-outline" message={message} />;
  }
  const message = holder
    ? `It will be checked in from ${formatShortName(holder)} and available again.`
    : "It will be available again.";
  return <Notice tone="green" icon="check-circle-outline" message={message} />;
}

interface ResolvePanelProps {
  report: DamageReport;
  onClose: () => void;
}

export function ResolvePanel({ report, onClose }: ResolvePanelProps): ReactNode {
  const asset = useAsset(report.assetId);
  const [notesByReportId, setNotesByReportId] = useAtom(notesByReportIdAtom);
  const resolutionNote = notesByReportId[report.id] ?? "";
  const { mutate: changeReport, isPending } = useReportMutation(report.id, () => {
    showSuccess(`Report on ${asset?.name} resolved`);
    onClose();
  });
  if (!asset) return null;

  return (
    <BottomPanel onClose={onClose}>
      <AssetSummary asset={asset} />
      <AppText color="secondaryText" numberOfLines={3}>
        {report.description || "No description"}
      </AppText>
      <NotesField
        label="Resolution note"
        isLabelHidden={false}
        placeholder="What was done (optional)"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={resolutionNote}
        onChangeText={(text) => setNotesByReportId({ ...notesByReportId, [report.id]: text })}
      />
      <EffectNotice asset={asset} reportId={report.id} />
      <Button
        label="Mark resolved"
        isLoading={isPending}
        onPress={() => changeReport({ status: "resolved", resolutionNote })}
      />
    </BottomPanel>
  );
}
