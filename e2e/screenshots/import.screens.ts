import { createAsset, createAssets, createOrganisation } from "../support/api";
import { getButton, getText, launchApp, test } from "../support/app";
import { chooseImportFile } from "../support/imports";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screenshots";

const TOOL_LIST = `Northside tool list

Item Name,Barcode,Category,S/N,Location,Purchased
Rotary laser,00431,Layout,RL-20418,Van 2,2024-03-15
Drain camera,00432,Plumbing,3.52E+14,Shop,2023-11-02
Torque wrench,00412,Hand tools,,Van 1,
Duct lift,,Lifting,DL-7,Yard,2021-07-30
,00435,Layout,,Shop,
Vacuum pump,00436,Refrigeration,VP-1190,Van 3,2025-01-20
Core drill,00437,Power tools,CD-88,Shop,2022-06-09
Leak detector,00438,Test instruments,LD-301,Van 2,2024-09-12`;

test("import steps", async ({ page }) => {
  const admin = await createOrganisation();
  await createAsset(admin, { name: "Impact driver", tagCode: "00412" });
  await createAssets(admin, 15);
  await launchApp(page, admin, "/admin/import");
  await captureScreen(page, "import-file", getButton(page, "Choose a file"));

  await chooseImportFile(page, TOOL_LIST);
  await captureScreen(page, "import-columns", getButton(page, "Preview"));

  await getButton(page, "Preview").click();
  await captureScreen(page, "import-preview", getText(page, "Will be skipped"));

  await getButton(page, "Import 4 assets").click();
  await captureScreen(page, "import-result", getButton(page, "Print labels"));
});

test("import of a file that needs attention", async ({ page }) => {
  await launchApp(page, await createOrganisation(), "/admin/import");
  await chooseImportFile(page, "%PDF-1.7", "Tools.pdf");
  await captureScreen(page, "import-file-error", page.getByText("This file is not a table"));

  await chooseImportFile(page, `Gear,Full Name,Tags\n${"Very long name ".repeat(13)},Sam,red`);
  await captureScreen(page, "import-no-name-column", getButton(page, /^Gear/));

  await getButton(page, /^Gear/).click();
  await captureScreen(page, "import-column-picker", getButton(page, "Serial number"));
});

for (const [state, interceptRequests, getReadyLocator] of [
  ["loading", stallRequests, (page) => page.getByLabel("Step 3 of 4")],
  ["error", failRequests, (page) => getButton(page, "Retry")],
]) {
  test(`import preview ${state}`, async ({ page }) => {
    await launchApp(page, await createOrganisation(), "/admin/import");
    await chooseImportFile(page, TOOL_LIST);
    await interceptRequests(page, "/assets/import");
    await getButton(page, "Preview").click();
    await captureScreen(page, `import-preview-${state}`, getReadyLocator(page));
  });
}
