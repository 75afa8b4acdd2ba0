import {
  createAsset,
  createAssets,
  createCheckedOutAsset,
  createOrganisation,
  fetchItems,
} from "./support/api";
import { expect, getButton, getField, getText, launchApp, test } from "./support/app";
import { chooseImportFile, readSharedFile } from "./support/imports";

let admin;

test.beforeEach(async () => {
  admin = await createOrganisation();
});

test("acceptance check 5: the 21st asset on the free plan shows the upgrade prompt", async ({
  page,
}) => {
  await createAssets(admin, 20);
  await launchApp(page, admin);

  await getButton(page, "Add asset").click();
  await getField(page, "Name").fill("Core drill");
  await getButton(page, "Save").click();

  await expect(getText(page, "Your plan holds 20 assets and is full.")).toBeVisible();
  await expect(getButton(page, "Upgrade")).toBeVisible();
  expect(await fetchItems(admin, "/assets")).toHaveLength(20);
});

test("acceptance check 6: with 15 assets on the free plan, 10 rows create 5 and skip 5", async ({
  page,
}) => {
  await createAssets(admin, 15);
  const names = Array.from({ length: 10 }, (_, index) => `Ladder ${index + 1}`);
  await launchApp(page, admin, "/admin/import");

  await chooseImportFile(page, ["Name", ...names].join("\n"));
  await getButton(page, "Preview").click();
  await getButton(page, "Import 5 assets").click();

  await expect(page.getByLabel("Created: 5")).toBeVisible();
  await expect(page.getByLabel("Skipped: 5")).toBeVisible();
  expect(await fetchItems(admin, "/assets")).toHaveLength(20);
});

test("a file with unknown headings is mapped by hand and fills the empty list", async ({
  page,
}) => {
  await launchApp(page, admin);
  await getButton(page, "Import CSV").click();
  await chooseImportFile(page, Buffer.from("Gerät;Lager\nSäge;Halle 2", "latin1"));

  await getButton(page, /^Gerät/).click();
  await getButton(page, "Name").click();
  await getButton(page, "Preview").click();
  await getButton(page, "Import 1 asset").click();
  await getButton(page, "Done").click();

  await expect(getButton(page, /^Säge Available/)).toBeVisible();
});

test("skipped rows are shared with their reasons", async ({ page }) => {
  await createAsset(admin, { name: "Impact driver", tagCode: "T-1" });
  await launchApp(page, admin, "/admin/import");
  await chooseImportFile(page, "Name,Tag\nWrench,T-1");
  await getButton(page, "Preview").click();

  expect(await readSharedFile(page, "Share skipped rows")).toContain(
    '"2","Tag T-1 is already on Impact driver","Wrench","T-1"',
  );
});

test("the history is exported as CSV", async ({ page }) => {
  await createCheckedOutAsset(admin);
  await launchApp(page, admin, "/history");

  expect(await readSharedFile(page, "Export CSV")).toContain("Check out,Hammer drill");
});
