import { getButton, getField, getText, launchApp, test } from "../support/app";
import { captureScreen } from "../support/screenshots";

test("sign in, create organisation and join", async ({ page }) => {
  await launchApp(page, null);
  await captureScreen(page, "sign-in", getButton(page, "Sign in"));

  await getField(page, "Email").fill("nobody@example.com");
  await getField(page, "Password").fill("wrong password");
  await getButton(page, "Sign in").click();
  await captureScreen(
    page,
    "sign-in-error",
    getText(page, "That email and password do not match."),
  );

  await getButton(page, "Join with an invite code").click();
  await captureScreen(page, "sign-in-join", getButton(page, "Join"));

  await getButton(page, "Back").click();
  await getButton(page, "Create an organisation").click();
  await getButton(page, "Create organisation").click();
  await captureScreen(page, "sign-in-create-organisation", getText(page, "Enter your name"));
});
