import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { admin, buildAsset, buildSession, member } from "@/test/builders";
import { device } from "@/test/device";
import { advanceTime, fillField, pressButton, renderApp, scanCode } from "@/test/render-app";

const drill = buildAsset({ name: "Hammer drill" });
const ladder = buildAsset({ name: "Ladder" });

async function openScanner(options = {}) {
  const app = await renderApp({ assets: [drill, ladder], ...options });
  await pressButton("Scan");
  return app;
}

it("sends a check-out to the signed-in member with the position", async () => {
  const app = await openScanner();

  await scanCode(drill.tagCode);
  await pressButton("Check out");

  expect(app.listRequests("POST /transactions")).toMatchObject([
    {
      body: { type: "check_out", assetId: drill.id, toMemberId: admin.id, lat: 43.65, lng: -79.38 },
    },
  ]);
});

it("confirms at once without a GPS fix, and sends no coordinates after 3 s", async () => {
  device.getPosition = () => new Promise(() => {});
  const app = await openScanner();
  await scanCode(drill.tagCode);

  await pressButton("Check out");
  expect(screen.getByText("Checked out")).toBeOnTheScreen();

  await advanceTime(3000);
  expect(app.listRequests("POST /transactions")[0].body).not.toHaveProperty("lat");
});

it("remembers the day's last job number", async () => {
  await openScanner();
  await scanCode(drill.tagCode);
  await fillField("Job number", "J-118");
  await pressButton("Check out");

  await pressButton("Scan");
  await scanCode(ladder.tagCode);

  expect(screen.getByLabelText("Job number")).toHaveDisplayValue("J-118");
});

it("tells the member when the queue cannot be written", async () => {
  const app = await openScanner();
  await scanCode(drill.tagCode);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));

  await pressButton("Check out");

  expect(screen.getByText("That was not saved")).toBeOnTheScreen();
  expect(app.listRequests("POST /transactions")).toEqual([]);
});

it("does not offer a member to create an asset from an unknown code", async () => {
  await openScanner({ session: buildSession(member) });

  await scanCode("UNKNOWN");

  expect(screen.getByText("Not registered")).toBeOnTheScreen();
  expect(screen.queryByText("Create asset with this code")).toBeNull();
});

it("offers Settings when the camera is denied", async () => {
  device.isCameraAllowed = false;

  await openScanner();

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("turns the torch on", async () => {
  await openScanner();

  await pressButton("Turn torch on");

  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
});

it("adds nothing to a batch for a repeated code", async () => {
  await openScanner();
  await pressButton("Several", "radio");
  await scanCode(drill.tagCode);

  await scanCode(drill.tagCode.toLowerCase());

  expect(screen.getByText("1 scanned")).toBeOnTheScreen();
});
