import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { buildSession } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { advanceTime, pressButton, renderApp } from "@/test/render-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const document = { uri: "file:///cache/tools.csv", name: "tools.csv", size: 100 };
const layout = {
  encoding: "utf-8",
  sheetNames: [],
  headerRowNumber: 1,
  leadingRows: [{ rowNumber: 1, text: "Gear" }],
  rowCount: 1,
  columns: [{ index: 0, header: "Gear", sampleValues: ["Drill"] }],
  mapping: { name: 0 },
};
const rowResult = { rowNumber: 2, status: "created", name: "Drill", tagCode: "", category: "" };
const result = { createdCount: 1, skippedCount: 0, rowResults: [rowResult], layout };

async function renderWithFile(handlers = {}, pickedDocument = document) {
  getDocumentAsync.mockResolvedValue({ assets: pickedDocument && [pickedDocument] });
  const app = await renderApp({
    handlers: {
      "POST /assets/import/layout": () => layout,
      "POST /assets/import": () => result,
      ...handlers,
    },
  });
  await pressButton("Import CSV");
  await pressButton("Choose a file");
  return app;
}

it("stays on the first step when the picker is cancelled", async () => {
  await renderWithFile({}, null);

  expect(screen.getByLabelText("Step 1 of 4")).toBeOnTheScreen();
});

it("refuses a file above 5 MB without sending it", async () => {
  const app = await renderWithFile({}, { ...document, size: 6_000_000 });

  expect(screen.getByText(/This file is over 5 MB/)).toBeOnTheScreen();
  expect(app.listRequests("POST /assets/import/layout")).toEqual([]);
});

it("disables Preview without a name column", async () => {
  await renderWithFile({ "POST /assets/import/layout": () => ({ ...layout, mapping: {} }) });

  expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
});

it("returns one step on the system's back action", async () => {
  await renderWithFile();
  await pressButton("Preview");

  await act(async () => router.back());

  expect(screen.getByLabelText("Step 2 of 4")).toBeOnTheScreen();
});

it("refreshes the preview when the plan changes", async () => {
  const identity = buildSession();
  const getIdentity = jest.fn(() => identity);
  const app = await renderWithFile({ "GET /me": getIdentity });
  await pressButton("Preview");
  getIdentity.mockReturnValue({
    ...identity,
    organisation: { ...identity.organisation, plan: "pro" },
  });

  await app.pushChange(["organisation"]);
  await advanceTime();

  expect(app.listRequests("POST /assets/import")).toHaveLength(2);
});

it("opens Labels from the last step", async () => {
  const app = await renderWithFile();
  await pressButton("Preview");
  await pressButton("Import 1 asset");

  await pressButton("Print labels");

  expect(app.getPathname()).toBe("/admin/labels");
});

it("retries a failed import with the same clientId", async () => {
  const importAssets = jest.fn(() => result);
  const app = await renderWithFile({ "POST /assets/import": importAssets });
  await pressButton("Preview");
  importAssets.mockReturnValueOnce(buildErrorResponse(500, "internal_error"));

  await pressButton("Import 1 asset");
  await pressButton("Import 1 asset");

  const [, failedRequest, retriedRequest] = app.listRequests("POST /assets/import");
  expect(retriedRequest.body.get("clientId")).toBe(failedRequest.body.get("clientId"));
  expect(screen.getByText("1 asset added")).toBeOnTheScreen();
});
