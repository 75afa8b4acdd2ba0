import {
  callApi,
  createAsset,
  createMember,
  createOrganisation,
  createTransaction,
  fetchAsset,
  fetchItems,
} from "./support/api";
import { expect, getButton, getPanel, getText, launchApp, scanTag, test } from "./support/app";
import { interceptNetwork } from "./support/network";
import { createReservations, getRelativeRange } from "./support/reservations";

let admin;
let drill;

test.beforeEach(async () => {
  admin = await createOrganisation({ timeZone: "America/Vancouver" });
  drill = await createAsset(admin);
});

test("acceptance check 7: 4–6 May is rejected when 3–5 May is reserved", async ({ page }) => {
  const year = new Date().getFullYear() + 1;
  await createReservations(await createMember(admin), [drill], {
    startAt: `${year}-05-03T00:00:00-07:00`,
    endAt: `${year}-05-06T00:00:00-07:00`,
  });
  await page.clock.setSystemTime(`${year}-05-01T12:00:00-07:00`);
  await launchApp(page, admin, `/reservation-form?assetId=${drill.id}`);

  await getButton(page, /\b4 May, Reserved$/).click();
  await getButton(page, /\b6 May$/).click();
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toHaveText(
    "These dates overlap, so nothing was reserved. Hammer drill: Reserved for Priya N., 3 May – 5 May",
  );
  expect(await fetchItems(admin, "/reservations")).toHaveLength(1);
});

test("two assets are reserved for today west of UTC, and checked out together", async ({
  page,
}) => {
  const ladder = await createAsset(admin, { name: "Ladder" });
  const member = await createMember(admin);
  await launchApp(page, member, "/reservations");

  await getButton(page, "New reservation").click();
  await getButton(page, "Choose assets").click();
  await page.getByRole("checkbox", { name: "Hammer drill" }).click();
  await page.getByRole("checkbox", { name: "Ladder" }).click();
  await getButton(page, "Done").click();
  await getButton(page, /, today$/).click();
  await getButton(page, "Save").click();
  await getButton(page, "Check out 2").click();
  await getButton(getPanel(page), "Check out").click();

  for (const { id } of [drill, ladder])
    await expect.poll(() => fetchAsset(admin, id)).toMatchObject({ holderId: member.member.id });
});

test("a cancelled reservation moves to Past", async ({ page }) => {
  await createReservations(admin, [drill], getRelativeRange(48, 72));
  await launchApp(page, admin, "/reservations");

  await getButton(page, "Cancel").click();
  await getButton(page, "Cancel it").click();
  await getText(page, "You have nothing reserved").waitFor();
  await getButton(page, "Past").click();

  await expect(getText(page, "Cancelled")).toBeVisible();
});

test("an early check-in releases the rest of the reservation", async ({ page }) => {
  await createReservations(admin, [drill], getRelativeRange(-1, 48));
  await createTransaction(admin, { assetId: drill.id, type: "check_out" });
  await launchApp(page, admin);

  await scanTag(page, drill.tagCode);
  await getButton(page, "Check in").click();
  await getButton(page, "Release").click();

  await expect(getButton(page, /^Hammer drill Available/)).toBeVisible();
  expect(await fetchItems(admin, "/reservations")).toMatchObject([{ status: "fulfilled" }]);
});

test("offline, another member's reservation blocks the check-out", async ({ page }) => {
  await createReservations(admin, [drill], getRelativeRange(-1, 48));
  const network = await interceptNetwork(page);
  await launchApp(page, await createMember(admin));
  await getButton(page, /^Hammer drill Reserved/).waitFor();
  await network.disconnect();

  await scanTag(page, drill.tagCode);

  await expect(getText(page, "Reserved for Sam K. right now")).toBeVisible();
  await expect(getButton(page, "Check out")).toBeHidden();
});

test("an admin turns the morning digest off", async ({ page }) => {
  await launchApp(page, admin, "/more");

  await page.getByRole("switch", { name: "Morning digest" }).click();

  await expect.poll(() => callApi(admin, "GET", "/digest")).toEqual({ isEnabled: false });
});
