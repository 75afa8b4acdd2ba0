import { createAsset, createOrganisation, createTransaction } from "./support/api";
import { expect, getButton, getField, getText, launchApp, test } from "./support/app";
import { showQrCode } from "./support/camera";
import { interceptNetwork } from "./support/network";
import { createTrackedAsset, postPing } from "./support/trackers";

async function createScannedAsset(admin, name, position) {
  const { id: assetId } = await createAsset(admin, { name });
  await createTransaction(admin, { assetId, type: "check_out", ...position });
}

/** The second asset widens the view, so that the pin stays on screen when it moves. */
async function openMapWithTracker(page) {
  const { admin, sendPing } = await createTrackedAsset();
  await createScannedAsset(admin, "Ladder", { lat: 43.8, lng: -79.2 });
  await sendPing({ lat: 43.6, lng: -79.4 });
  await launchApp(page, admin, "/map");
  const pin = getButton(page, "Generator, Available");
  await expect(pin).toHaveAttribute("data-position", "43.6,-79.4");
  return { pin, sendPing };
}

test("acceptance check 11: a ping moves the pin over the socket", async ({ page }) => {
  const { pin, sendPing } = await openMapWithTracker(page);
  const initialBox = await pin.boundingBox();

  await sendPing({ lat: 43.651, lng: -79.383 });

  // The timeout is below the 15 s poll interval, so that polling cannot pass this test.
  await expect(pin).toHaveAttribute("data-position", "43.651,-79.383", { timeout: 5000 });
  expect((await pin.boundingBox()).y).toBeLessThan(initialBox.y);
});

test("acceptance check 11: a ping moves the pin within 30 s with the socket down", async ({
  page,
}) => {
  await (await interceptNetwork(page)).blockSocket();
  const { pin, sendPing } = await openMapWithTracker(page);

  await sendPing({ lat: 43.651, lng: -79.383 });

  await expect(pin).toHaveAttribute("data-position", "43.651,-79.383", { timeout: 30_000 });
});

test("opens an asset from a cluster's list, and returns to the list", async ({ page }) => {
  const admin = await createOrganisation();
  for (const name of ["Ladder", "Saw"])
    await createScannedAsset(admin, name, { lat: 43.7, lng: -79.45 });
  await launchApp(page, admin, "/map");

  await getButton(page, "2 assets here").click();
  await getButton(page, /^Saw/).click();
  await expect(getText(page, "Scanned just now")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, /^Ladder/)).toBeVisible();
});

test("links a scanned tracker, which then reports with a new key", async ({ page }) => {
  const admin = await createOrganisation();
  await createAsset(admin, { name: "Generator" });
  await launchApp(page, admin, "/admin/trackers");

  await getButton(page, "Link a tracker").click();
  await showQrCode(page, "356307042441013");
  await getButton(page, "Scan the device ID").click();
  await expect(getField(page, "Device ID")).toHaveValue("356307042441013");
  await getButton(page, /^Asset:/).click();
  await getButton(page, /^Generator/).click();
  await getButton(page, "Save").click();
  await expect(getText(page, "Never reported")).toBeVisible();

  await getButton(page, "Create key").click();
  const ingestKey = await getText(page, /^[\w-]{43}$/).textContent();
  await postPing(ingestKey, { deviceId: "356307042441013", lat: 43.651, lng: -79.383 });

  await expect(getText(page, "356307042441013 · just now")).toBeVisible();
});
