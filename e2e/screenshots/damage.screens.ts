import {
  createAsset,
  createCheckedOutAsset,
  createOrganisation,
  fetchAsset,
  fetchItems,
  logInToDemo,
} from "../support/api";
import { getButton, getField, getText, launchApp, restartApp, scanTag, test } from "../support/app";
import { failRequests, interceptNetwork, stallRequests } from "../support/network";
import { choosePhotos, getPhotos, reportDamage } from "../support/photos";
import { captureScreen } from "../support/screenshots";

test("repair queue", async ({ page }) => {
  await launchApp(page, await logInToDemo(), "/admin/repairs");
  await captureScreen(page, "repairs", getPhotos(page).nth(5));

  await getButton(page, "View photo 1 of 2").first().click();
  await captureScreen(page, "photo-viewer", getPhotos(page.getByRole("dialog")).nth(1));
  await getButton(page, "Close photo").click();

  await getButton(page, "Resolved").click();
  await captureScreen(page, "repairs-resolved", page.getByText("Resolved by"));

  await getButton(page, /^To fix/).click();
  await getButton(page, "Resolve").first().click();
  await captureScreen(page, "repairs-resolve", getButton(page, "Mark resolved"));
});

test("repair queue states", async ({ page }) => {
  const admin = await createOrganisation();
  await stallRequests(page, "/damage");
  await launchApp(page, admin, "/admin/repairs");
  await captureScreen(page, "repairs-loading", page.getByRole("progressbar"));

  await failRequests(page, "/damage");
  await restartApp(page, "/admin/repairs");
  await captureScreen(page, "repairs-error", getButton(page, "Retry"));

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await restartApp(page, "/admin/repairs");
  await captureScreen(page, "repairs-empty", getText(page, "Nothing to repair"));

  const name = "Cordless rotary hammer with dust extractor ".repeat(5).slice(0, 200);
  await reportDamage(admin, await createCheckedOutAsset(admin, admin, { name }));
  await captureScreen(page, "repairs-long-name", getButton(page, "Start repair"));
});

test("damaged asset", async ({ page }) => {
  const admin = await logInToDemo();
  const [report] = await fetchItems(admin, "/damage?status=in_repair");
  await launchApp(page, admin);
  await scanTag(page, (await fetchAsset(admin, report.assetId)).tagCode);
  await captureScreen(page, "damage-blocked", getButton(page, "View photo 1 of 2"));

  await getButton(page, "Details").click();
  await captureScreen(page, "damage-asset-detail", getButton(page, "Repair queue"));

  await getButton(page, "Edit").click();
  await captureScreen(page, "photo-asset-form", getButton(page, "Remove photo 1"));

  await restartApp(page);
  await page.getByRole("searchbox").fill("gauge");
  await captureScreen(page, "photo-rows", getPhotos(page));
});

test("report while offline", async ({ page }) => {
  const admin = await createOrganisation();
  const network = await interceptNetwork(page);
  await launchApp(page, admin, `/assets/${(await createAsset(admin)).id}`);
  await getButton(page, "Report damage").click();
  await network.disconnect();
  await getField(page, "What is wrong").waitFor();
  await getButton(page, "Report damage").last().click();
  await captureScreen(page, "damage-form-error", page.getByText("Say what is wrong"));

  await getField(page, "What is wrong").fill("The chuck wobbles and the cord is frayed.");
  await choosePhotos(page, { count: 2 });
  await captureScreen(page, "damage-form", getPhotos(page).nth(1));

  await getButton(page, "Report damage").last().click();
  await captureScreen(page, "damage-waiting", getText(page, "2 photos waiting to upload"));
});

test("check-in with damage", async ({ page }) => {
  const admin = await createOrganisation();
  const asset = await createCheckedOutAsset(admin);
  await launchApp(page, admin);
  await scanTag(page, asset.tagCode);
  await captureScreen(page, "damage-toggle", page.getByRole("switch"));

  await page.getByRole("switch").click();
  await captureScreen(page, "damage-check-in", getButton(page, "Check in as damaged"));
});

test("failed photo upload", async ({ page }) => {
  await failRequests(page, "/assets/*/photo");
  await launchApp(page, await createOrganisation(), "/asset-form");
  await getField(page, "Name").fill("Hammer drill");
  await choosePhotos(page);
  await getButton(page, "Save").click();
  await captureScreen(page, "photo-upload-failed", page.getByText("but not its photo"));
});
