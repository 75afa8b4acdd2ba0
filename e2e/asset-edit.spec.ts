import { createAsset, createOrganisation, fetchAsset } from "./support/api";
import { expect, getButton, getField, getText, launchApp, test } from "./support/app";
import { showQrCode } from "./support/camera";

let admin;
let asset;

test.beforeEach(async () => {
  admin = await createOrganisation();
  asset = await createAsset(admin, { tagCode: "036000291452", codeFormat: "upc" });
});

test("scanning a tag into the form sets its code format", async ({ page }) => {
  await launchApp(page, admin, `/assets/${asset.id}`);
  await showQrCode(page, "MAKER-77");

  await getButton(page, "Edit").click();
  await getButton(page, "Scan a barcode").click();
  await expect(getField(page, "Tag")).toHaveValue("MAKER-77");
  await getButton(page, "Save").click();

  await expect
    .poll(() => fetchAsset(admin, asset.id))
    .toMatchObject({ tagCode: "MAKER-77", codeFormat: "qr" });
});

test("a duplicate tag offers a generated one", async ({ page }) => {
  await launchApp(page, admin);
  await getButton(page, "Add asset").click();
  await getField(page, "Name").fill("Second drill");
  await getField(page, "Tag").fill(asset.tagCode);
  await getButton(page, "Save").click();
  await getText(page, "This tag is already on Hammer drill.").waitFor();

  await getButton(page, "Save with a new tag").click();

  await expect(getButton(page, /^Second drill Available PB-/)).toBeVisible();
});

test("cancelling a form with typed text asks first", async ({ page }) => {
  await launchApp(page, admin);
  await getButton(page, "Add asset").click();
  await getField(page, "Name").fill("Core drill");

  await getButton(page, "Cancel").click();
  await getButton(page, "Stay").click();

  await expect(getField(page, "Name")).toHaveValue("Core drill");
});

test("a deleted asset can be restored", async ({ page }) => {
  await launchApp(page, admin, `/assets/${asset.id}`);
  await getButton(page, "Delete asset").click();
  await getButton(page, "Delete").click();
  await getText(page, "Retired").waitFor();

  await getButton(page, "Restore asset").click();

  await expect(getText(page, "Available")).toBeVisible();
});
