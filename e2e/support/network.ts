import { API_URL } from "./api";

/** Call before `launchApp`. Cuts the page off from the API alone, so that the app can still restart. */
export async function interceptNetwork(page) {
  let isHttpBlocked = false;
  let isSocketBlocked = false;
  const sockets = [];

  await page.route(`${API_URL}/**`, (route) => (isHttpBlocked ? route.abort() : route.fallback()));
  await page.routeWebSocket(/\/ws$/, (socket) => {
    if (isSocketBlocked) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });

  async function blockSocket() {
    isSocketBlocked = true;
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  }

  return {
    blockSocket,
    async disconnect() {
      isHttpBlocked = true;
      await blockSocket();
      await reportConnectivity(page, false);
    },
    async reconnect() {
      isHttpBlocked = false;
      isSocketBlocked = false;
      await reportConnectivity(page, true);
    },
  };
}

function reportConnectivity(page, isOnline) {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, "onLine", { value, configurable: true });
    window.dispatchEvent(new Event(value ? "online" : "offline"));
  }, isOnline);
}

/** Leaves requests to `path` unanswered, which shows a loading state. */
export function stallRequests(page, path) {
  return page.route(`${API_URL}${path}*`, () => undefined);
}

export function failRequests(page, path) {
  const json = { code: "internal_error", message: "internal server error" };
  return page.route(`${API_URL}${path}*`, (route) => route.fulfill({ status: 500, json }));
}
