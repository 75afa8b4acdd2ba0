import type { TimedCoordinates } from "./positions.ts";

export const MAX_DEVICE_ID_LENGTH = 128;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;
const SILENCE_THRESHOLD_MS = 24 * 3_600_000;
const LOW_BATTERY_PCT = 20;

export interface Ping {
  at: string;
  /** Null when the device has no GPS fix, as it often does not indoors. */
  fix: TimedCoordinates | null;
  batteryPct: number | null;
}

/** The fields of a tracker that pings change. */
export interface TrackerState {
  lastLat: number | null;
  lastLng: number | null;
  /** The time of `lastLat` and `lastLng`. */
  lastReportAt: string | null;
  /** The time of the newest ping, with or without a fix. */
  lastPingAt: string | null;
  /** A fix must be newer than this: the device's time of the last fix, or the time of a relink. */
  fixCutoffAt: string | null;
  batteryPct: number | null;
}

export type TrackerFlag = "never_reported" | "silent" | "low_battery";

function isInFuture(at: string, now: string): boolean {
  return Date.parse(at) - Date.parse(now) > MAX_CLOCK_SKEW_MS;
}

function isAfter(at: string, cutoffAt: string | null): boolean {
  return cutoffAt === null || at > cutoffAt;
}

/** Many devices report 0, 0 while they have no fix. */
export function isValidFix({ lat, lng, at }: TimedCoordinates, now: string): boolean {
  return !(lat === 0 && lng === 0) && !isInFuture(at, now);
}

/** Returns the fields that `ping` changes: none when it is late, repeated or from the future. */
export function getPingChanges(
  tracker: TrackerState,
  { at, fix, batteryPct }: Ping,
  now: string,
): Partial<TrackerState> {
  const changes: Partial<TrackerState> = {};
  if (isAfter(at, tracker.lastPingAt) && !isInFuture(at, now)) {
    changes.lastPingAt = at;
    changes.batteryPct = batteryPct ?? tracker.batteryPct;
  }
  if (fix && isValidFix(fix, now) && isAfter(fix.at, tracker.fixCutoffAt)) {
    changes.lastLat = fix.lat;
    changes.lastLng = fix.lng;
    changes.fixCutoffAt = fix.at;
    // A device whose clock runs fast must not take precedence over a later scan.
    changes.lastReportAt = fix.at < now ? fix.at : now;
  }
  return changes;
}

/** Every fix up to `now` is a position of the previous asset, including those that arrive late. */
export function getRelinkChanges(tracker: TrackerState, now: string): Partial<TrackerState> {
  return {
    lastLat: null,
    lastLng: null,
    lastReportAt: null,
    fixCutoffAt: isAfter(now, tracker.fixCutoffAt) ? now : tracker.fixCutoffAt,
  };
}

export function isLowBattery(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

export function listTrackerFlags(
  { lastPingAt, batteryPct }: Pick<TrackerState, "lastPingAt" | "batteryPct">,
  now: string,
): TrackerFlag[] {
  if (lastPingAt === null) return ["never_reported"];
  const flags: TrackerFlag[] = [];
  if (Date.parse(now) - Date.parse(lastPingAt) >= SILENCE_THRESHOLD_MS) flags.push("silent");
  if (isLowBattery(batteryPct)) flags.push("low_battery");
  return flags;
}
