import { mkdir, writeFile } from "node:fs/promises";

const PHONE = { width: 390, height: 844 };
const MAX_CAPTURE_ATTEMPTS = 8;

// The default variant comes last, so the test continues in it.
const VARIANTS = [
  { name: "tablet", viewport: { width: 1180, height: 820 }, colorScheme: "light" },
  { name: "narrow", viewport: { width: 320, height: 568 }, colorScheme: "light" },
  { name: "dark", viewport: PHONE, colorScheme: "dark" },
  { name: "light", viewport: PHONE, colorScheme: "light" },
];

async function captureStableImage(page) {
  let image = await page.screenshot();
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Waits for `readyLocator`, then writes screenshots/<variant>/<screenName>.png for every variant. */
export async function captureScreen(page, screenName, readyLocator) {
  await readyLocator.first().waitFor();
  for (const { name, viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    // Forces a frame: react-native-web misses a change of colour scheme while it renders a resize.
    await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
    await page.emulateMedia({ colorScheme });
    await mkdir(`screenshots/${name}`, { recursive: true });
    await writeFile(`screenshots/${name}/${screenName}.png`, await captureStableImage(page));
  }
}
