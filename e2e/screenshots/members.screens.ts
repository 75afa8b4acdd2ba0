import { createNameOnlyMember } from "../support/accounts";
import {
  callApi,
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  logInToDemo,
} from "../support/api";
import { getButton, getField, getText, launchApp, restartApp, test } from "../support/app";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";

test("members and a member's page", async ({ page }) => {
  await launchApp(page, await logInToDemo(), "/admin/members");
  await captureScreen(page, "members", getText(page, /^Has \d/));

  await page.getByRole("searchbox").fill("zzz");
  await captureScreen(page, "members-no-results", getText(page, "No results"));

  await page.getByRole("searchbox").fill("priya");
  await getButton(page, /^Priya Nair/).click();
  await captureScreen(page, "member", getButton(page, /^Check in or hand off/));

  await getButton(page, /^Kiosk PIN/).click();
  await captureScreen(page, "member-pin", getButton(page, "Remove PIN"));

  await getButton(page, "Cancel").click();
  await getButton(page, /^Check in or hand off/).click();
  await captureScreen(page, "member-return", getButton(page, /^Check in \d/));
});

test("invites", async ({ page }) => {
  const admin = await createOrganisation();
  await launchApp(page, admin, "/admin/members");
  await getButton(page, "Invite by email").click();
  await getField(page, "Emails").fill(
    `dana@northside.example, mei@northside.example\n${admin.member.email}`,
  );
  await captureScreen(page, "invite", getButton(page, "Upgrade"));

  await getButton(page, "Send").click();
  await captureScreen(page, "invite-sent", getText(page, "Already members"));

  await getButton(page, "Done").click();
  await getButton(page, /^dana@/).click();
  await captureScreen(page, "invite-options", getButton(page, "Resend"));

  await getButton(page, "Resend").click();
  await captureScreen(page, "invite-code", getButton(page, "Copy code"));
});

test("a full plan and a deactivated member with a long name", async ({ page }) => {
  const admin = await createOrganisation();
  const displayName = "Maximiliana Featherstonehaugh ".repeat(7).slice(0, 200);
  const session = await createMember(admin, { displayName });
  await createCheckedOutAsset(admin, session);
  await callApi(admin, "PATCH", `/members/${session.member.id}`, { active: false });
  await createNameOnlyMember(admin, { kioskPin: "1357" });
  await launchApp(page, admin, "/admin/members");

  await getButton(page, "Add without an email").click();
  await getField(page, "Name").fill("Mei Tanaka");
  await captureScreen(page, "member-add", getButton(page, "Save"));

  await getButton(page, "Save").click();
  await getButton(page, /^Mei Tanaka/).waitFor();
  await restartApp(page, "/admin/members");
  await captureScreen(page, "members-limit", getButton(page, "Upgrade"));

  await getButton(page, /^Maximiliana/).click();
  await captureScreen(page, "member-deactivated", getButton(page, "Reactivate"));
});

test("members, loading", async ({ page }) => {
  await stallRequests(page, "/members");
  await launchApp(page, await logInToDemo(), "/admin/members");
  await captureScreen(page, "members-loading", page.getByRole("progressbar"));
});

test("members, error", async ({ page }) => {
  await failRequests(page, "/members");
  await launchApp(page, await logInToDemo(), "/admin/members");
  await captureScreen(page, "members-error", getButton(page, "Retry"));
});
