import { StatusChip } from "@/components/assets/status-chip";
import { buildAsset } from "@/test/builders";
import { buildSyncPage } from "@/test/fake-api";
import { renderApp } from "@/test/render-app";

// Every render of a row renders its chip.
jest.mock("@/components/assets/status-chip", () => ({ StatusChip: jest.fn(() => null) }));

const assets = ["Drill", "Ladder", "Saw"].map((name) => buildAsset({ name }));
const changePage = {
  items: [{ ...assets[1], status: "damaged", version: 2 }],
  cursor: "next",
  isFullSync: false,
};
const handlers = {
  "GET /assets": ({ query }) => (query.since ? changePage : buildSyncPage(assets)),
};

it("requests only the changes after a push", async () => {
  const app = await renderApp({ handlers });

  await app.pushChange(["assets", "history"]);

  expect(app.listRequests("GET /assets").map(({ query }) => query.since)).toEqual([
    undefined,
    "cursor",
  ]);
  expect(app.listRequests("GET /history")).toEqual([]);
});

it("re-renders only the changed row", async () => {
  const app = await renderApp({ handlers });
  StatusChip.mockClear();

  await app.pushChange(["assets", "history"]);

  expect(StatusChip.mock.calls.map(([{ asset }]) => asset.name)).toEqual(["Ladder"]);
});
