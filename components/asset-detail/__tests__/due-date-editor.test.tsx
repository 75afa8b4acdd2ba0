import { addCalendarDays, getCalendarDate, getDayStart } from "@domain/calendar-dates";
import { screen } from "@testing-library/react-native";
import {
  admin,
  buildCheckedOutAsset,
  buildSession,
  getRelativeTime,
  member,
  organisation,
} from "@/test/builders";
import { pressButton, renderApp } from "@/test/render-app";

const asset = buildCheckedOutAsset(admin);
const DUE_DATE_ROUTE = `PUT /assets/${asset.id}/due-date`;

function renderAsset(options = {}) {
  return renderApp({ url: `/assets/${asset.id}`, assets: [asset], ...options });
}

async function saveDueDate(presetLabel) {
  await pressButton("Change due date");
  await pressButton(presetLabel);
  await pressButton("Save");
}

it("is not offered to a member who is not the holder", async () => {
  await renderAsset({ session: buildSession(member) });

  expect(screen.getByText("Sam K. has it")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Change due date" })).toBeNull();
});

it("ends the chosen day where another member's reservation starts", async () => {
  const { timeZone } = organisation;
  const tomorrow = addCalendarDays(getCalendarDate(Date.now(), timeZone), 1);
  const startMs = Date.parse(getDayStart(tomorrow, timeZone)) + 10 * 3_600_000;
  const reservation = {
    id: "reservation-id",
    assetId: asset.id,
    memberId: member.id,
    status: "active",
    startAt: new Date(startMs).toISOString(),
    endAt: getRelativeTime(96),
  };
  const app = await renderAsset({
    reservations: [reservation],
    handlers: { [DUE_DATE_ROUTE]: () => asset },
  });

  await saveDueDate("Tomorrow");

  expect(app.listRequests(DUE_DATE_ROUTE)).toMatchObject([
    { body: { dueAt: new Date(startMs - 1).toISOString() } },
  ]);
});

it("says that it needs a connection, and stays open", async () => {
  await renderAsset();

  await saveDueDate("Tomorrow");

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Tomorrow" })).toBeSelected();
});
