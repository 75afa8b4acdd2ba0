import { test as baseTest } from "@playwright/test";
import { API_URL } from "./api";
import { installCanvasCamera, showQrCode } from "./camera";

export { expect } from "@playwright/test";

export const test = baseTest.extend({
  /** A second phone, with its own storage. */
  async secondPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

function seedStorage({ apiUrl, session }) {
  // A reload is an app restart, and keeps what the app has stored.
  if (localStorage.getItem("preview.apiUrl")) return;
  localStorage.setItem("preview.apiUrl", apiUrl);
  if (session) localStorage.setItem("secure.session.v1", JSON.stringify(session));
}

/** Opens the app for the first time on `page`, signed in as `session` unless that is null. */
export async function launchApp(page, session, path = "/") {
  // The browser's barcode decoder would fetch this file from a CDN.
  await page.route("**/zxing_reader.wasm", (route) =>
    route.fulfill({ path: require.resolve("zxing-wasm/reader/zxing_reader.wasm") }),
  );
  await page.addInitScript(installCanvasCamera);
  await page.addInitScript(seedStorage, { apiUrl: API_URL, session });
  await restartApp(page, path);
}

export async function restartApp(page, path = "/") {
  await page.goto(process.env.PREVIEW_URL + path);
}

/** A string matches the whole name. Use a regular expression for a row, whose name is all of its text. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope, label) {
  return scope
    .getByLabel(label, { exact: true })
    .and(scope.locator("input:visible, textarea:visible"));
}

/** Ignores the hidden screens that stay mounted behind the current one. */
export function getText(scope, text) {
  return scope
    .getByText(text, { exact: true })
    .and(scope.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getPanel(page) {
  return page.getByTestId("panel").last();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function scanTag(page, tagCode) {
  await showQrCode(page, tagCode);
  await getButton(page, "Scan").click();
}

/** Adds each asset to an open batch or kiosk visit. */
export async function scanAssets(page, assets) {
  for (const { name, tagCode } of assets) {
    await showQrCode(page, tagCode);
    await getButton(page, `Remove ${name}`).waitFor();
  }
}
