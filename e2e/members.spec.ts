import { answerDialogs, createNameOnlyMember } from "./support/accounts";
import {
  createAsset,
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  createTransaction,
  fetchItems,
  generateEmail,
  PASSWORD,
} from "./support/api";
import { expect, getButton, getField, getText, launchApp, test } from "./support/app";

test("a name-only member who is invited later finds the asset that they hold", async ({
  page,
  secondPage,
}) => {
  const admin = await createOrganisation();
  const luc = await createNameOnlyMember(admin);
  const { id: assetId } = await createAsset(admin);
  await createTransaction(admin, { assetId, type: "check_out", toMemberId: luc.id });
  await launchApp(page, admin, `/admin/members/${luc.id}`);
  await getButton(page, "Invite to the app").click();
  await getField(page, "Email").fill(generateEmail());
  await getButton(page, "Send").click();
  const inviteCode = await getText(page, /^\w{4}-\w{4}-\w{4}$/).innerText();

  await launchApp(secondPage, null, `/join?code=${inviteCode}`);
  await getField(secondPage, "Your name").fill("Luc Bergeron");
  await getField(secondPage, "Password").fill(PASSWORD);
  await getButton(secondPage, "Join").click();

  await expect(getButton(secondPage, "Mine 1")).toBeVisible();
});

test("a deactivated member's phone signs out at once", async ({ page, secondPage }) => {
  const admin = await createOrganisation();
  await launchApp(secondPage, await createMember(admin));
  await getText(secondPage, "No assets yet").waitFor();
  await launchApp(page, admin, "/admin/members");

  await getButton(page, /^Priya Nair/).click();
  await getButton(page, "Deactivate").click();
  await answerDialogs(page, "Deactivate");

  await expect(getButton(secondPage, "Sign in")).toBeVisible();
});

test("an admin checks in everything that a member holds", async ({ page }) => {
  const admin = await createOrganisation();
  const priya = await createMember(admin);
  await createCheckedOutAsset(admin, priya);
  await createCheckedOutAsset(admin, priya);
  await launchApp(page, admin, `/admin/members/${priya.member.id}`);

  await getButton(page, "Check in or hand off all").click();
  await getButton(page, "Check in 2").click();

  await expect
    .poll(() => fetchItems(admin, "/assets"))
    .toMatchObject([{ status: "available" }, { status: "available" }]);
});

test("an admin who steps down leaves the admin screens", async ({ page }) => {
  const admin = await createOrganisation();
  await createMember(admin, { role: "admin" });
  await launchApp(page, admin, `/admin/members/${admin.member.id}`);

  await getButton(page, /^Role/).click();
  await answerDialogs(page, "Make member");

  await expect(getText(page, "No assets yet")).toBeVisible();
});
