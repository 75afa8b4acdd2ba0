const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}
