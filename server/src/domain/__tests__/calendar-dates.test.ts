import { expect, it } from "vitest";
import { getCalendarDate, getDayEnd, getDayStart } from "../calendar-dates.ts";

it("returns the previous day west of UTC", () => {
  expect(getCalendarDate("2027-05-04T02:00:00Z", "America/Vancouver")).toBe("2027-05-03");
});

it.each([
  ["2027-05-04", "Asia/Kathmandu", "2027-05-03T18:15:00.000Z"],
  ["2027-05-04", "Pacific/Kiritimati", "2027-05-03T10:00:00.000Z"],
  ["2027-03-15", "America/Toronto", "2027-03-15T04:00:00.000Z"],
  ["2024-09-08", "America/Santiago", "2024-09-08T04:00:00.000Z"],
])("starts %s in %s at %s", (date, timeZone, expected) => {
  expect(getDayStart(date, timeZone)).toBe(expected);
});

it("ends a 25-hour day at its last millisecond", () => {
  expect(getDayEnd("2027-11-07", "America/Toronto")).toBe("2027-11-08T04:59:59.999Z");
});
