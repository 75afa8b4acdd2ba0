import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { ActionSheet } from "@/components/actions/action-sheet";
import { BatchPanel } from "@/components/batch/batch-panel";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { useAssetActions } from "@/hooks/use-asset-actions";
import { useAssetRules } from "@/hooks/use-asset-rules";
import { useTagLookup } from "@/hooks/use-assets";
import { useCameraAccess } from "@/hooks/use-camera-access";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useCurrentMember } from "@/hooks/use-identity";
import { useScanBatch, type BatchEntry } from "@/hooks/use-scan-batch";
import { useIsOnline } from "@/hooks/use-sync-status";
import { playHaptic } from "@/libs/feedback";
import { navigateBack } from "@/libs/navigation";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { ManualEntryPanel } from "./manual-entry-panel";
import { ScanModeControl, type ScanMode } from "./scan-mode-control";
import { ScannerView } from "./scanner-view";
import { UnknownCode } from "./unknown-code";
import { CameraCaption } from "./viewfinder";

function ScanCaption({ isPanelOpen }: { isPanelOpen: boolean }): ReactNode {
  if (!useIsOnline())
    return <CameraCaption icon="cloud-off-outline" text="Offline. Saved until you reconnect" />;
  return isPanelOpen ? null : <CameraCaption text="Point at a QR code or barcode" />;
}

export function ScanScreen(): ReactNode {
  const access = useCameraAccess();
  const actor = useCurrentMember();
  const { listActions } = useAssetRules();
  const findAssetByTag = useTagLookup();
  const batch = useScanBatch();
  const [mode, setMode] = useState<ScanMode>("single");
  const [code, setCode] = useState<ScannedCode | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const isActionable = ({ asset }: BatchEntry): boolean =>
    asset !== undefined && listActions(asset, actor).some((type) => type !== "damage");

  const actions = useAssetActions({
    // Android shows one permission dialog at a time, and the camera's comes first.
    shouldLocate: access !== "pending",
    onSaved(savedIds) {
      const remainingEntries = batch.entries.filter(
        ({ asset }) => !asset || !savedIds.includes(asset.id),
      );
      batch.keepEntries(remainingEntries);
      setCode(null);
      if (remainingEntries.some(isActionable)) setMode("batch");
      else setIsFinished(true);
    },
  });

  useDiscardGuard(
    batch.entries.some(isActionable),
    "The assets you scanned have not been checked out or in.",
  );
  // Navigates after the render that disables the discard guard.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function handleCode(scannedCode: ScannedCode): void {
    if (mode === "batch") return batch.addCode(scannedCode.tagCode);
    playHaptic(findAssetByTag(scannedCode.tagCode) ? "Success" : "Warning");
    setCode(scannedCode);
  }

  function changeMode(newMode: ScanMode): void {
    if (newMode === "batch" && code) batch.addCode(code.tagCode);
    setCode(null);
    setMode(newMode);
  }

  const asset = code && findAssetByTag(code.tagCode);
  const isPanelOpen = code !== null || mode === "batch" || isTyping;

  return (
    <ScannerView
      access={access}
      isPanelOpen={isPanelOpen}
      isMatched={Boolean(asset) || batch.entries.length > 0}
      modeControl={<ScanModeControl value={mode} onChange={changeMode} />}
      caption={<ScanCaption isPanelOpen={isPanelOpen} />}
      onScan={code || isTyping || isFinished ? undefined : handleCode}
      onManualEntry={() => setIsTyping(true)}
      onClose={navigateBack}
    >
      {mode === "batch" && <BatchPanel batch={batch} actions={actions} onClose={navigateBack} />}
      {code && !isTyping && (
        <BottomPanel mode="overlay" onClose={() => setCode(null)}>
          {asset ? (
            <ActionSheet
              key={asset.id}
              asset={asset}
              actions={actions}
              onOpenDetails={() => router.replace(`/assets/${asset.id}`)}
            />
          ) : (
            <UnknownCode code={code} onDismiss={() => setCode(null)} />
          )}
        </BottomPanel>
      )}
      {isTyping && <ManualEntryPanel onSubmit={handleCode} onClose={() => setIsTyping(false)} />}
    </ScannerView>
  );
}
