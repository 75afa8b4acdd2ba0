import fc from "fast-check";
import { expect, it } from "vitest";
import { getCalendarDate, getClockTime, getInstant } from "../calendar-dates.ts";

it.each([
  ["2027-03-14", "01:30", "2027-03-14T06:30:00.000Z"],
  ["2027-03-14", "02:30", "2027-03-14T07:30:00.000Z"],
  ["2027-03-14", "23:30", "2027-03-15T03:30:00.000Z"],
  ["2027-11-07", "01:30", "2027-11-07T05:30:00.000Z"],
  ["2027-11-07", "09:00", "2027-11-07T14:00:00.000Z"],
])("resolves %s %s, on a daylight-saving change in Toronto, to %s", (date, time, expected) => {
  expect(getInstant(date, time, "America/Toronto")).toBe(expected);
});

it("resolves every date and time that a clock shows to an instant that shows them", () => {
  const timeZones = fc.constantFrom("America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu");
  const changeDates = fc.constantFrom("2024-04-07", "2024-09-08", "2024-10-06");

  fc.assert(
    fc.property(
      timeZones,
      changeDates,
      fc.integer({ min: -1440, max: 1440 }),
      (timeZone, date, minuteOffset) => {
        const readClock = (instant) => [
          getCalendarDate(instant, timeZone),
          getClockTime(instant, timeZone),
        ];
        const expected = readClock(Date.parse(date) + minuteOffset * 60_000);

        expect(readClock(getInstant(...expected, timeZone))).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
