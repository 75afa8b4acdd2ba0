import { createAsset, createOrganisation, createTransaction } from "./support/api";
import { expect, getButton, launchApp, test } from "./support/app";
import { readSharedFile } from "./support/imports";

const DAY_MS = 86_400_000;

test.beforeEach(async ({ page }) => {
  const admin = await createOrganisation();
  const { id: assetId } = await createAsset(admin);
  await createAsset(admin, { name: "Ladder" });
  const [at, dueAt] = [2, 1].map((dayCount) =>
    new Date(Date.now() - dayCount * DAY_MS).toISOString(),
  );
  await createTransaction(admin, { assetId, type: "check_out", jobNumber: "J-118", at, dueAt });
  await launchApp(page, admin, "/admin/summary");
});

test("the overdue figure opens the overdue assets", async ({ page }) => {
  await getButton(page, "Overdue 1").click();

  await expect(getButton(page, /^Hammer drill Overdue/)).toBeVisible();
});

test("the idle figure opens the idle assets", async ({ page }) => {
  await getButton(page, /^1 idle asset/).click();

  await expect(getButton(page, /check-out/)).toHaveText([/Ladder/]);
});

test("equipment-days by job are exported as CSV", async ({ page }) => {
  expect(await readSharedFile(page, "Export")).toMatch(/J-118,.*,1,1,2\r/);
});
