import { fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { buildAsset } from "@/test/builders";
import { advanceTime, fillField, pressButton, renderApp } from "@/test/render-app";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const ASSETS = [
  buildAsset({ name: "Hammer drill", category: "Power tools" }),
  buildAsset({ name: "Ladder", category: "Access" }),
  buildAsset({ name: "Rotary laser", category: "Survey" }),
];

function writePdf() {
  const file = new File(Paths.cache, "generated.pdf");
  file.write("%PDF");
  return { uri: file.uri };
}

beforeEach(() => {
  printAsync.mockReset();
  shareAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async () => writePdf());
});

async function previewLabels(layoutName, assets = ASSETS) {
  await renderApp({ url: "/admin/labels", assets });
  await pressButton("Select all");
  await pressButton(/^Preview/);
  await selectLayout(layoutName);
  for (const paper of screen.getAllByTestId("paper"))
    fireEvent(paper, "layout", { nativeEvent: { layout: { width: 330 } } });
}

async function selectLayout(name) {
  await pressButton(/^Layout/);
  await pressButton(new RegExp(name), "radio");
}

function listPrintedNames() {
  const [{ html }] = printToFileAsync.mock.lastCall;
  return [...html.matchAll(/class="name"[^>]*>([^<]*)/g)].map(([, name]) => name);
}

/** Keeps the PDF conversion pending, and returns the function that completes it. */
function deferConversion() {
  let resolveConversion;
  printToFileAsync.mockReturnValue(new Promise((resolve) => (resolveConversion = resolve)));
  return () => resolveConversion(writePdf());
}

it("adds up the selections from a category and a search", async () => {
  await renderApp({ url: "/admin/labels", assets: ASSETS });

  await pressButton("Access");
  await pressButton("Select all");
  await pressButton("All");
  await fillField("Name, tag or serial", "laser");
  await pressButton("Select all");
  await pressButton("Preview 2 labels");
  await pressButton("Print");

  expect(listPrintedNames()).toEqual(["Ladder", "Rotary laser"]);
});

it("prints no label for a retired asset", async () => {
  await previewLabels("Avery 5163", [ASSETS[0], buildAsset({ name: "Saw", status: "retired" })]);

  await pressButton("Print");

  expect(listPrintedNames()).toEqual(["Hammer drill"]);
});

it("creates the PDF in whole points, without the phone's text scaling", async () => {
  await previewLabels("Dymo 30252");

  await pressButton("Print");

  expect(printToFileAsync.mock.lastCall).toMatchObject([{ width: 252, height: 79, textZoom: 100 }]);
});

it("prints a roll's PDF in landscape", async () => {
  await previewLabels("Dymo 30252");

  await pressButton("Print");

  expect(printAsync).toHaveBeenCalledWith({
    uri: new File(Paths.cache, "labels-dymo-30252.pdf").uri,
    orientation: "landscape",
  });
});

it("shares the PDF under the layout's name", async () => {
  await previewLabels("Avery 5163");

  await pressButton("Share PDF");

  expect(shareAsync.mock.lastCall).toMatchObject([
    new File(Paths.cache, "labels-avery-5163.pdf").uri,
    { mimeType: "application/pdf" },
  ]);
});

it("resets the start position when the layout changes", async () => {
  await previewLabels("Avery 5160");
  await pressButton("Start at label 30");

  await selectLayout("Avery 5163");

  expect(screen.getByText("3 labels on 1 sheet")).toBeOnTheScreen();
});

it("keeps one layout's offset from another layout", async () => {
  await previewLabels("Avery 5163");
  await pressButton(/^Alignment/);
  await pressButton("Move down");
  await pressButton("Back");

  await selectLayout("Dymo 30252");

  expect(screen.getByText("Standard")).toBeOnTheScreen();
});

describe("with a tag that is too long for the layout", () => {
  const assets = [ASSETS[0], buildAsset({ name: "Saw", tagCode: "測".repeat(256) })];

  it("names the asset and the layouts that fit it", async () => {
    await previewLabels("Zebra", assets);

    expect(screen.getByText(/^Left out: Saw\..*Avery 5163 or Avery L7163/)).toBeOnTheScreen();
  });

  it("prints only the other labels", async () => {
    await previewLabels("Zebra", assets);

    await pressButton("Print");

    expect(listPrintedNames()).toEqual(["Hammer drill"]);
  });
});

describe("with 1,000 labels", () => {
  const assets = Array.from({ length: 1000 }, () => buildAsset());

  it("shows progress until the PDF exists", async () => {
    deferConversion();
    await previewLabels("Zebra", assets);

    await pressButton("Print");

    expect(screen.getByRole("progressbar", { name: "Creating labels" })).toBeOnTheScreen();
  });

  it("opens no print dialog after Cancel", async () => {
    const completeConversion = deferConversion();
    await previewLabels("Zebra", assets);
    await pressButton("Print");

    await pressButton("Cancel");
    completeConversion();
    await advanceTime();

    expect(printAsync).not.toHaveBeenCalled();
  });
});

it("shows no error when the iOS print dialog is closed", async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }));
  await previewLabels("Zebra");

  await pressButton("Print");

  expect(screen.queryByText("Printing did not start")).toBeNull();
});

it("reports a failed print job", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PRINTING_JOB_FAILED" }));
  await previewLabels("Zebra");

  await pressButton("Print");

  expect(screen.getByText("Printing did not start")).toBeOnTheScreen();
});
