import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { SESSION_STORAGE_KEY } from "@/libs/session/app-runtime";
import { nativeServices } from "@/platform/native-services";
import { ServicesContext } from "@/platform/services";
import { admin, buildSession, member } from "./builders";
import { buildSyncPage, installFakeApi, installFakeSocket } from "./fake-api";
import { createMemoryStorage } from "./memory-storage";

/** Runs the promises and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes with the phone's services, against a fake API. Timers are fake. */
export async function renderApp({
  url = "/",
  session = buildSession(),
  assets = [],
  members = [admin, member],
  reservations = [],
  handlers = {},
  services = {},
} = {}) {
  await AsyncStorage.clear();
  const sockets = installFakeSocket();
  const requests = installFakeApi({
    "GET /me": () => ({
      organisation: session.organisation,
      member: session.member,
      kiosk: session.kiosk,
    }),
    "GET /assets": () => buildSyncPage(assets),
    "GET /members": () => buildSyncPage(members),
    "GET /digest": () => ({ isEnabled: true }),
    "GET /reservations": () => buildSyncPage(reservations),
    ...Object.fromEntries(
      ["history", "conflicts", "damage", "trackers"].map((path) => [
        `GET /${path}`,
        () => ({ items: [], cursor: null }),
      ]),
    ),
    ...handlers,
  });

  const allServices = {
    ...nativeServices,
    secureStorage: createMemoryStorage({ [SESSION_STORAGE_KEY]: JSON.stringify(session) }),
    cacheStorage: createMemoryStorage(),
    requestConfirmation: jest.fn(async () => true),
    ...services,
  };
  const { getPathname } = renderRouter("app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={allServices}>{children}</ServicesContext>,
  });
  // The first pass starts the session, and the second loads the first screen's data.
  await advanceTime();
  await advanceTime();

  return {
    services: allServices,
    getPathname,
    listRequests: (route) => requests.filter((request) => request.route === route),
    async pushChange(topics) {
      await act(async () =>
        sockets.at(-1).onmessage({ data: JSON.stringify({ type: "changed", topics }) }),
      );
      await advanceTime();
    },
  };
}

/** Native tabs keep every tab mounted, so a name can match more than once. This presses the first. */
export async function pressButton(name, role = "button") {
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name })[0]));
  await advanceTime();
}

export async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await advanceTime();
}

export async function scanCode(data, type = "qr") {
  await act(async () => fireEvent(screen.getByTestId("camera"), "barcodeScanned", { type, data }));
  await advanceTime();
}
