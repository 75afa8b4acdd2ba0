import { fetchItems, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, restartApp, scanTag, test } from "../support/app";
import { showQrCode } from "../support/camera";
import { interceptNetwork } from "../support/network";
import { captureScreen } from "../support/screenshots";

async function listTags(session, status) {
  return (await fetchItems(session, "/assets"))
    .filter((asset) => asset.status === status)
    .map(({ tagCode }) => tagCode);
}

test("single scan", async ({ page }) => {
  const admin = await logInToDemo();
  await launchApp(page, admin);
  await getButton(page, "Scan").click();
  await captureScreen(page, "scan", getText(page, "Point at a QR code or barcode"));

  await showQrCode(page, "045242508419");
  await captureScreen(page, "scan-unknown-code", getText(page, "Not registered"));

  await showQrCode(page, (await listTags(admin, "available"))[0]);
  await getButton(page, "Scan another").click();
  await captureScreen(page, "scan-check-out", getButton(page, "Check out"));

  await restartApp(page);
  await scanTag(page, (await listTags(admin, "checked_out"))[0]);
  await captureScreen(page, "scan-check-in", getButton(page, "Check in"));
});

test("batch scan while offline", async ({ page }) => {
  const admin = await logInToDemo();
  const network = await interceptNetwork(page);
  await launchApp(page, admin);
  await getButton(page, "Scan").click();
  await page.getByRole("radio", { name: "Several" }).click();
  await captureScreen(page, "scan-batch-empty", getText(page, "0 scanned"));

  await network.disconnect();
  const tagCodes = [...(await listTags(admin, "available")).slice(0, 3), "045242508419"];
  for (const [index, tagCode] of tagCodes.entries()) {
    await showQrCode(page, tagCode);
    await getText(page, `${index + 1} scanned`).waitFor();
  }
  await captureScreen(page, "scan-batch-offline", getText(page, "4 scanned"));
});

test("camera denied", async ({ page, context }) => {
  await context.clearPermissions();
  await launchApp(page, await logInToDemo("member"));
  await getButton(page, "Scan").click();
  await captureScreen(page, "scan-camera-denied", getButton(page, "Open Settings"));

  await getButton(page, "Type the tag").click();
  await captureScreen(page, "scan-manual-entry", getButton(page, "Find asset"));
});
