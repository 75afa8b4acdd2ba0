import { createAsset, createOrganisation } from "./support/api";
import { expect, getButton, getPanel, getText, launchApp, test } from "./support/app";
import { createBarcodePng } from "./support/barcodes";
import { showImage } from "./support/camera";

const BARCODES = [
  { format: "Code128", tagCode: "MW-00412" },
  { format: "Code39", tagCode: "DW-7731" },
  { format: "UPCA", tagCode: "036000291452" },
  { format: "EAN13", tagCode: "4006381333931" },
  { format: "DataMatrix", tagCode: "HILTI-2208841-0093" },
];

for (const { format, tagCode } of BARCODES) {
  test(`a barcode in ${format} format scans to its asset`, async ({ page }) => {
    const admin = await createOrganisation();
    await createAsset(admin, { name: "Hammer drill" });
    await createAsset(admin, { name: "Rotary laser", tagCode });
    await launchApp(page, admin);

    await showImage(page, await createBarcodePng(format, tagCode));
    await getButton(page, "Scan").click();

    await expect(getText(getPanel(page), "Rotary laser")).toBeVisible();
  });
}
