import { createOrganisation, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, test } from "../support/app";
import { stallRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";

test("summary", async ({ page }) => {
  await launchApp(page, await logInToDemo(), "/admin/summary");
  await captureScreen(page, "summary", getText(page, "Time in use"));

  await getButton(page, /^J-/).last().scrollIntoViewIfNeeded();
  await captureScreen(page, "summary-jobs", getButton(page, "Export"));

  await getButton(page, /idle asset/).click();
  await captureScreen(page, "summary-idle-assets", getText(page, "Idle"));

  await getButton(page, "Back").click();
  await getButton(page, "Year").click();
  await captureScreen(page, "summary-year", getText(page, "Time in use"));

  await stallRequests(page, "/summary");
  await getButton(page, "Week").click();
  await captureScreen(page, "summary-loading", page.getByRole("progressbar", { name: "Loading" }));
});

test("summary without assets", async ({ page }) => {
  await launchApp(page, await createOrganisation(), "/admin/summary");
  await captureScreen(page, "summary-empty", getText(page, "Nothing to sum up yet"));
});
