import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PrintDocument } from "@/libs/labels/print-document";

export interface PrintFile {
  name: string;
  uri: string;
  orientation: "portrait" | "landscape";
}

export interface PrintService {
  createFile: (document: PrintDocument) => Promise<PrintFile>;
  /** Opens the system's print dialog. Closing the dialog without printing is not an error. */
  printFile: (file: PrintFile) => Promise<void>;
  shareFile: (file: PrintFile) => Promise<void>;
}

/** iOS rejects with this code when its print dialog is closed. */
function isDismissal(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

// Printing goes through a PDF, because Android's dialog lays HTML out again for its own paper size.
export const nativePrintService: PrintService = {
  async createFile({ name, html, pageSizeInPoints: { width, height } }) {
    // Without `textZoom`, Android's WebView applies the phone's font size setting.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    const destination = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(destination, { overwrite: true });
    return { name, uri: destination.uri, orientation: width > height ? "landscape" : "portrait" };
  },
  async printFile({ uri, orientation }) {
    try {
      await printAsync({ uri, orientation });
    } catch (error) {
      if (!isDismissal(error)) throw error;
    }
  },
  async shareFile({ name, uri }) {
    await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: name });
  },
};
