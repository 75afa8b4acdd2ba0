import { answerDialogs } from "./support/accounts";
import { createAssets, createOrganisation } from "./support/api";
import { expect, getButton, getField, getText, launchApp, test } from "./support/app";

test("an upgrade through the fake vendor lets the 21st asset in", async ({ page }) => {
  const admin = await createOrganisation();
  await createAssets(admin, 20);
  await launchApp(page, admin, "/asset-form");
  await getField(page, "Name").fill("Ladder");
  await getButton(page, "Save").click();

  await getButton(page, "Upgrade").click();
  await getButton(page, "Upgrade to Shop").click();
  await answerDialogs(page, "Succeed");
  await getText(page, "20 of 250").waitFor();
  await getButton(page, "Back").click();
  await getButton(page, "Save").click();

  await expect(getButton(page, "All 21")).toBeVisible();
});

test("a failed payment leaves the plan unchanged", async ({ page }) => {
  await launchApp(page, await createOrganisation(), "/admin/plan");

  await getButton(page, "Upgrade to Shop").click();
  await answerDialogs(page, "Other", "Fail");

  await expect(getText(page, /did not go through/)).toBeVisible();
  await expect(getText(page, "0 of 20")).toBeVisible();
});

test("Restore completes a pending payment", async ({ page }) => {
  await launchApp(page, await createOrganisation(), "/admin/plan");
  await page.getByRole("radio", { name: /^Pro/ }).click();
  await getButton(page, "Upgrade to Pro").click();
  await answerDialogs(page, "Other", "Stay pending");
  await getText(page, /^Waiting for payment/).waitFor();

  await getButton(page, "Restore").click();
  await answerDialogs(page, "Succeed");

  await expect(getText(page, "0 of 1,000")).toBeVisible();
});
