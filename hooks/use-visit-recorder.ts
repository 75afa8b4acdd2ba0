import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { showError } from "@/libs/feedback";
import { VisitRecorder } from "@/libs/kiosk/visit-recorder";
import type { SessionRuntime } from "@/libs/session/session-runtime";
import { useServices } from "@/platform/services";
import { useAppRuntime, useSessionRuntime } from "./use-runtime";

// A deep link can mount the screen again, and two recorders would write the same storage keys.
const recordersBySession = new WeakMap<SessionRuntime, VisitRecorder>();

export function showStorageError(): void {
  showError("This kiosk could not save", "Tell an admin. The device may be out of space.");
}

export function useVisitRecorder(): VisitRecorder {
  const session = useSessionRuntime();
  const { queue } = useAppRuntime();
  const { secureStorage } = useServices();

  const [recorder] = useState(() => {
    const { owner, sender } = session;
    const sessionRecorder =
      recordersBySession.get(session) ??
      new VisitRecorder({
        orgId: owner.orgId,
        queue,
        sender,
        secureStorage,
        draftStorage: AsyncStorage,
      });
    recordersBySession.set(session, sessionRecorder);
    return sessionRecorder;
  });

  // On mount this recovers the visit of a killed app, and on unmount that of a revoked kiosk.
  useEffect(() => {
    const enqueueOpenVisit = (): void => void recorder.endVisit().catch(showStorageError);
    enqueueOpenVisit();
    return enqueueOpenVisit;
  }, [recorder]);
  return recorder;
}
