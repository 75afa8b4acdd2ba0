import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { buildAsset, getRelativeTime, member } from "@/test/builders";
import { advanceTime, fillField, pressButton, renderApp } from "@/test/render-app";

const drill = buildAsset({ status: "damaged" });

function buildReport(fields = {}) {
  return {
    id: randomUUID(),
    assetId: drill.id,
    reporterId: member.id,
    description: "Frayed cord",
    photoUrls: [],
    status: "open",
    reportedAt: getRelativeTime(-3.5),
    ...fields,
  };
}

function openQueue(reports, { assets = [drill], handlers = {}, services = {} } = {}) {
  return renderApp({
    url: "/admin/repairs",
    assets,
    services,
    handlers: { "GET /damage": () => ({ items: reports, cursor: null }), ...handlers },
  });
}

function listPhotoUris() {
  return screen
    .queryAllByTestId("photo", { includeHiddenElements: true })
    .map(({ props }) => props.source[0].uri);
}

it("shows the reporter and the age", async () => {
  await openQueue([buildReport()]);

  expect(screen.getByText("Reported by Priya N. · 3 h ago")).toBeOnTheScreen();
});

it("starts a repair", async () => {
  const report = buildReport();
  const route = `PATCH /damage/${report.id}`;
  const app = await openQueue([report], { handlers: { [route]: () => report } });

  await pressButton("Start repair");

  expect(app.listRequests(route)).toMatchObject([{ body: { status: "in_repair" } }]);
});

it("does not take an asset from its holder without a confirmation", async () => {
  const report = buildReport();
  const app = await openQueue([report], {
    assets: [{ ...drill, holderId: member.id }],
    services: { requestConfirmation: async () => false },
  });

  await pressButton("Start repair");

  expect(app.listRequests(`PATCH /damage/${report.id}`)).toEqual([]);
});

it("says that a second report keeps the asset blocked", async () => {
  await openQueue([buildReport(), buildReport()]);

  await pressButton("Resolve");

  expect(screen.getByText("It cannot go out until 1 more report is resolved.")).toBeOnTheScreen();
});

it("keeps the resolution note when there is no connection", async () => {
  await openQueue([buildReport()]);
  await pressButton("Resolve");
  await fillField("Resolution note", "New cord");

  await pressButton("Mark resolved");

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Resolution note")).toHaveDisplayValue("New cord");
});

it("steps through a report's photos in the viewer", async () => {
  await openQueue([buildReport({ photoUrls: ["/photos/first", "/photos/second"] })], {
    handlers: { "GET /photos/second": () => new ArrayBuffer(4) },
  });
  await pressButton("View photo 1 of 2");

  await pressButton("Next photo");

  expect(listPhotoUris()).toEqual([expect.stringMatching(/photos-second\.jpg$/)]);
});

it("does not show a tile's previous photo while its next one loads", async () => {
  const assets = [{ ...drill, photoUrl: "/photos/previous" }];
  const app = await openQueue([buildReport()], {
    assets,
    handlers: {
      "GET /photos/previous/thumbnail": () => new ArrayBuffer(4),
      "GET /photos/next/thumbnail": () => new Promise(() => {}),
    },
  });
  await advanceTime();
  expect(listPhotoUris()).not.toEqual([]);

  assets[0] = { ...drill, photoUrl: "/photos/next", version: 2 };
  await app.pushChange(["assets"]);

  expect(listPhotoUris()).toEqual([]);
});
