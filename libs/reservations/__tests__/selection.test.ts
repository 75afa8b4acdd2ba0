import { DateFormatter } from "@/libs/dates/date-formatter";
import { createDayMarkLookup } from "../calendar-marks";
import { createReservationSchema } from "../form-schema";
import { selectDate, toTimeRange } from "../selection";

// 19:00 on 1 March in Los Angeles, when it is already 2 March in UTC.
const formatter = new DateFormatter("America/Los_Angeles", "2027-03-02T03:00:00.000Z");

it.each([
  [null, "2027-03-05", { from: "2027-03-05", to: "2027-03-05" }],
  [
    { from: "2027-03-05", to: "2027-03-05" },
    "2027-03-07",
    { from: "2027-03-05", to: "2027-03-07" },
  ],
  [
    { from: "2027-03-05", to: "2027-03-05" },
    "2027-03-03",
    { from: "2027-03-03", to: "2027-03-03" },
  ],
  [
    { from: "2027-03-05", to: "2027-03-07" },
    "2027-03-09",
    { from: "2027-03-09", to: "2027-03-09" },
  ],
])("with %j selected, tapping %s selects %j", (selection, date, expected) => {
  expect(selectDate(selection, date)).toEqual(expected);
});

it("reserves today from now until local midnight west of UTC", () => {
  expect(toTimeRange(selectDate(null, formatter.today), null, formatter)).toEqual({
    startAt: formatter.now,
    endAt: "2027-03-02T08:00:00.000Z",
  });
});

it("keeps whole days whole across a daylight-saving change", () => {
  expect(toTimeRange({ from: "2027-03-13", to: "2027-03-14" }, null, formatter)).toEqual({
    startAt: "2027-03-13T08:00:00.000Z",
    endAt: "2027-03-15T07:00:00.000Z",
  });
});

it.each([
  ["2027-03-01", "08:00", "17:00", "That time has already passed."],
  ["2027-03-02", "17:00", "08:00", "The end must be after the start."],
])("rejects %s from %s to %s", (date, start, end, message) => {
  const values = {
    assetIds: ["id"],
    memberId: "id",
    dates: selectDate(null, date),
    times: { start, end },
  };

  expect(createReservationSchema(formatter).safeParse(values).error.issues).toMatchObject([
    { path: ["times"], message },
  ]);
});

it.each([
  ["2027-03-02", undefined],
  ["2027-03-03", true],
  ["2027-03-05", false],
  ["2027-03-06", undefined],
])("from noon on 3 March to the end of 5 March, marks %s with isPartial %s", (date, expected) => {
  const period = {
    kind: "reservation",
    startAt: "2027-03-03T20:00:00.000Z",
    endAt: "2027-03-06T08:00:00.000Z",
  };

  expect(createDayMarkLookup([period], formatter)(date)?.isPartial).toBe(expected);
});
