export type PrintService = object;

export const nativePrintService: PrintService = {};
