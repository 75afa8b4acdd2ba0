import { createAsset, createOrganisation, logInToDemo } from "../support/api";
import { getButton, getField, getText, launchApp, test } from "../support/app";
import { selectLayout } from "../support/labels";
import { captureScreen } from "../support/screenshots";

test("labels", async ({ page }) => {
  await page.clock.install();
  await launchApp(page, await logInToDemo(), "/admin/labels");
  await page.getByRole("checkbox").nth(1).click();
  await page.getByRole("checkbox").nth(2).click();
  await captureScreen(page, "labels-select", getText(page, "2 selected"));

  await getField(page, "Name, tag or serial").fill("zzzz");
  await captureScreen(page, "labels-no-results", getText(page, "No results"));
  await getButton(page, "Show all assets").click();

  await getButton(page, "Select all").click();
  await getButton(page, /^Preview/).click();
  await selectLayout(page, "Avery 5160");
  await captureScreen(page, "labels-preview", getText(page, "First sheet"));

  await getButton(page, /^Layout/).click();
  await captureScreen(page, "labels-layouts", getText(page, "Letter sheets"));
  await getButton(page, "Cancel").click();

  await getButton(page, "Start at label 8").click();
  await getButton(page, "Start at label 30").scrollIntoViewIfNeeded();
  await captureScreen(page, "labels-start-position", getText(page, "First sheet"));

  await getButton(page, /^Alignment/).click();
  for (const name of ["Move right", "Move right", "Move right", "Move up", "Move up"])
    await getButton(page, name).click();
  await captureScreen(page, "labels-alignment", getText(page, "1 mm up"));
  await getButton(page, "Back").click();

  await selectLayout(page, "Dymo 30334");
  await captureScreen(page, "labels-roll", getButton(page, "Layout Dymo 30334"));

  // With timers paused, the job stays in its first time slice.
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, "Print").click();
  await captureScreen(page, "labels-progress", getButton(page, "Cancel"));
});

test("labels without assets", async ({ page }) => {
  await launchApp(page, await createOrganisation(), "/admin/labels");
  await captureScreen(page, "labels-empty", getText(page, "Add your first asset"));
});

test("labels with long names and tags", async ({ page }) => {
  const admin = await createOrganisation();
  await createAsset(admin, { name: "".padEnd(200, "Cordless rotary hammer with dust extractor ") });
  await createAsset(admin, { name: "Rotary laser", tagCode: "測".repeat(256) });
  await launchApp(page, admin, "/admin/labels");
  await getButton(page, "Select all").click();
  await captureScreen(page, "labels-select-long", getText(page, "2 selected"));

  await getButton(page, /^Preview/).click();
  await selectLayout(page, "Avery L7651");
  await captureScreen(page, "labels-tag-too-long", getText(page, /^Left out/));
});
