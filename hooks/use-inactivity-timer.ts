import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

const TICK_INTERVAL_MS = 250;

interface InactivityTimerOptions {
  timeoutSeconds: number;
  countdownSeconds: number;
  onTimeout: () => void;
}

export interface InactivityTimer {
  /** Null until the last `countdownSeconds` before the timeout. */
  remainingSeconds: number | null;
  recordActivity: () => void;
}

/** Calls `onTimeout` once, `timeoutSeconds` after the last `recordActivity`. */
export function useInactivityTimer({
  timeoutSeconds,
  countdownSeconds,
  onTimeout,
}: InactivityTimerOptions): InactivityTimer {
  // A clock time, because timers stop while the app is in the background.
  const deadlineMsRef = useRef(Infinity);
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.ceil((deadlineMsRef.current - Date.now()) / 1000);
      setRemainingSeconds(seconds > 0 && seconds <= countdownSeconds ? seconds : null);
      if (seconds > 0) return;
      deadlineMsRef.current = Infinity;
      handleTimeout();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [countdownSeconds]);

  const recordActivity = useCallback(() => {
    deadlineMsRef.current = Date.now() + timeoutSeconds * 1000;
  }, [timeoutSeconds]);

  return { remainingSeconds, recordActivity };
}
