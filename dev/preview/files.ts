import { showSuccess } from "@/libs/feedback";
import type { FileService } from "@/platform/files";

export function downloadBlob(fileName: string, blob: Blob): void {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

export const browserFileService: FileService = {
  createUploadPart({ file, name }) {
    if (!file) throw new Error(`picked document ${name} has no file`);
    return file;
  },
  async shareCsv(fileName, content) {
    downloadBlob(fileName, new Blob([content], { type: "text/csv" }));
  },
  async shareCsvDownload(fileName, url, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    downloadBlob(fileName, await response.blob());
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showSuccess("Copied");
  },
  // A download leaves no copy in the app.
  removeSharedFiles: () => Promise.resolve(),
};
