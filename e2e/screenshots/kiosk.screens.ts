import {
  callApi,
  createAsset,
  createCheckedOutAsset,
  createOrganisation,
  createTransaction,
} from "../support/api";
import { getButton, getField, getText, launchApp, scanAssets, test } from "../support/app";
import {
  createOrganisationWithKiosk,
  enterPin,
  MEMBER_PIN,
  pressDigits,
  waitForKioskSync,
} from "../support/kiosk";
import { failRequests, interceptNetwork } from "../support/network";
import { captureScreen } from "../support/screenshots";

const TABLET_PORTRAIT = { width: 820, height: 1180 };

/** The clock is fixed, so that the inactivity timeout does not end a visit between captures. */
async function launchKiosk(page, kiosk) {
  const launchTimeMs = Date.now();
  await page.clock.setFixedTime(launchTimeMs);
  await launchApp(page, kiosk);
  return launchTimeMs;
}

async function captureWithPortrait(page, screenName, readyLocator) {
  await readyLocator.waitFor();
  await page.setViewportSize(TABLET_PORTRAIT);
  await readyLocator.hover();
  await page.screenshot({ path: `screenshots/tablet/${screenName}-portrait.png` });
  await captureScreen(page, screenName, readyLocator);
}

test("kiosk PIN", async ({ page }) => {
  const { kiosk } = await createOrganisationWithKiosk();
  await launchKiosk(page, kiosk);
  await pressDigits(page, "123");
  await captureWithPortrait(page, "kiosk-pin", getText(page, "Enter your PIN"));

  await enterPin(page, "4");
  await captureScreen(page, "kiosk-pin-wrong", page.getByText("That PIN is not right"));
});

test("kiosk visit", async ({ page }) => {
  const { admin, member, kiosk } = await createOrganisationWithKiosk();
  const drill = await createAsset(admin);
  const saw = await createAsset(admin, { name: "Band saw" });
  await createTransaction(admin, { assetId: saw.id, type: "damage", notes: "Blade guard is bent" });
  const ladder = await createCheckedOutAsset(admin, member, { name: "Extension ladder" });
  const pump = await createCheckedOutAsset(admin, admin, { name: "Vacuum pump" });
  const camera = await createAsset(admin, { name: "Thermal camera ".repeat(13).trim() });
  const dueAt = new Date(Date.now() - 86_400_000).toISOString();
  await createTransaction(member, { assetId: camera.id, type: "check_out", dueAt });
  const launchTimeMs = await launchKiosk(page, kiosk);
  await enterPin(page);
  await captureScreen(page, "kiosk-greeting", getText(page, "You have 2 assets"));

  await scanAssets(page, [saw, ladder, drill, pump]);
  await captureWithPortrait(page, "kiosk-visit", getButton(page, "Take"));

  await getButton(page, "Report damage").click();
  await captureScreen(page, "kiosk-search", getText(page, "Which asset?"));

  await getButton(page, /^Extension ladder/).click();
  await getField(page, "What is wrong").fill("The third rung is cracked");
  await captureScreen(page, "kiosk-damage", getButton(page, "Add report"));

  await getButton(page, "Add report").click();
  await getButton(page, "Take").click();
  await getButton(page, "Tomorrow").click();
  await page.clock.setFixedTime(launchTimeMs + 23_000);
  await captureScreen(page, "kiosk-countdown", getText(page, "Closing in 7 seconds"));
});

test("kiosk offline", async ({ page }) => {
  const { admin, kiosk } = await createOrganisationWithKiosk();
  const drill = await createAsset(admin);
  const network = await interceptNetwork(page);
  await launchKiosk(page, kiosk);
  await waitForKioskSync(page);
  await network.disconnect();
  await enterPin(page);
  await captureScreen(page, "kiosk-offline-pin", getText(page, "Enter your PIN again"));

  await enterPin(page);
  await captureScreen(page, "kiosk-offline-visit", getText(page, "Nothing scanned yet"));

  await scanAssets(page, [drill]);
  await getButton(page, "Done").click();
  await getButton(page, "Leave kiosk mode").click();
  await captureScreen(page, "kiosk-exit", getButton(page, "Send now"));
});

test("kiosk without the camera", async ({ page, context }) => {
  await context.clearPermissions();
  await launchKiosk(page, (await createOrganisationWithKiosk()).kiosk);
  await captureScreen(page, "kiosk-camera-denied", page.getByText("Camera access is off"));
});

test("kiosk list", async ({ page }) => {
  const admin = await createOrganisation();
  await launchApp(page, admin, "/admin/kiosks");
  await captureScreen(page, "kiosks-empty", getText(page, "No kiosks yet"));

  await callApi(admin, "PATCH", `/members/${admin.member.id}`, { kioskPin: MEMBER_PIN });
  const kiosk = await callApi(admin, "POST", "/kiosks", { name: "Tool crib" });
  await callApi(kiosk, "POST", "/kiosk/identify", { kioskPin: MEMBER_PIN });
  await callApi(admin, "POST", "/kiosks", { name: "Loading dock" });
  await captureScreen(page, "kiosks", getText(page, "Loading dock"));
});

test("kiosk list error", async ({ page }) => {
  await failRequests(page, "/kiosks");
  await launchApp(page, await createOrganisation(), "/admin/kiosks");
  await captureScreen(page, "kiosks-error", getButton(page, "Retry"));
});
