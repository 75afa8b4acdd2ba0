import { createOrganisation, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, restartApp, test } from "../support/app";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";
import { createTrackedAsset } from "../support/trackers";

const PATH = "/admin/trackers";

test("tracker list and forms", async ({ page }) => {
  await launchApp(page, await logInToDemo(), PATH);
  await captureScreen(page, "trackers", getButton(page, /^Thermal camera/));

  await getButton(page, /^Thermal camera/).click();
  await captureScreen(page, "tracker-edit", getButton(page, "Remove tracker"));
  await getButton(page, "Cancel").click();

  await getButton(page, "Link tracker").click();
  await captureScreen(page, "tracker-link", getButton(page, "Save"));

  await getButton(page, "Save").click();
  await captureScreen(page, "tracker-link-errors", getText(page, "Enter the tracker's ID"));
});

test("tracker list without trackers", async ({ page }) => {
  await stallRequests(page, "/trackers");
  await launchApp(page, await createOrganisation(), PATH);
  await captureScreen(page, "trackers-loading", page.getByRole("progressbar"));

  await failRequests(page, "/trackers");
  await restartApp(page, PATH);
  await captureScreen(page, "trackers-error", getButton(page, "Retry"));

  await page.unrouteAll();
  await restartApp(page, PATH);
  await captureScreen(page, "trackers-empty", getButton(page, "Create key"));
});

test("long names and a new key", async ({ page }) => {
  const { admin, sendPing } = await createTrackedAsset({
    name: "Towable diesel generator with light tower ".repeat(5).slice(0, 200),
    deviceId: "0123456789".repeat(12),
  });
  await sendPing({ lat: 43.651, lng: -79.383, at: "2026-03-02T14:05:00Z", battery: 4 });
  await launchApp(page, admin, PATH);
  await getButton(page, "Replace key").click();
  await getButton(page, "Replace").click();
  await captureScreen(page, "trackers-new-key", getText(page, "New key"));
});
