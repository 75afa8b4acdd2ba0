import { createCheckedOutAsset, createOrganisation, fetchItems, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, restartApp, test } from "../support/app";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";

test("asset list", async ({ page }) => {
  await launchApp(page, await logInToDemo());
  await captureScreen(page, "assets", getText(page, "Airflow hood"));

  await getButton(page, "Filters").click();
  await captureScreen(page, "assets-filters", getButton(page, "Reset"));
  await getButton(page, "Cancel").click();

  await page.getByRole("searchbox").fill("xylophone");
  await captureScreen(page, "assets-no-results", getText(page, "No results"));
  await getButton(page, "Show all assets").click();

  await getButton(page, /^Mine/).click();
  await getButton(page, "Select assets").click();
  await getButton(page, "Select all").click();
  await captureScreen(page, "assets-selection", getButton(page, /^Check in/));
});

test("asset list without assets", async ({ page }) => {
  await stallRequests(page, "/assets");
  await launchApp(page, await createOrganisation());
  await captureScreen(page, "assets-loading", page.getByRole("progressbar"));

  await failRequests(page, "/assets");
  await restartApp(page);
  await captureScreen(page, "assets-error", getButton(page, "Retry"));

  await page.unrouteAll();
  await restartApp(page);
  await captureScreen(page, "assets-empty", getText(page, "Add your first asset"));
});

test("asset detail and edit", async ({ page }) => {
  const admin = await logInToDemo();
  const asset = (await fetchItems(admin, "/assets")).find(({ status }) => status === "checked_out");
  await launchApp(page, admin, `/assets/${asset.id}`);
  await captureScreen(page, "asset-detail", getButton(page, "Check in"));

  await getButton(page, "Edit").click();
  await captureScreen(page, "asset-edit", getButton(page, "Save"));
  await getButton(page, "Cancel").click();

  await getButton(page, "Hand off").click();
  await captureScreen(page, "asset-handoff", getButton(page, /^Hand to/));

  await getButton(page, /^Hand to/).click();
  await captureScreen(page, "asset-handoff-member", page.getByRole("searchbox"));
});

test("long names", async ({ page }) => {
  const longText = "Cordless brushless rotary hammer with dust extraction ".repeat(4).slice(0, 200);
  const admin = await createOrganisation({
    displayName: "Maximiliana-Wilhelmina Featherstonehaugh",
  });
  await createCheckedOutAsset(admin, admin, {
    name: longText,
    category: longText,
    tagCode: "0123456789".repeat(20),
    notes: longText,
  });
  await launchApp(page, admin);
  await captureScreen(page, "assets-long-names", getButton(page, /^Cordless/));

  await getButton(page, /^Cordless/).click();
  await captureScreen(page, "asset-detail-long-names", getButton(page, "Check in"));
});
