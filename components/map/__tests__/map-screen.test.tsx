import { act, screen } from "@testing-library/react-native";
import { getForegroundPermissionsAsync } from "expo-location";
import { router } from "expo-router";
import { Linking, Platform } from "react-native";
import MapView from "react-native-maps";
import Supercluster from "supercluster";
import { nativeMapService } from "@/platform/map";
import { buildAsset } from "@/test/builders";
import { buildScannedAsset, buildTrackedAsset, reportMapLayout } from "@/test/map";
import { advanceTime, pressButton, renderApp } from "@/test/render-app";

jest.mock("expo-location", () => ({ getForegroundPermissionsAsync: jest.fn() }));

const loadPoints = jest.spyOn(Supercluster.prototype, "load");
const services = { map: { ...nativeMapService, isAvailable: true } };

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
});

async function renderMap(assets) {
  const app = await renderApp({ url: "/map", assets, services });
  await reportMapLayout("map-viewport");
  await act(async () => screen.UNSAFE_getByType(MapView).props.onMapReady());
  return app;
}

function listMarkerLabels() {
  return screen
    .UNSAFE_queryAllByType("Marker")
    .map(({ props }) => props.children.props["aria-label"]);
}

it("renders nothing until the tab is opened", async () => {
  await renderApp({ assets: [buildScannedAsset()], services });

  expect(screen.queryByTestId("map-viewport", { includeHiddenElements: true })).toBeNull();
});

it("opens Asset detail from a pin", async () => {
  const asset = buildScannedAsset({ name: "Ladder" });
  const app = await renderMap([asset]);

  await pressButton("Ladder, Available");

  expect(app.getPathname()).toBe(`/assets/${asset.id}`);
});

it("moves a marker when the server pushes a new position", async () => {
  const assets = [buildTrackedAsset({ lat: 43.74, lng: -79.37 })];
  const app = await renderMap(assets);

  assets[0] = buildTrackedAsset({ id: assets[0].id, version: 2, lat: 43.741, lng: -79.371 });
  await app.pushChange(["assets"]);

  expect(screen.UNSAFE_getByType("Marker").props.coordinate).toEqual({
    latitude: 43.741,
    longitude: -79.371,
  });
});

it("zooms in to split a cluster", async () => {
  await renderMap([
    buildScannedAsset({ name: "Drill", lat: 43.7 }),
    buildScannedAsset({ name: "Ladder", lat: 43.703 }),
    buildScannedAsset({ name: "Saw", lat: 44.5 }),
  ]);

  await pressButton("2 assets here");

  expect(listMarkerLabels().sort()).toEqual(["Drill, Available", "Ladder, Available"]);
});

it("shows only the pins of the selected filter", async () => {
  await renderMap([buildScannedAsset({ name: "Drill" }), buildTrackedAsset({ name: "Generator" })]);

  await pressButton("Tracked");

  expect(listMarkerLabels()).toEqual(["Generator, Available"]);
});

it("appends a recoloured marker, because Android loses one that is inserted", async () => {
  const assets = [buildScannedAsset({ name: "Drill" }), buildTrackedAsset({ name: "Generator" })];
  const app = await renderMap(assets);

  assets[0] = { ...assets[0], status: "damaged", version: 2 };
  await app.pushChange(["assets"]);

  expect(listMarkerLabels()).toEqual(["Generator, Available", "Drill, Damaged"]);
});

it("lists the assets that have no position, except retired ones", async () => {
  await renderMap([buildScannedAsset(), buildAsset(), buildAsset({ status: "retired" })]);

  await pressButton("1 with no location");

  expect(screen.getByRole("heading", { name: "No location" })).toBeOnTheScreen();
});

it("does not rebuild the clusters as time passes", async () => {
  await renderMap([buildScannedAsset()]);
  loadPoints.mockClear();

  await advanceTime(16_000);

  expect(loadPoints).not.toHaveBeenCalled();
});

it("does not rebuild the clusters while the tab is hidden", async () => {
  const assets = [buildTrackedAsset()];
  const app = await renderMap(assets);
  await act(async () => router.navigate("/more"));
  loadPoints.mockClear();

  assets.push(buildScannedAsset());
  await app.pushChange(["assets"]);

  expect(loadPoints).not.toHaveBeenCalled();
});

it("shows the changes from while it was hidden on the return to the tab", async () => {
  const assets = [buildTrackedAsset({ name: "Generator" })];
  const app = await renderMap(assets);
  await act(async () => router.navigate("/more"));
  assets[0] = { ...assets[0], status: "damaged", version: 2 };
  await app.pushChange(["assets"]);

  await act(async () => router.navigate("/map"));

  expect(listMarkerLabels()).toEqual(["Generator, Damaged"]);
});

it("offers Settings when the location permission is denied", async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderMap([buildScannedAsset()]);

  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalled();
});

it("has a map without a Google Maps key only on iOS", () => {
  expect(nativeMapService.isAvailable).toBe(Platform.OS === "ios");
});

it("lists the positions when the build has no map", async () => {
  await renderApp({
    url: "/map",
    assets: [buildTrackedAsset({ lat: 43.651, lng: -79.383 })],
    services: { map: { isAvailable: false } },
  });

  expect(screen.getByText("Tracker, 1 h ago\n43.65100, -79.38300")).toBeOnTheScreen();
});

it("shows both positions, their ages and the battery on Asset detail", async () => {
  const asset = buildTrackedAsset({ name: "Generator" });
  await renderApp({ url: `/assets/${asset.id}`, assets: [asset], services });

  await reportMapLayout("position-map");

  expect(listMarkerLabels()).toEqual(["Generator, Available", "Last scan"]);
  expect(screen.getByText("Tracker, 1 h ago")).toBeOnTheScreen();
  expect(screen.getByText(/^Last scanned/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Battery 71%")).toBeOnTheScreen();
});
