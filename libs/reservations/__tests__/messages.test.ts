import { DateFormatter } from "@/libs/dates/date-formatter";
import { createReservationErrorMessages } from "../messages";

it("keeps the message for 200 overlaps with 200-character names under 500 characters", () => {
  const messages = createReservationErrorMessages(
    new DateFormatter("UTC", "2027-05-01T00:00:00.000Z"),
  );
  const overlaps = Array(200).fill({
    kind: "reservation",
    assetName: "A".repeat(200),
    memberName: "M".repeat(200),
    startAt: "2027-05-03T00:00:00.000Z",
    endAt: "2027-05-06T00:00:00.000Z",
  });

  const message = messages.reservation_overlap({ overlaps });

  expect(message).toContain("And 197 more overlaps");
  expect(message.length).toBeLessThan(500);
});
