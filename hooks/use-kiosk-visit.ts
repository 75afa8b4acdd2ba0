import { MAX_BATCH_SIZE } from "@domain/limits";
import { toast } from "sonner-native";
import { playHaptic, showSuccess } from "@/libs/feedback";
import {
  addDamage,
  addScan,
  findEntry,
  type KioskMember,
  type KioskScan,
  type Visit,
} from "@/libs/kiosk/visit";
import { summarizeVisit } from "@/libs/kiosk/visit-summary";
import { useAssetRules } from "./use-asset-rules";
import { useTagLookup } from "./use-assets";
import { useTimeZone } from "./use-clock";
import { useLocationFix } from "./use-location-fix";
import { useObservable } from "./use-runtime";
import { showBatchLimitError } from "./use-scan-batch";
import { showStorageError, useVisitRecorder } from "./use-visit-recorder";

export interface VisitControls {
  startVisit: (kioskPin: string, member: KioskMember | null) => Promise<void>;
  addCode: (tagCode: string) => void;
  reportDamage: (tagCode: string, description: string) => void;
  updateVisit: (getUpdatedVisit: (visit: Visit) => Visit) => void;
  endVisit: () => void;
}

/** `visit` is null while the kiosk waits for a PIN. */
export function useKioskVisit(shouldLocate: boolean): {
  visit: Visit | null;
  controls: VisitControls;
} {
  const recorder = useVisitRecorder();
  const timeZone = useTimeZone();
  const findAssetByTag = useTagLookup();
  const { getCurrentReservation, listReservations } = useAssetRules();
  const locationFix = useLocationFix(shouldLocate);

  function updateVisit(getUpdatedVisit: (visit: Visit) => Visit): void {
    recorder.updateVisit(getUpdatedVisit).catch(showStorageError);
  }

  function recordScan(
    scannedCode: string,
    applyScan: (visit: Visit, scan: KioskScan) => Visit,
  ): void {
    const visit = recorder.visit.getValue();
    if (!visit) return;
    const asset = findAssetByTag(scannedCode);
    const tagCode = asset?.tagCode ?? scannedCode;
    if (visit.entries.length >= MAX_BATCH_SIZE && !findEntry(visit, tagCode))
      return showBatchLimitError();

    playHaptic(asset ? "Success" : "Warning");
    updateVisit((openVisit) =>
      applyScan(openVisit, {
        tagCode,
        asset,
        currentReservation: asset && getCurrentReservation(asset),
        reservations: asset ? listReservations(asset) : [],
        scannedAt: new Date().toISOString(),
      }),
    );
  }

  const controls: VisitControls = {
    updateVisit,
    addCode: (tagCode) => recordScan(tagCode, addScan),
    reportDamage: (tagCode, description) =>
      recordScan(tagCode, (visit, scan) => addDamage(visit, scan, description)),
    startVisit(kioskPin, member) {
      // The previous visit's confirmation may still be showing.
      toast.dismiss();
      return recorder.startVisit(kioskPin, { member, timeZone }).catch(showStorageError);
    },
    endVisit() {
      const visit = recorder.visit.getValue();
      if (!visit) return;
      const [firstLine, ...otherLines] = summarizeVisit(visit);
      recorder.endVisit(locationFix.waitForCoordinates()).then(() => {
        if (firstLine) showSuccess(firstLine, otherLines.join("\n") || undefined);
      }, showStorageError);
    },
  };
  return { visit: useObservable(recorder.visit), controls };
}
