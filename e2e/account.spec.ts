import { answerDialogs } from "./support/accounts";
import { callApi, createOrganisation, fetchEmails, PASSWORD } from "./support/api";
import { expect, getButton, getField, getText, launchApp, test } from "./support/app";

test("a member resets their password with the emailed code", async ({ page }) => {
  const { email } = (await createOrganisation()).member;
  await launchApp(page, null);
  await getField(page, "Email").fill(email);
  await getButton(page, "Forgot your password?").click();
  await getButton(page, "Send code").click();
  await expect.poll(() => fetchEmails(email)).toHaveLength(1);
  const [{ text }] = await fetchEmails(email);

  await getField(page, "Code").fill(text.match(/\w{4}-\w{4}/)[0]);
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Save and sign in").click();

  await expect(getText(page, "Add your first asset")).toBeVisible();
});

test("an admin changes the organisation's time zone", async ({ page }) => {
  const admin = await createOrganisation();
  await launchApp(page, admin, "/admin/organisation");

  await getButton(page, /^Time zone/).click();
  await page.getByRole("searchbox").fill("vanc");
  await getButton(page, /^Vancouver/).click();
  await getButton(page, "Save").click();

  await expect
    .poll(() => callApi(admin, "GET", "/me"))
    .toMatchObject({ organisation: { timeZone: "America/Vancouver" } });
});

test("the last admin deletes the organisation in order to delete their account", async ({
  page,
}) => {
  const admin = await createOrganisation();
  await launchApp(page, admin, "/account");

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete organisation").click();
  await getField(page, "Your password").fill(PASSWORD);
  await getButton(page, "Delete my organisation").click();
  await answerDialogs(page, "Delete");

  await expect(getButton(page, "Sign in")).toBeVisible();
  const credentials = { email: admin.member.email, password: PASSWORD };
  await expect(callApi(null, "POST", "/auth/login", credentials)).rejects.toThrow(
    "invalid_credentials",
  );
});
