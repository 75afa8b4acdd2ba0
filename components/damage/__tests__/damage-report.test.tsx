import { act, fireEvent, screen } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { nativePhotoService } from "@/platform/photos";
import { admin, buildAsset, buildCheckedOutAsset } from "@/test/builders";
import { clearPhotoStorage } from "@/test/photos";
import { advanceTime, fillField, pressButton, renderApp, scanCode } from "@/test/render-app";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: async () => ({
    assets: [{ uri: "file:///camera.heic", width: 4032, height: 3024 }],
  }),
}));

jest.mock("expo-image-manipulator", () => {
  const image = {
    saveAsync: async () => ({ uri: jest.requireActual("@/test/photos").createPhotoFile() }),
    release() {},
  };
  const context = { resize() {}, renderAsync: async () => image, release() {} };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});

beforeEach(clearPhotoStorage);

async function scanAsset(asset) {
  const app = await renderApp({
    assets: [asset],
    handlers: { "POST /transactions": () => ({ asset }) },
  });
  await pressButton("Scan");
  await scanCode(asset.tagCode);
  return app;
}

async function openReportForm(asset = buildAsset()) {
  const app = await scanAsset(asset);
  await pressButton("Report damage");
  return app;
}

it("asks for a description", async () => {
  const app = await openReportForm();

  await pressButton("Report damage");

  expect(screen.getByText(/Say what is wrong/)).toBeOnTheScreen();
  expect(app.listRequests("POST /transactions")).toEqual([]);
});

it("sends the report, and keeps its photo when the upload fails", async () => {
  const app = await openReportForm();
  await fillField("What is wrong", "Frayed cord");
  await pressButton("Camera");

  await pressButton("Report damage");

  const [{ body }] = app.listRequests("POST /transactions");
  expect(app.listRequests(`PUT /damage/${body.clientId}/photos/0`)).toHaveLength(1);
  expect(await nativePhotoService.uploadStorage.listKeys()).toHaveLength(1);
});

it("sends one report for a double tap", async () => {
  const app = await openReportForm();
  await fillField("What is wrong", "Frayed cord");
  const button = screen.getByRole("button", { name: "Report damage" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(app.listRequests("POST /transactions")).toHaveLength(1);
});

it("keeps the description and the photos when the form is closed", async () => {
  await openReportForm();
  await fillField("What is wrong", "Frayed cord");
  await pressButton("Camera");

  await pressButton("Check out");
  await pressButton("Report damage");

  expect(screen.getByLabelText("What is wrong")).toHaveDisplayValue("Frayed cord");
  expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
});

it("offers Settings when the camera is denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openReportForm();

  await pressButton("Camera");

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("sends the damage before the check-in", async () => {
  const app = await scanAsset(buildCheckedOutAsset(admin));
  await fillField("Add a note", "Left on the bench");
  fireEvent(screen.getByLabelText("It came back damaged"), "valueChange", true);
  await fillField("What is wrong", "Frayed cord");

  await pressButton("Check in as damaged");

  expect(app.listRequests("POST /transactions")).toMatchObject([
    { body: { type: "damage", notes: "Frayed cord" } },
    { body: { type: "check_in", notes: "Left on the bench" } },
  ]);
});
