import { answerDialogs } from "../support/accounts";
import { createAssets, createOrganisation, logInToDemo } from "../support/api";
import { getButton, getText, launchApp, test } from "../support/app";
import { failRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";

test("plan and each outcome of a purchase", async ({ page }) => {
  const admin = await createOrganisation();
  await createAssets(admin, 20);
  await launchApp(page, admin, "/admin/plan");
  await captureScreen(page, "plan", getText(page, "20 of 20 · Full"));

  await getButton(page, "Upgrade to Shop").click();
  await answerDialogs(page, "Other", "Fail");
  await captureScreen(page, "plan-failed", getText(page, /did not go through/));

  await getButton(page, "Upgrade to Shop").click();
  await answerDialogs(page, "Other", "Stay pending");
  await captureScreen(page, "plan-pending", getText(page, /^Waiting for payment/));

  await getButton(page, /Open checkout$/).click();
  await answerDialogs(page, "Succeed");
  await captureScreen(page, "plan-succeeded", getText(page, /^You are now on Shop/));
});

test("plan, error", async ({ page }) => {
  await failRequests(page, "/billing");
  await launchApp(page, await logInToDemo(), "/admin/plan");
  await getText(page, /of 250/).waitFor();
  await captureScreen(page, "plan-error", getButton(page, "Retry"));
});
