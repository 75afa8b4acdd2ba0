import { z } from "zod";
import { IMPORT_ENCODINGS, IMPORT_FIELDS, MAX_IMPORT_COLUMN_COUNT } from "../../domain/imports.ts";
import { idSchema } from "../../http/schemas.ts";

const MAX_MAPPING_LENGTH = 10_000;
const MAX_SHEET_NAME_LENGTH = 200;

const fieldSchema = z.enum(IMPORT_FIELDS);
const encodingSchema = z.enum(IMPORT_ENCODINGS);

function createMappingSchema<Column extends z.ZodType>(column: Column) {
  return z
    .strictObject({
      name: column,
      tagCode: column,
      category: column,
      serial: column,
      notes: column,
      codeFormat: column,
      appendToNotes: z.array(column).max(MAX_IMPORT_COLUMN_COUNT),
    })
    .partial();
}

const mappingSchema = createMappingSchema(z.int()).meta({ id: "ImportMapping" });
export type Mapping = z.output<typeof mappingSchema>;

const requestedMappingSchema = createMappingSchema(
  z.union([z.int(), z.string()], "must be a column index or a header"),
);
export type RequestedMapping = z.output<typeof requestedMappingSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("must be a JSON object");
    return z.NEVER;
  }
}

export const readOptionsSchema = z.object({
  mapping: z
    .string()
    .max(MAX_MAPPING_LENGTH)
    .transform(parseJson)
    .pipe(requestedMappingSchema)
    .optional()
    .describe("An ImportMapping as JSON, with indexes or headers. Defaults to the suggested one."),
  encoding: encodingSchema.optional().describe("Of a CSV file. Detected by default."),
  sheetName: z
    .string()
    .max(MAX_SHEET_NAME_LENGTH)
    .optional()
    .describe("Of a workbook. Defaults to the first sheet with a name column."),
  headerRowNumber: z
    .string()
    .regex(/^\d{1,7}$/, "must be a row number")
    .transform(Number)
    .optional()
    .describe("0 when the file has no header. Detected by default."),
});
export type ReadOptions = z.output<typeof readOptionsSchema>;

export const importBodySchema = readOptionsSchema.extend({
  clientId: idSchema.describe("Repeating that of a completed import returns its result."),
  dryRun: z.stringbool().optional().describe("With true, nothing is created."),
});
export type ImportBody = z.output<typeof importBodySchema>;

const columnSchema = z
  .object({ index: z.int(), header: z.string(), sampleValues: z.array(z.string()) })
  .meta({ id: "ImportColumn" });
export type Column = z.output<typeof columnSchema>;

export const layoutSchema = z
  .object({
    encoding: encodingSchema.optional().describe("Absent for a workbook."),
    sheetName: z.string().optional(),
    sheetNames: z.array(z.string()),
    headerRowNumber: z.int(),
    leadingRows: z
      .array(z.object({ rowNumber: z.int(), text: z.string() }))
      .describe("The rows that can be chosen as the header."),
    rowCount: z.int(),
    columns: z.array(columnSchema),
    mapping: mappingSchema,
  })
  .meta({ id: "ImportLayout" });
export type Layout = z.output<typeof layoutSchema>;

const rowIssueSchema = z
  .object({
    code: z.enum([
      "missing_name",
      "too_long",
      "invalid_value",
      "scientific_notation",
      "extra_cells",
      "total_row",
      "duplicate_tag",
      "asset_limit_reached",
    ]),
    message: z.string(),
    field: fieldSchema.optional(),
    assetName: z.string().optional().describe("The asset that has the duplicate tag."),
    rowNumber: z.int().optional().describe("The earlier row that has the duplicate tag."),
  })
  .meta({ id: "ImportRowIssue" });
export type RowIssue = z.output<typeof rowIssueSchema>;

const rowResultSchema = z
  .object({
    rowNumber: z.int().describe("As a spreadsheet shows it."),
    status: z.enum(["created", "skipped"]),
    name: z.string(),
    tagCode: z.string().describe("Empty when the file gives none."),
    category: z.string(),
    assetId: idSchema.optional().describe("Of a created row, except in a dry run."),
    error: rowIssueSchema.optional(),
    warning: rowIssueSchema.optional(),
    cells: z.array(z.string()).optional().describe("Of a skipped row, as the file has them."),
  })
  .meta({ id: "ImportRowResult" });
export type RowResult = z.output<typeof rowResultSchema>;

export const importResultSchema = z
  .object({
    createdCount: z.int(),
    skippedCount: z.int(),
    rowResults: z.array(rowResultSchema),
    layout: layoutSchema,
  })
  .meta({ id: "ImportResult" });
export type ImportResult = z.output<typeof importResultSchema>;
