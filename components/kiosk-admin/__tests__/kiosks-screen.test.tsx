import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { SESSION_STORAGE_KEY } from "@/libs/session/app-runtime";
import { buildAsset } from "@/test/builders";
import { buildKioskSession } from "@/test/kiosk-builders";
import { fillField, pressButton, renderApp, scanCode } from "@/test/render-app";

const handlers = { "GET /kiosks": () => ({ items: [] }), "POST /kiosks": buildKioskSession };

async function startKioskMode() {
  await act(async () => router.push("/admin/kiosks"));
  await fillField("Kiosk name", "Tool crib");
  await pressButton("Start kiosk mode");
}

it("replaces the admin's tokens with the kiosk's", async () => {
  const app = await renderApp({ handlers: { ...handlers, "GET /me": undefined } });

  await startKioskMode();

  expect(app.getPathname()).toBe("/kiosk");
  expect(JSON.parse(await app.services.secureStorage.getItem(SESSION_STORAGE_KEY))).toMatchObject({
    accessToken: "kiosk-access",
    refreshToken: "kiosk-refresh",
    member: null,
  });
});

it("warns about the admin's unsent actions, and starts nothing when they cancel", async () => {
  const asset = buildAsset();
  const requestConfirmation = jest.fn(async () => false);
  const app = await renderApp({ assets: [asset], handlers, services: { requestConfirmation } });
  await pressButton("Scan");
  await scanCode(asset.tagCode);
  await pressButton("Check out");

  await startKioskMode();

  expect(requestConfirmation.mock.lastCall[0].message).toContain("You have 1 unsent action");
  expect(app.listRequests("POST /kiosks")).toEqual([]);
});
