/**
 * Converts the device time `at` to server time. `sentAt` is the same device's clock at the moment
 * of sending, so `now - sentAt` is that clock's error. The result is never after `now`.
 */
export function correctDeviceTime(
  { at, sentAt }: { at?: string; sentAt?: string },
  now: string,
): string {
  if (at === undefined) return now;
  const nowMs = Date.parse(now);
  const clockErrorMs = sentAt === undefined ? 0 : nowMs - Date.parse(sentAt);
  return new Date(Math.max(0, Math.min(nowMs, Date.parse(at) + clockErrorMs))).toISOString();
}
