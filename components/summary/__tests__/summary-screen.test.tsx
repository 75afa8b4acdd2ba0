import { screen } from "@testing-library/react-native";
import { buildCheckedOutAsset, member } from "@/test/builders";
import { pressButton, renderApp } from "@/test/render-app";

const summary = {
  days: [{ date: "2026-05-11", checkOutCount: 3 }],
  categories: [{ category: "Ladders", utilisation: 0.234 }],
  mostUsedAssets: [],
  idleAssetCount: 0,
  jobs: [{ jobNumber: "J-118", assetCount: 2, checkOutCount: 3, equipmentDays: 2.54 }],
};

it("opens a job's history from its equipment-days", async () => {
  const app = await renderApp({
    url: "/admin/summary",
    handlers: { "GET /summary": () => summary },
  });

  await pressButton(/2\.5 days/);

  expect(app.listRequests("GET /history").at(-1).query).toMatchObject({ job: "J-118" });
});

it("shows what is out now when the range cannot load", async () => {
  await renderApp({
    url: "/admin/summary",
    assets: [buildCheckedOutAsset(member, { name: "Ladder" })],
  });

  await pressButton(/Out right now/);

  expect(screen.getByText("Ladder")).toBeOnTheScreen();
});
