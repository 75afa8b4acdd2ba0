import { screen } from "@testing-library/react-native";
import {
  admin,
  buildAsset,
  buildCheckedOutAsset,
  buildSession,
  getRelativeTime,
  member,
} from "@/test/builders";
import { buildErrorResponse, buildSyncPage } from "@/test/fake-api";
import { advanceTime, fillField, pressButton, renderApp } from "@/test/render-app";

it("offers an admin to add the first asset", async () => {
  await renderApp();

  expect(screen.getByText("Add your first asset")).toBeOnTheScreen();
});

it("keeps a member out of an admin route", async () => {
  const app = await renderApp({ session: buildSession(member), url: "/asset-form" });

  expect(app.getPathname()).toBe("/");
});

it("finds an asset despite a typo", async () => {
  await renderApp({
    assets: [buildAsset({ name: "Hammer drill" }), buildAsset({ name: "Ladder" })],
  });

  await fillField("Name, tag, serial or holder", "hamer");

  expect(screen.getByText("Hammer drill")).toBeOnTheScreen();
  expect(screen.queryByText("Ladder")).toBeNull();
});

it("lists only the member's own assets under Mine", async () => {
  await renderApp({
    assets: [
      buildCheckedOutAsset(admin, { name: "Saw" }),
      buildCheckedOutAsset(member, { name: "Ladder" }),
    ],
  });

  await pressButton("Mine 1");

  expect(screen.getByText("Saw")).toBeOnTheScreen();
  expect(screen.queryByText("Ladder")).toBeNull();
});

it("marks an asset overdue when its due time passes", async () => {
  await renderApp({ assets: [buildCheckedOutAsset(member, { dueAt: getRelativeTime(1) })] });

  jest.setSystemTime(new Date(getRelativeTime(2)));
  await advanceTime(15_000);

  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

it("loads the assets on Retry after a failure", async () => {
  const listAssets = jest.fn(() => buildErrorResponse(500, "internal_error"));
  await renderApp({ handlers: { "GET /assets": listAssets } });
  listAssets.mockReturnValue(buildSyncPage([buildAsset({ name: "Ladder" })]));

  await pressButton("Retry");

  expect(screen.getByText("Ladder")).toBeOnTheScreen();
});

it("keeps the rows when a refresh fails", async () => {
  const listAssets = jest.fn(() => buildSyncPage([buildAsset({ name: "Ladder" })]));
  const app = await renderApp({ handlers: { "GET /assets": listAssets } });
  listAssets.mockReturnValue(buildErrorResponse(500, "internal_error"));

  await app.pushChange(["assets"]);

  expect(screen.getByText("Ladder")).toBeOnTheScreen();
});

it("lists assets when the phone lacks the organisation's time zone", async () => {
  const session = buildSession();
  session.organisation = { ...session.organisation, timeZone: "Europe/Unknown" };

  await renderApp({
    session,
    assets: [buildCheckedOutAsset(member, { dueAt: getRelativeTime(48) })],
  });

  expect(screen.getByText("Hammer drill")).toBeOnTheScreen();
});
