import { createCheckedOutAsset, createMember, createOrganisation } from "./support/api";
import { expect, getButton, getText, launchApp, test } from "./support/app";

test("the holder changes the due date", async ({ page }) => {
  const admin = await createOrganisation();
  const holder = await createMember(admin);
  const asset = await createCheckedOutAsset(admin, holder);
  await launchApp(page, holder, `/assets/${asset.id}`);

  await getButton(page, "Change due date").click();
  await getButton(page, "Tomorrow").click();
  await getButton(page, "Save").click();

  await expect(getText(page, "Due tomorrow")).toBeVisible();
});
