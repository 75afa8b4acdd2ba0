import type { Schemas } from "@/libs/api/types";

export type ImportColumn = Schemas["ImportColumn"];
export type ImportLayout = Schemas["ImportLayout"];
export type ImportMapping = Schemas["ImportMapping"];
export type ImportResult = Schemas["ImportResult"];
export type RowIssue = Schemas["ImportRowIssue"];
export type RowResult = Schemas["ImportRowResult"];

/** How to read a file. The server detects whatever is omitted. */
export type ReadOptions = Partial<
  Pick<ImportLayout, "encoding" | "sheetName" | "headerRowNumber" | "mapping">
>;
