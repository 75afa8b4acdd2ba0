import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  admin,
  buildAsset,
  buildCheckedOutAsset,
  buildMember,
  buildSession,
  getRelativeTime,
  member,
} from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { pressButton, renderApp, scanCode } from "@/test/render-app";
import { buildReservation } from "@/test/reservation-builders";

const drill = buildAsset();

function buildRelativeReservation(asset, reserver, startHourOffset) {
  return buildReservation(asset, reserver, {
    startAt: getRelativeTime(startHourOffset),
    endAt: getRelativeTime(96),
  });
}

describe("the form", () => {
  function openForm(asset, handlers = {}) {
    return renderApp({
      url: `/reservation-form?assetId=${asset.id}&date=2035-05-03`,
      assets: [asset],
      handlers,
    });
  }

  it("sends whole days in the organisation's time zone", async () => {
    const app = await openForm(drill);

    await pressButton(/May 5$|\b5 May$/);
    await pressButton("Save");

    expect(app.listRequests("POST /reservations")).toMatchObject([
      {
        body: {
          assetIds: [drill.id],
          startAt: "2035-05-03T04:00:00.000Z",
          endAt: "2035-05-06T04:00:00.000Z",
        },
      },
    ]);
  });

  it("sends times when All day is off", async () => {
    const app = await openForm(drill);

    await act(async () => fireEvent(screen.getByLabelText("All day"), "valueChange", false));
    await pressButton("Save");

    expect(app.listRequests("POST /reservations")).toMatchObject([
      { body: { startAt: "2035-05-03T12:00:00.000Z", endAt: "2035-05-03T21:00:00.000Z" } },
    ]);
  });

  it("warns about a check-out without a due date", async () => {
    await openForm(buildCheckedOutAsset(member));

    expect(screen.getByText("Priya N. has it, with no due date.")).toBeOnTheScreen();
  });

  it("shows the server's overlap until the dates change", async () => {
    const overlap = {
      ...buildRelativeReservation(drill, member, 1),
      kind: "reservation",
      assetName: "Hammer drill",
      memberName: "Priya Nair",
    };
    await openForm(drill, {
      "POST /reservations": () =>
        buildErrorResponse(409, "reservation_overlap", { overlaps: [overlap] }),
    });

    await pressButton("Save");
    expect(screen.getByText(/Hammer drill: Reserved for Priya N\./)).toBeOnTheScreen();

    await pressButton(/May 1$|\b1 May$/);
    expect(screen.queryByText(/These dates overlap/)).toBeNull();
  });
});

describe("the action sheet", () => {
  async function scanAsMember(asset, reservation) {
    const app = await renderApp({
      session: buildSession(member),
      assets: [asset],
      members: [admin, member, buildMember()],
      reservations: [reservation],
    });
    await pressButton("Scan");
    await scanCode(asset.tagCode);
    return app;
  }

  it("names the next reservation and offers no due date after it", async () => {
    await scanAsMember(drill, buildRelativeReservation(drill, admin, 48));

    expect(screen.getByText(/^Reserved for Sam K\..*Due back before then\.$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /1 week|No date/ })).toBeNull();
  });

  it("makes the asset due at the end of the member's own reservation", async () => {
    const reservation = buildRelativeReservation(drill, member, -1);
    const app = await scanAsMember(drill, reservation);

    await pressButton("Check out");

    expect(app.listRequests("POST /transactions")[0].body.dueAt).toBe(reservation.endAt);
  });

  it("refuses a handoff to anyone but the reserver during the window", async () => {
    const asset = buildCheckedOutAsset(member);
    const app = await scanAsMember(asset, buildRelativeReservation(asset, admin, -1));

    await pressButton("Hand off");
    await pressButton(/^Hand to/);
    await pressButton("Luc Bergeron");
    await pressButton("Hand off");

    expect(screen.getByText("Right now, only Sam K. can take it.")).toBeOnTheScreen();
    expect(app.listRequests("POST /transactions")).toEqual([]);
  });
});

it("shows a member another member's reservation without Cancel", async () => {
  await renderApp({
    url: "/reservations",
    session: buildSession(member),
    assets: [drill],
    reservations: [buildRelativeReservation(drill, admin, 48)],
  });

  await pressButton("Everyone");

  expect(screen.getByText("Sam K.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
});
