import { addCalendarDays } from "@domain/calendar-dates";
import { DateFormatter } from "@/libs/dates/date-formatter";
import { buildCheckedOutAsset, member } from "@/test/builders";
import { listChartPeriods } from "../chart-periods";
import { groupByStatusFigure } from "../status-figures";

it("counts as due today only what is still due on the organisation's day", () => {
  const dueTimes = [
    "2027-05-03T16:00:00.000Z",
    "2027-05-04T06:59:59.999Z",
    "2027-05-04T07:00:00.000Z",
  ];
  const [overdue, dueTonight, dueTomorrow] = dueTimes.map((dueAt) =>
    buildCheckedOutAsset(member, { dueAt }),
  );

  const groups = groupByStatusFigure(
    [overdue, dueTonight, dueTomorrow],
    new DateFormatter("America/Vancouver", "2027-05-03T19:00:00.000Z"),
  );

  expect(groups).toMatchObject({ overdue: [overdue], dueToday: [dueTonight] });
});

it("adds up a long range by month", () => {
  const days = Array.from({ length: 70 }, (_, index) => ({
    date: addCalendarDays("2027-01-22", index),
    checkOutCount: 1,
  }));

  expect(listChartPeriods(days).slice(0, 2)).toEqual([
    { from: "2027-01-22", to: "2027-01-31", checkOutCount: 10 },
    { from: "2027-02-01", to: "2027-02-28", checkOutCount: 28 },
  ]);
});
