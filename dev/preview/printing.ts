import type { PrintService } from "@/platform/printing";

export const browserPrintService: PrintService = {};
