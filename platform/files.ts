import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const CSV_SHARE_OPTIONS = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };

export interface FileService {
  /** Returns the value to append to a `FormData` to upload a picked document. */
  createUploadPart: (document: DocumentPickerAsset) => Blob;
  shareCsv: (fileName: string, content: string) => Promise<void>;
  /** Streams the response to a file, so that a large export is never held in memory. */
  shareCsvDownload: (
    fileName: string,
    url: string,
    headers: Record<string, string>,
  ) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes the app's own copies of shared CSV and PDF files. */
  removeSharedFiles: () => Promise<void>;
}

export const nativeFileService: FileService = {
  createUploadPart({ uri, name, mimeType }) {
    // React Native's FormData takes this descriptor where the DOM type has a Blob.
    return { uri, name, type: mimeType ?? "application/octet-stream" } as unknown as Blob;
  },
  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, CSV_SHARE_OPTIONS);
  },
  async shareCsvDownload(fileName, url, headers) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, CSV_SHARE_OPTIONS);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async removeSharedFiles() {
    for (const entry of Paths.cache.list()) if (/\.(csv|pdf)$/.test(entry.name)) entry.delete();
  },
};
