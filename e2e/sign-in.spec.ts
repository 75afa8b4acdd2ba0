import { callApi, createOrganisation, fetchEmails, generateEmail, PASSWORD } from "./support/api";
import {
  expect,
  getButton,
  getField,
  getText,
  launchApp,
  openTab,
  restartApp,
  test,
} from "./support/app";

test("acceptance check 1: a new organisation adds its first asset", async ({ page }) => {
  await launchApp(page, null);
  await getButton(page, "Create an organisation").click();
  await getField(page, "Organisation name").fill("Northside Mechanical");
  await getField(page, "Your name").fill("Sam Kowalski");
  await getField(page, "Email").fill(generateEmail());
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create organisation").click();

  await getButton(page, "Add").click();
  await getField(page, "Name").fill("Hammer drill");
  await getButton(page, "Save").click();

  await expect(getButton(page, /^Hammer drill Available/)).toBeVisible();
  await expect(getButton(page, "All 1")).toBeVisible();
});

test("a person joins with the code from their invite email", async ({ page }) => {
  const email = generateEmail();
  await callApi(await createOrganisation(), "POST", "/invites", { email, role: "member" });
  await expect.poll(() => fetchEmails(email)).toHaveLength(1);
  const [{ text }] = await fetchEmails(email);

  await launchApp(page, null);
  await getButton(page, "Join with an invite code").click();
  await getField(page, "Invite code").fill(text.match(/\w{4}-\w{4}-\w{4}/)[0]);
  await getField(page, "Your name").fill("Priya Nair");
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Join").click();

  await expect(getText(page, "No assets yet")).toBeVisible();
});

test("a sign-in survives a restart", async ({ page }) => {
  const { member } = await createOrganisation();
  await launchApp(page, null);
  await getField(page, "Email").fill(member.email);
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Sign in").click();
  await getText(page, "Add your first asset").waitFor();

  await restartApp(page);

  await expect(getText(page, "Add your first asset")).toBeVisible();
});

test("signing out returns to the sign-in screen", async ({ page }) => {
  await launchApp(page, await createOrganisation());

  await openTab(page, "More");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("alertdialog"), "Sign out").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("an expired access token is refreshed once", async ({ page }) => {
  const refreshRequests = [];
  page.on(
    "request",
    (request) => request.url().endsWith("/auth/refresh") && refreshRequests.push(request),
  );

  await launchApp(page, { ...(await createOrganisation()), accessToken: "expired" });

  await expect(getText(page, "Add your first asset")).toBeVisible();
  expect(refreshRequests).toHaveLength(1);
});
