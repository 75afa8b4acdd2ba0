import { mapInTimeSlices } from "../time-slices";

/** Doubles `value`, and advances the clock by more than half a slice. */
function doubleValueWithDelay(value) {
  Date.now.mockReturnValue(Date.now() + 20);
  return value * 2;
}

beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(0));
afterEach(() => Date.now.mockRestore());

it("returns the results in order", async () => {
  expect(await mapInTimeSlices([1, 2, 3], doubleValueWithDelay)).toEqual([2, 4, 6]);
});

it("reports progress at the start and after each slice", async () => {
  const onProgress = jest.fn();

  await mapInTimeSlices([1, 2, 3, 4, 5], doubleValueWithDelay, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 2, 4, 5]);
});

it("lets a timer abort the work between two slices", async () => {
  const controller = new AbortController();
  function scheduleAbort(value) {
    setTimeout(() => controller.abort());
    return doubleValueWithDelay(value);
  }

  const result = mapInTimeSlices([1, 2, 3, 4, 5], scheduleAbort, { signal: controller.signal });

  await expect(result).rejects.toThrow("signal aborted after 2 of 5 items");
});
