import { answerDialogs } from "../support/accounts";
import {
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  logInToDemo,
} from "../support/api";
import { getButton, getField, getText, launchApp, restartApp, test } from "../support/app";
import { captureScreen } from "../support/screenshots";

test("account", async ({ page }) => {
  const admin = await createOrganisation();
  const priya = await createMember(admin);
  await createCheckedOutAsset(admin, priya);
  await launchApp(page, priya, "/account");
  await captureScreen(page, "account", getButton(page, "Change name"));

  await getButton(page, /^Get a new PIN/).click();
  await answerDialogs(page, "Get PIN");
  await captureScreen(page, "account-pin", getText(page, "Your new PIN"));

  await getButton(page, "Done").click();
  await getButton(page, "Change name").click();
  await captureScreen(page, "account-name", getField(page, "Name"));

  await getButton(page, "Cancel").click();
  await getButton(page, "Delete account").click();
  await captureScreen(page, "account-delete", getButton(page, "Delete my account"));

  await getButton(page, "Back").click();
  await getButton(page, "Change password").click();
  await getField(page, "Current password").fill("wrong password");
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Save").click();
  await captureScreen(page, "account-password", getText(page, "That is not your password."));
});

test("organisation", async ({ page }) => {
  await launchApp(page, await logInToDemo(), "/admin/organisation");
  await captureScreen(page, "organisation", getButton(page, /Eastern Time/));

  await getButton(page, /^Time zone/).click();
  await captureScreen(page, "organisation-time-zone", getButton(page, /^Abidjan/));

  await restartApp(page, "/account/delete");
  await captureScreen(page, "account-last-admin", getText(page, "You are the only admin"));

  await getButton(page, "Delete organisation").click();
  await captureScreen(page, "organisation-delete", getButton(page, "Delete my organisation"));
});

test("password reset", async ({ page }) => {
  await launchApp(page, null);
  await getButton(page, "Forgot your password?").click();
  await getField(page, "Email").fill("dana@northside.example");
  await captureScreen(page, "reset-password", getButton(page, "Send code"));

  await getButton(page, "Send code").click();
  await captureScreen(page, "reset-password-code", getField(page, "Code"));
});
