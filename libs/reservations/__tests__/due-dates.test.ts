import { DateFormatter } from "@/libs/dates/date-formatter";
import { getDueAt } from "../due-dates";

const formatter = new DateFormatter("America/Toronto", "2027-03-13T15:00:00.000Z");
const ownUntil15h = {
  memberId: "me",
  status: "active",
  startAt: "2027-03-13T14:00:00.000Z",
  endAt: "2027-03-13T20:00:00.000Z",
};
const otherOn16March = {
  memberId: "other",
  status: "active",
  startAt: "2027-03-16T04:00:00.000Z",
  endAt: "2027-03-17T04:00:00.000Z",
};

it.each([
  ["the end of the member's own reservation", "2027-03-13", "2027-03-13T20:00:00.000Z"],
  ["the end of a daylight-saving day", "2027-03-14", "2027-03-15T03:59:59.999Z"],
  ["before another member's reservation", "2027-03-20", "2027-03-16T03:59:59.999Z"],
  ["before another member's reservation", null, "2027-03-16T03:59:59.999Z"],
])("sets dueAt to %s for dueDate %s", (_name, dueDate, expected) => {
  expect(getDueAt({ dueDate, memberId: "me" }, [ownUntil15h, otherOn16March], formatter)).toBe(
    expected,
  );
});
