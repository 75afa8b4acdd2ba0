import fc from "fast-check";
import { expect, it } from "vitest";
import { getPingChanges, listTrackerFlags } from "../trackers.ts";

const NOW = "2026-03-02T12:00:00.000Z";
const NEW_TRACKER = {
  lastLat: null,
  lastLng: null,
  lastReportAt: null,
  lastPingAt: null,
  fixCutoffAt: null,
  batteryPct: null,
};

function getTime(minuteOffset) {
  return new Date(Date.parse(NOW) + minuteOffset * 60_000).toISOString();
}

/** The latitude equals `minuteOffset`, which identifies the ping that set a position. */
function buildPing(minuteOffset, fields = {}) {
  const at = getTime(minuteOffset);
  return { at, fix: { lat: minuteOffset, lng: -79, at }, batteryPct: 50, ...fields };
}

function applyPings(pings) {
  return pings.reduce(
    (tracker, ping) => ({ ...tracker, ...getPingChanges(tracker, ping, NOW) }),
    NEW_TRACKER,
  );
}

it("ends at the newest fix that is at most 5 minutes ahead, in any order of arrival", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -10, max: 10 })), (minuteOffsets) => {
      const validOffsets = minuteOffsets.filter((offset) => offset <= 5);

      const tracker = applyPings(minuteOffsets.map((offset) => buildPing(offset)));

      expect(tracker.lastLat).toBe(validOffsets.length > 0 ? Math.max(...validOffsets) : null);
    }),
    { seed: 11 },
  );
});

it("keeps the battery level when a ping has none", () => {
  expect(applyPings([buildPing(-2), buildPing(-1, { batteryPct: null })]).batteryPct).toBe(50);
});

it("ignores the battery level of a late ping", () => {
  expect(applyPings([buildPing(-1), buildPing(-2, { batteryPct: 90 })]).batteryPct).toBe(50);
});

it.each([
  [null, null, ["never_reported"]],
  [getTime(-24 * 60 + 1), 21, []],
  [getTime(-1), null, []],
  [getTime(-1), 20, ["low_battery"]],
  [getTime(-24 * 60), 80, ["silent"]],
  [getTime(-24 * 60), 0, ["silent", "low_battery"]],
])("flags lastPingAt %s with batteryPct %s as %j", (lastPingAt, batteryPct, expectedFlags) => {
  expect(listTrackerFlags({ lastPingAt, batteryPct }, NOW)).toEqual(expectedFlags);
});
