import {
  API_URL,
  callApi,
  createAsset,
  createCheckedOutAsset,
  createOrganisation,
  fetchItems,
} from "./support/api";
import { expect, getButton, getPanel, getText, launchApp, scanAssets, test } from "./support/app";

let admin;

test.beforeEach(async () => {
  admin = await createOrganisation();
});

async function openBatchScanner(page) {
  await launchApp(page, admin);
  await getButton(page, "Scan").click();
  await page.getByRole("radio", { name: "Several" }).click();
}

test("ten assets are checked out in three taps, and no scan waits for a request", async ({
  page,
}) => {
  const assets = await Promise.all(
    Array.from({ length: 10 }, (_, index) => createAsset(admin, { name: `Drill ${index}` })),
  );
  await openBatchScanner(page);
  const heldRoutes = [];
  const holdRoute = (route) => heldRoutes.push(route);
  await page.route(`${API_URL}/**`, holdRoute);

  await scanAssets(page, assets);
  await page.unroute(`${API_URL}/**`, holdRoute);
  await getButton(page, "Check out 10").click();

  await expect(getButton(page, "Mine 10")).toBeVisible();
  await expect.poll(() => fetchItems(admin, "/history")).toHaveLength(10);
});

test("a mixed batch offers each action with its count", async ({ page }) => {
  const retiredAsset = await createAsset(admin, { name: "Old saw" });
  await callApi(admin, "DELETE", `/assets/${retiredAsset.id}`);
  const assets = [
    await createAsset(admin),
    await createCheckedOutAsset(admin, admin, { name: "Ladder" }),
    retiredAsset,
  ];
  await openBatchScanner(page);

  await scanAssets(page, assets);

  await expect(getButton(getPanel(page), /^(Check|Hand)/)).toHaveText([
    "Check out 1",
    "Check in 1",
    "Hand off 1",
  ]);
  await expect(getText(page, "Retired, so it can no longer go out")).toBeVisible();
});

test("a member returns everything they hold from the list", async ({ page }) => {
  await Promise.all([
    createCheckedOutAsset(admin),
    createCheckedOutAsset(admin),
    createAsset(admin),
  ]);
  await launchApp(page, admin);

  await getButton(page, "Mine 2").click();
  await getButton(page, "Select assets").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Check in 2").click();

  await expect.poll(() => fetchItems(admin, "/history?type=check_in")).toHaveLength(2);
});
