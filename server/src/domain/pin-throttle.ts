const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 5 * 60_000;

/** One wrong PIN at one kiosk. Every list of failures is ordered oldest first. */
export interface PinFailure {
  pinHash: string;
  at: string;
}

function getRemainingMs({ at }: PinFailure, now: string): number {
  return Date.parse(at) + WINDOW_MS - Date.parse(now);
}

/** Returns how long the kiosk must wait before its next PIN is checked, or 0. */
export function getThrottleDelayMs(failures: PinFailure[], now: string): number {
  const limitingFailure = failures.at(-MAX_FAILURE_COUNT);
  return limitingFailure ? Math.max(0, getRemainingMs(limitingFailure, now)) : 0;
}

/** Drops expired failures. A repeated `pinHash` counts once, because a queued batch repeats its PIN. */
export function addPinFailure(failures: PinFailure[], newFailure: PinFailure): PinFailure[] {
  const otherFailures = failures.filter(
    (failure) =>
      failure.pinHash !== newFailure.pinHash && getRemainingMs(failure, newFailure.at) > 0,
  );
  return [...otherFailures, newFailure];
}
