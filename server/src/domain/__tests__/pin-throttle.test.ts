import { expect, it } from "vitest";
import { addPinFailure, getThrottleDelayMs } from "../pin-throttle.ts";

const tenFailures = Array.from({ length: 10 }, (_, index) => ({
  pinHash: `hash-${index}`,
  at: `2026-03-02T09:00:0${index}.000Z`,
}));

it("throttles until the first of ten failures is five minutes old", () => {
  expect(getThrottleDelayMs(tenFailures, "2026-03-02T09:04:00.000Z")).toBe(60_000);
});

it("stops throttling after five minutes", () => {
  expect(getThrottleDelayMs(tenFailures, "2026-03-02T09:05:01.000Z")).toBe(0);
});

it("drops expired failures when it adds one", () => {
  const failure = { pinHash: "hash-10", at: "2026-03-02T09:05:08.000Z" };

  expect(addPinFailure(tenFailures, failure)).toEqual([tenFailures[9], failure]);
});
