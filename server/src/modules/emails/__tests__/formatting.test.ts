import { expect, it } from "vitest";
import { formatTimeRange } from "../formatting.ts";

it.each([
  ["2027-05-03T04:00:00Z", "2027-05-04T04:00:00Z", "Mon 3 May"],
  ["2027-03-13T05:00:00Z", "2027-03-15T04:00:00Z", "Sat 13 Mar to Sun 14 Mar"],
  ["2027-05-03T13:00:00Z", "2027-05-03T16:00:00Z", "Mon 3 May 9:00 am to 12:00 pm"],
  ["2027-11-06T13:00:00Z", "2027-11-07T14:00:00Z", "Sat 6 Nov 9:00 am to Sun 7 Nov 9:00 am"],
])("formats %s to %s in Toronto as %s", (startAt, endAt, expected) => {
  const text = formatTimeRange({ startAt, endAt }, "America/Toronto");

  // Commas and the kind of space differ between versions of ICU.
  expect(text.replace(/[,\s]+/g, " ")).toBe(expected);
});
