import {
  callApi,
  createAsset,
  createCheckedOutAsset,
  fetchAsset,
  fetchItems,
  PASSWORD,
} from "./support/api";
import {
  expect,
  getButton,
  getField,
  getText,
  launchApp,
  restartApp,
  scanAssets,
  test,
} from "./support/app";
import {
  createOrganisationWithKiosk,
  enterPin,
  MEMBER_PIN,
  waitForKioskSync,
} from "./support/kiosk";
import { interceptNetwork } from "./support/network";

test.use({ viewport: { width: 1180, height: 820 } });

let admin, member, kiosk, asset;

test.beforeEach(async () => {
  ({ admin, member, kiosk } = await createOrganisationWithKiosk());
  asset = await createAsset(admin);
});

async function launchOffline(page) {
  const network = await interceptNetwork(page);
  await launchApp(page, kiosk);
  await waitForKioskSync(page);
  await network.disconnect();
  return network;
}

async function enterPinTwice(page, pin) {
  await enterPin(page, pin);
  await getText(page, "Enter your PIN again").waitFor();
  await enterPin(page, pin);
}

function expectKioskCheckOut(fields = {}) {
  return expect
    .poll(() => fetchItems(admin, "/history"))
    .toMatchObject([
      {
        type: "check_out",
        toMemberId: member.member.id,
        viaKiosk: true,
        conflict: null,
        ...fields,
      },
    ]);
}

function readStorage(page) {
  return page.evaluate(() => Object.values(localStorage));
}

test("acceptance check 10: a PIN and a scan record a check-out with viaKiosk", async ({ page }) => {
  await launchApp(page, kiosk);

  await enterPin(page);
  await expect(getText(page, "Hi, Priya Nair")).toBeVisible();
  await scanAssets(page, [asset]);
  await getField(page, "Job number").fill("J-118");
  await getButton(page, "Done").click();

  await expectKioskCheckOut({ assetId: asset.id, jobNumber: "J-118" });
});

test("acceptance check 10: offline, the check-out is recorded after a restart and a reconnect", async ({
  page,
}) => {
  const network = await launchOffline(page);

  await enterPinTwice(page, MEMBER_PIN);
  await expect(getText(page, "Your PIN will be checked later.")).toBeVisible();
  await scanAssets(page, [asset]);
  await getButton(page, "Done").click();
  await restartApp(page);
  await expect(getText(page, "Offline · 1 action waiting")).toBeVisible();
  await network.reconnect();

  await expectKioskCheckOut();
  await expect.poll(() => readStorage(page)).not.toContain(MEMBER_PIN);
});

test("a wrong PIN entered offline becomes a conflict", async ({ page }) => {
  const network = await launchOffline(page);
  await enterPinTwice(page, "0000");
  await scanAssets(page, [asset]);
  await getButton(page, "Done").click();

  await network.reconnect();

  await expect(getText(page, "1 action did not go through")).toBeVisible();
  expect(await fetchItems(admin, "/history")).toMatchObject([
    { conflict: { code: "invalid_pin" } },
  ]);
});

test("a scan is recorded when the app is killed during the visit", async ({ page }) => {
  await launchApp(page, kiosk);
  await enterPin(page);
  await scanAssets(page, [asset]);

  await restartApp(page);

  await expect(getText(page, "Enter your PIN")).toBeVisible();
  await expectKioskCheckOut();
});

test("a touch anywhere stops the inactivity countdown", async ({ page }) => {
  await launchApp(page, kiosk);
  await enterPin(page);
  const touchTimeMs = Date.now();
  await page.clock.setFixedTime(touchTimeMs);
  await getText(page, "Hi, Priya Nair").click();
  await page.clock.setFixedTime(touchTimeMs + 25_000);
  await getText(page, "Closing in 5 seconds").waitFor();

  await getText(page, "Hi, Priya Nair").click();

  await expect(page.getByRole("timer")).toBeHidden();
  await expect(getText(page, "Hi, Priya Nair")).toBeVisible();
});

test("taking another member's asset from the list checks it in, then out", async ({ page }) => {
  const lift = await createCheckedOutAsset(admin, admin, { name: "Scissor lift" });
  await launchApp(page, kiosk);
  await enterPin(page);

  await getButton(page, "Find an asset").click();
  await getField(page, "Search by name or tag").fill("lift");
  await getButton(page, /^Scissor lift/).click();
  await getButton(page, "Take").click();
  await getButton(page, "Done").click();

  await expect.poll(() => fetchAsset(admin, lift.id)).toMatchObject({ holderId: member.member.id });
  expect((await fetchItems(admin, "/history")).filter(({ viaKiosk }) => viaKiosk)).toMatchObject([
    { type: "check_out" },
    { type: "check_in", fromMemberId: admin.member.id },
  ]);
});

test("starting kiosk mode leaves no admin token on the device or the server", async ({ page }) => {
  await launchApp(page, admin, "/more");
  await getButton(page, "Kiosk mode").click();

  await getField(page, "Kiosk name").fill("Loading dock");
  await getButton(page, "Start kiosk mode").click();
  await getButton(page, "Start").click();

  await expect(getText(page, "Enter your PIN")).toBeVisible();
  const storedText = (await readStorage(page)).join();
  expect(storedText).not.toContain(admin.accessToken);
  expect(storedText).not.toContain(admin.refreshToken);
  await expect
    .poll(() => callApi(admin, "GET", "/me").then(JSON.stringify, String))
    .toContain("answered 401");
});

test("deep links open the kiosk", async ({ page }) => {
  await launchApp(page, kiosk);

  for (const path of ["/admin/kiosks", `/assets/${asset.id}`, "/sign-in", "/unknown"]) {
    await restartApp(page, path);
    await expect(getText(page, "Enter your PIN")).toBeVisible();
  }
});

test("an admin's email and password leave kiosk mode", async ({ page }) => {
  await launchApp(page, kiosk);

  await getButton(page, "Leave kiosk mode").click();
  await getField(page, "Admin email").fill(admin.member.email);
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Sign in and leave").click();

  await expect(getButton(page, /^Hammer drill/)).toBeVisible();
  expect(await fetchItems(admin, "/kiosks")).toEqual([]);
});

test("revoking a kiosk signs it out", async ({ page, secondPage }) => {
  await launchApp(page, kiosk);
  await getText(page, "Enter your PIN").waitFor();
  await launchApp(secondPage, admin, "/admin/kiosks");

  await getButton(secondPage, "Revoke").click();
  await getButton(secondPage, "Revoke kiosk").click();

  await expect(getText(secondPage, "No kiosks yet")).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeVisible();
});
