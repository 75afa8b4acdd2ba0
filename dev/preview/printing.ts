import type { PrintService } from "@/platform/printing";
import { downloadBlob } from "./files";

/** A page cannot create a PDF, so the file is the HTML that a phone would convert. */
export const browserPrintService: PrintService = {
  async createFile({ name, html }) {
    const uri = URL.createObjectURL(new Blob([html], { type: "text/html" }));
    return { name, uri, orientation: "portrait" };
  },
  async printFile({ uri }) {
    const frame = Object.assign(document.createElement("iframe"), { src: uri });
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
    frame.addEventListener("load", () => {
      frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
  async shareFile({ name, uri }) {
    downloadBlob(`${name}.html`, await (await fetch(uri)).blob());
  },
};
