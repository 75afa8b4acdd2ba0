import { readFile } from "node:fs/promises";
import { getButton } from "./app";

export async function chooseImportFile(page, content, name = "Tool list 2026.csv") {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

/** Presses the button, and returns the text of the file that it shares. */
export async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), "utf8");
}
