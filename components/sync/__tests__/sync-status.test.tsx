import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { buildAsset, member } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { pressButton, renderApp, scanCode } from "@/test/render-app";

const asset = buildAsset({ name: "Hammer drill" });
const CONFLICT_RESPONSE = buildErrorResponse(409, "invalid_transition", {
  code: "invalid_transition",
  assetStatus: "checked_out",
  holderId: member.id,
});

async function checkOutAsset(postTransaction, services = {}) {
  const app = await renderApp({
    assets: [asset],
    handlers: { "POST /transactions": postTransaction },
    services,
  });
  await pressButton("Scan");
  await scanCode(asset.tagCode);
  await pressButton("Check out");
  return app;
}

it("shows no banner while an action is being sent", async () => {
  await checkOutAsset(() => new Promise(() => undefined));

  expect(screen.getByLabelText("Waiting to send")).toBeOnTheScreen();
  expect(screen.queryAllByText(/action waiting/)).toEqual([]);
});

it("explains an action that waits because of a server error", async () => {
  await checkOutAsset(() => buildErrorResponse(500, "internal_error"));

  await pressButton("1 action waiting");

  expect(screen.getByText(/The server is busy/)).toBeOnTheScreen();
});

it("says so when the phone cannot store an action", async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk full"));

  const app = await checkOutAsset(() => ({ asset }));

  expect(screen.getByText("That was not saved")).toBeOnTheScreen();
  expect(app.listRequests("POST /transactions")).toEqual([]);
});

it("names the other holder in a toast after a conflict", async () => {
  await checkOutAsset(() => CONFLICT_RESPONSE);

  expect(screen.getByText("Someone else checked this out first")).toBeOnTheScreen();
  expect(screen.getByText("Hammer drill · Checked out to Priya N.")).toBeOnTheScreen();
});

it("removes a conflict notice once it has been read", async () => {
  await checkOutAsset(() => CONFLICT_RESPONSE);

  await pressButton("1 action needs attention");
  await pressButton("Got it");

  expect(screen.getByText("Up to date")).toBeOnTheScreen();
});

it("sends a failed action again on Retry", async () => {
  const postTransaction = jest
    .fn(() => ({ asset }))
    .mockReturnValueOnce(buildErrorResponse(403, "forbidden"));
  await checkOutAsset(postTransaction);

  await pressButton("1 action needs attention");
  await pressButton("Retry");

  expect(postTransaction).toHaveBeenCalledTimes(2);
  expect(screen.getByText("Up to date")).toBeOnTheScreen();
});

it.each([
  [true, "Up to date"],
  [false, "Failed"],
])("after Discard with confirmation %s, shows %s", async (isConfirmed, expectedText) => {
  await checkOutAsset(() => buildErrorResponse(403, "forbidden"), {
    requestConfirmation: async () => isConfirmed,
  });

  await pressButton("1 action needs attention");
  await pressButton("Discard");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
