import { API_URL, createOrganisation, fetchAsset, fetchItems, PASSWORD } from "./support/api";
import { expect, getButton, getField, launchApp, openTab, restartApp, test } from "./support/app";
import { choosePhotos, createAssetWithPhoto, getPhotos } from "./support/photos";

const THUMBNAIL_URL = `${API_URL}/photos/*/thumbnail`;

let admin;

test.beforeEach(async () => {
  admin = await createOrganisation();
});

function getRowPhoto(page) {
  return getPhotos(getButton(page, /^Hammer drill/));
}

test("a photo is resized on the phone before it is sent", async ({ page }) => {
  await launchApp(page, admin, "/asset-form");

  await choosePhotos(page, { source: "Camera", width: 1500, height: 2000 });

  await expect(getPhotos(page)).toHaveJSProperty("naturalHeight", 1600);
  await expect(getPhotos(page)).toHaveJSProperty("naturalWidth", 1200);
});

test("saving again after a failed upload gives one asset with its photo", async ({ page }) => {
  await page.route(`${API_URL}/assets/*/photo`, (route) => route.abort(), { times: 1 });
  await launchApp(page, admin, "/asset-form");
  await getField(page, "Name").fill("Hammer drill");
  await choosePhotos(page);
  await getButton(page, "Save").click();
  await page.getByText("The asset is saved, but not its photo.").waitFor();
  const [{ id, tagCode }] = await fetchItems(admin, "/assets");

  await getButton(page, "Save").click();

  await expect(getRowPhoto(page)).toBeVisible();
  expect(await fetchItems(admin, "/assets")).toMatchObject([{ id, tagCode }]);
});

test("an admin removes a photo", async ({ page }) => {
  const { id } = await createAssetWithPhoto(admin);
  await launchApp(page, admin, `/asset-form?id=${id}`);

  await getButton(page, "Remove photo 1").click();
  await getButton(page, "Remove").click();
  await getButton(page, "Save").click();

  await expect.poll(() => fetchAsset(admin, id)).toMatchObject({ photoUrl: null });
});

test("a thumbnail shows after a restart without being downloaded again", async ({ page }) => {
  await createAssetWithPhoto(admin);
  await launchApp(page, admin);
  await getRowPhoto(page).waitFor();

  await page.route(THUMBNAIL_URL, (route) => route.abort());
  await restartApp(page);

  await expect(getRowPhoto(page)).toHaveJSProperty("naturalWidth", 264);
});

test("a thumbnail request with an expired token refreshes the token", async ({ page }) => {
  await createAssetWithPhoto(admin);
  const json = { code: "unauthorized", message: "access token has expired" };
  await page.route(THUMBNAIL_URL, (route) => route.fulfill({ status: 401, json }), { times: 1 });
  const refreshResponse = page.waitForResponse(`${API_URL}/auth/refresh`);

  await launchApp(page, admin);

  expect((await refreshResponse).ok()).toBe(true);
  await expect(getRowPhoto(page)).toBeVisible();
});

test("signing out deletes the cached thumbnails", async ({ page }) => {
  await createAssetWithPhoto(admin);
  await launchApp(page, admin);
  await getRowPhoto(page).waitFor();
  await openTab(page, "More");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("alertdialog"), "Sign out").click();

  await getField(page, "Email").fill(admin.member.email);
  await getField(page, "Password").fill(PASSWORD);
  const thumbnailResponse = page.waitForResponse(THUMBNAIL_URL);
  await getButton(page, "Sign in").click();

  expect((await thumbnailResponse).ok()).toBe(true);
});

test("the viewer shows the full size and closes with a swipe down", async ({ page }) => {
  const { id } = await createAssetWithPhoto(admin);
  await launchApp(page, admin, `/assets/${id}`);
  await getButton(page, "View photo").click();
  await expect(getPhotos(page).last()).toHaveJSProperty("naturalWidth", 1024);

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 600, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, "Close photo")).toHaveCount(0);
});
