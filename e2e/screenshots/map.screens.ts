import { createOrganisation, fetchItems, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, restartApp, test } from "../support/app";
import { failRequests, interceptNetwork, stallRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";
import { createTrackedAsset } from "../support/trackers";

test("map", async ({ page }) => {
  await launchApp(page, await logInToDemo(), "/map");
  await captureScreen(page, "map", getButton(page, /^Thermal camera/));

  await getButton(page, /with no location$/).click();
  await captureScreen(page, "map-no-location", getText(page, "No location"));
  await getButton(page, "Close").click();

  await getButton(page, /^\d\d+ assets here$/)
    .first()
    .click();
  await captureScreen(page, "map-cluster", getButton(page, "Close"));
  await getButton(page, "Close").click();

  await getButton(page, "Tracked").click();
  await captureScreen(page, "map-tracked", getButton(page, /^Tracked \d/));
});

test("map without a connection, a permission or a match", async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions(["camera"]);
  const network = await interceptNetwork(page);
  const { admin, sendPing } = await createTrackedAsset();
  await sendPing({ lat: 43.651, lng: -79.383 });
  await launchApp(page, admin, "/map");
  await getButton(page, /^Generator/).waitFor();
  await captureScreen(page, "map-location-denied", getButton(page, "Open Settings"));

  await network.disconnect();
  await getButton(page, "Overdue").click();
  await captureScreen(page, "map-offline-no-matches", getText(page, /^Offline/));
});

test("map without positions", async ({ page }) => {
  await stallRequests(page, "/assets");
  await launchApp(page, await createOrganisation(), "/map");
  await captureScreen(page, "map-loading", page.getByRole("progressbar"));

  await failRequests(page, "/assets");
  await restartApp(page, "/map");
  await captureScreen(page, "map-error", getButton(page, "Retry"));

  await page.unrouteAll();
  await restartApp(page, "/map");
  await captureScreen(page, "map-empty", getText(page, "Nothing on the map yet"));
});

test("asset location", async ({ page }) => {
  const admin = await logInToDemo();
  const asset = (await fetchItems(admin, "/assets")).find(({ name }) => name === "Thermal camera");
  await launchApp(page, admin, `/assets/${asset.id}`);
  await captureScreen(page, "asset-location", getButton(page, "Enlarge map"));

  await getButton(page, "Enlarge map").click();
  await captureScreen(page, "asset-location-enlarged", getText(page, "Position"));
});
