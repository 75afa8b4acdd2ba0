import { createOrganisation, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, test } from "../support/app";
import { captureScreen } from "../support/screenshots";

test("history", async ({ page }) => {
  await launchApp(page, await logInToDemo(), "/history");
  await captureScreen(page, "history", getButton(page, /checked (in|out)/));

  await getButton(page, "Any time").click();
  await captureScreen(page, "history-dates", getButton(page, "Show these dates"));
});

test("empty history", async ({ page }) => {
  await launchApp(page, await createOrganisation(), "/history");
  await captureScreen(page, "history-empty", getText(page, "No history yet"));
});
