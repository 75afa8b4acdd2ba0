import { screen } from "@testing-library/react-native";
import { buildAsset, getRelativeTime } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { fillField, pressButton, renderApp } from "@/test/render-app";

const generator = buildAsset({ name: "Generator", trackerId: "tracker-1" });
const ladder = buildAsset({ name: "Ladder" });

function renderTrackers({ trackerFields = {}, handlers = {}, services = {} } = {}) {
  const tracker = {
    id: "tracker-1",
    deviceId: "TRK-40211",
    assetId: generator.id,
    lastReportAt: null,
    lastPingAt: null,
    batteryPct: null,
    ...trackerFields,
  };
  return renderApp({
    url: "/admin/trackers",
    assets: [generator, ladder],
    services,
    handlers: {
      "GET /trackers": () => ({ items: [tracker], cursor: null }),
      "GET /trackers/ingest-key": () => ({ createdAt: getRelativeTime(-100) }),
      ...handlers,
    },
  });
}

it("flags a silent tracker with a low battery", async () => {
  await renderTrackers({ trackerFields: { lastPingAt: getRelativeTime(-25), batteryPct: 9 } });

  expect(screen.getByText("Silent for over 24 h")).toBeOnTheScreen();
  expect(screen.getByText("Low battery")).toBeOnTheScreen();
});

it("relinks a tracker to another asset", async () => {
  const app = await renderTrackers({ handlers: { "PATCH /trackers/tracker-1": () => ({}) } });

  await pressButton(/^Generator/);
  await pressButton("Asset: Generator");
  await pressButton(/^Ladder/);
  await pressButton("Save");

  expect(app.listRequests("PATCH /trackers/tracker-1")).toMatchObject([
    { body: { assetId: ladder.id } },
  ]);
});

it("returns to the list after removing a tracker", async () => {
  const app = await renderTrackers({ handlers: { "DELETE /trackers/tracker-1": () => "" } });

  await pressButton(/^Generator/);
  await pressButton("Remove tracker");

  expect(app.listRequests("DELETE /trackers/tracker-1")).toHaveLength(1);
  expect(app.getPathname()).toBe("/admin/trackers");
});

it("names the asset that already has a device", async () => {
  const details = { field: "deviceId", assetName: "Generator" };
  await renderTrackers({
    handlers: { "POST /trackers": () => buildErrorResponse(409, "duplicate_device", details) },
  });

  await pressButton("Link tracker");
  await fillField("Device ID", "trk-40211");
  await pressButton("Asset: Choose an asset");
  await pressButton(/^Ladder/);
  await pressButton("Save");

  expect(screen.getByText(/^This tracker is already on Generator/)).toBeOnTheScreen();
});

it("keeps the ingest key when the confirmation is cancelled", async () => {
  const app = await renderTrackers({ services: { requestConfirmation: async () => false } });

  await pressButton("Replace key");

  expect(app.listRequests("POST /trackers/ingest-key")).toEqual([]);
});
