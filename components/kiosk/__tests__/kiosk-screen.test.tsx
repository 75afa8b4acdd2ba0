import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Platform } from "react-native";
import { ActionQueue } from "@/libs/sync/action-queue";
import { buildAsset, buildCheckedOutAsset, member } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { buildKioskSession } from "@/test/kiosk-builders";
import { advanceTime, fillField, pressButton, renderApp, scanCode } from "@/test/render-app";

const drill = buildAsset({ name: "Hammer drill" });
const ladder = buildCheckedOutAsset(member, { name: "Ladder" });

function renderKiosk(handlers = {}) {
  return renderApp({
    session: buildKioskSession(),
    assets: [drill, ladder],
    handlers: { "POST /kiosk/identify": () => member, ...handlers },
  });
}

function acceptCheckOut({ body }) {
  return {
    asset: buildCheckedOutAsset(member, { id: drill.id, jobNumber: body.jobNumber, version: 2 }),
  };
}

async function pressDigits(digits) {
  for (const digit of digits) await pressButton(digit);
}

async function enterPin(pin = "7305") {
  await pressDigits(pin);
  await pressButton("Continue");
}

describe("the PIN screen", () => {
  it("grows from four dots to six and no further", async () => {
    await renderKiosk();
    expect(screen.getAllByTestId("pin-dot")).toHaveLength(4);

    await pressDigits("1234567");

    expect(screen.getAllByTestId("pin-dot")).toHaveLength(6);
  });

  it("switches from the front camera to the back camera", async () => {
    await renderKiosk();
    expect(screen.getByTestId("camera")).toHaveProp("facing", "front");

    await pressButton("Use the back camera");

    expect(screen.getByTestId("camera")).toHaveProp("facing", "back");
  });

  it("clears an abandoned PIN", async () => {
    await renderKiosk();
    await pressDigits("7305");

    await advanceTime(31_000);

    expect(screen.getByLabelText("0 digits entered")).toBeOnTheScreen();
  });

  it("does not fall back to an unchecked PIN while throttled", async () => {
    await renderKiosk({
      "POST /kiosk/identify": () =>
        buildErrorResponse(429, "rate_limited", { retryAfterSeconds: 170 }),
    });

    await enterPin();

    expect(screen.getByText("Too many tries. Wait 3 minutes and try again.")).toBeOnTheScreen();
    expect(screen.queryByText("Enter your PIN again")).toBeNull();
  });

  it("rejects two different PINs when the server cannot be reached", async () => {
    await renderKiosk({ "POST /kiosk/identify": undefined });

    await enterPin("7305");
    await enterPin("7306");

    expect(screen.getByText("Those PINs did not match. Start again.")).toBeOnTheScreen();
  });
});

describe("a visit", () => {
  it("returns an asset from the list of what the member holds", async () => {
    const app = await renderKiosk();
    await enterPin();

    await pressButton(/Ladder/);
    await pressButton("Done");

    expect(app.listRequests("POST /transactions")[0].body).toMatchObject({
      type: "check_in",
      assetId: ladder.id,
    });
  });

  it("records nothing for a scan that was removed", async () => {
    const app = await renderKiosk();
    await enterPin();
    await scanCode(drill.tagCode);

    await pressButton("Remove Hammer drill");
    await pressButton("Done");

    expect(app.listRequests("POST /transactions")).toEqual([]);
  });

  it("counts down the last seconds after the latest scan", async () => {
    await renderKiosk();
    await enterPin();
    await advanceTime(15_000);
    await scanCode(drill.tagCode);

    await advanceTime(25_500);

    expect(screen.getByText("Closing in 5 seconds")).toBeOnTheScreen();
  });

  it("records the scans and ends after 30 s without activity", async () => {
    const app = await renderKiosk({ "POST /transactions": acceptCheckOut });
    await enterPin();
    await scanCode(drill.tagCode);

    await advanceTime(31_000);

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    expect(app.listRequests("POST /transactions")).toMatchObject([
      { body: { type: "check_out", assetId: drill.id, kioskPin: "7305" } },
    ]);
  });

  it("does not show the previous visit's job number", async () => {
    const saw = buildAsset({ name: "Band saw" });
    await renderApp({
      session: buildKioskSession(),
      assets: [drill, saw],
      handlers: { "POST /kiosk/identify": () => member, "POST /transactions": acceptCheckOut },
    });
    await enterPin();
    await scanCode(drill.tagCode);
    await fillField("Job number", "J-118");
    await pressButton("Done");

    await enterPin();
    await scanCode(saw.tagCode);

    expect(screen.getByLabelText("Job number")).toHaveDisplayValue("");
    expect(screen.queryByText(/J-118/)).toBeNull();
  });
});

describe("leaving", () => {
  it("is disabled until the queue has been sent", async () => {
    await renderKiosk();
    await enterPin();
    await scanCode(drill.tagCode);
    await pressButton("Done");

    await pressButton("Leave kiosk mode");

    expect(screen.getByText(/^1 action must be sent first/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign in and leave" })).toBeDisabled();
  });

  it.each(["/", "/admin/kiosks", "/sign-in", "/unknown"])(
    "is not possible by a link to %s",
    async (path) => {
      const app = await renderKiosk();

      await act(async () => router.navigate(path));
      await advanceTime();

      expect(app.getPathname()).toBe("/kiosk");
      expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    },
  );

  if (Platform.OS === "android") {
    it("is not possible by the back button", async () => {
      const addListener = jest.spyOn(BackHandler, "addEventListener");
      await renderKiosk();

      let isHandled;
      await act(async () => {
        isHandled = addListener.mock.calls.some(([, listener]) => listener());
      });

      expect(isHandled).toBe(true);
      expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    });
  }

  it("keeps the open visit's scans when the kiosk is revoked", async () => {
    const refuseToken = () => buildErrorResponse(401, "unauthorized");
    const session = buildKioskSession();
    const getIdentity = jest.fn(() => session);
    const app = await renderKiosk({ "GET /me": getIdentity, "POST /auth/refresh": refuseToken });
    await enterPin();
    await scanCode(drill.tagCode);

    getIdentity.mockImplementation(refuseToken);
    await app.pushChange(["organisation"]);
    await advanceTime();

    const queue = new ActionQueue(AsyncStorage);
    await queue.load();
    expect(app.getPathname()).toBe("/sign-in");
    expect(queue.actions.getValue()).toMatchObject([{ request: { assetId: drill.id } }]);
  });
});
