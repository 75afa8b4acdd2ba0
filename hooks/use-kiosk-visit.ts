import { MAX_BATCH_SIZE } from "@domain/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { toast } from "sonner-native";
import { playHaptic, showError, showSuccess } from "@/libs/feedback";
import {
  addDamage,
  addScan,
  findEntry,
  type KioskMember,
  type KioskScan,
  type Visit,
} from "@/libs/kiosk/visit";
import { VisitRecorder } from "@/libs/kiosk/visit-recorder";
import { summarizeVisit } from "@/libs/kiosk/visit-summary";
import type { SessionRuntime } from "@/libs/session/session-runtime";
import { useServices } from "@/platform/services";
import { useAssetRules } from "./use-asset-rules";
import { useTagLookup } from "./use-assets";
import { useOrganisation } from "./use-identity";
import { useLocationFix } from "./use-location-fix";
import { useObservable, useAppRuntime, useSessionRuntime } from "./use-runtime";
import { showBatchLimitError } from "./use-scan-batch";

export interface VisitControls {
  startVisit: (kioskPin: string, member: KioskMember | null) => Promise<void>;
  addCode: (tagCode: string) => void;
  reportDamage: (tagCode: string, description: string) => void;
  updateVisit: (getUpdatedVisit: (visit: Visit) => Visit) => void;
  endVisit: () => void;
}

// A deep link can mount the screen again, and two recorders would write the same storage keys.
const recordersBySession = new WeakMap<SessionRuntime, VisitRecorder>();

function showStorageError(): void {
  showError("This kiosk could not save", "Tell an admin. The device may be out of space.");
}

function useVisitRecorder(): VisitRecorder {
  const session = useSessionRuntime();
  const { queue } = useAppRuntime();
  const { secureStorage } = useServices();
  const { owner, sender } = session;
  const recorder =
    recordersBySession.get(session) ??
    new VisitRecorder({
      orgId: owner.orgId,
      queue,
      sender,
      secureStorage,
      draftStorage: AsyncStorage,
    });
  recordersBySession.set(session, recorder);

  // On mount this recovers the visit of a killed app, and on unmount that of a revoked kiosk.
  useEffect(() => {
    const enqueueOpenVisit = (): void => void recorder.endVisit().catch(showStorageError);
    enqueueOpenVisit();
    return enqueueOpenVisit;
  }, [recorder]);
  return recorder;
}

/** `visit` is null while the kiosk waits for a PIN. */
export function useKioskVisit(shouldLocate: boolean): {
  visit: Visit | null;
  controls: VisitControls;
} {
  const recorder = useVisitRecorder();
  const { timeZone } = useOrganisation();
  const findAssetByTag = useTagLookup();
  const { getCurrentReservation, getNextReservation } = useAssetRules();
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
        nextReservation: asset && getNextReservation(asset, visit.member?.id ?? null),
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
