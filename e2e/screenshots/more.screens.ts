import { logInToDemo } from "../support/api";
import { getButton, launchApp, test } from "../support/app";
import { captureScreen } from "../support/screenshots";

for (const role of ["admin", "member"]) {
  test(`more, as ${role}`, async ({ page }) => {
    await launchApp(page, await logInToDemo(role), "/more");
    await captureScreen(page, `more-${role}`, getButton(page, "Sign out"));
  });
}
