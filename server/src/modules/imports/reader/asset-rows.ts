import type { z } from "zod";
import type { AssetRow } from "../../../db/schema/assets.ts";
import type { ImportField } from "../../../domain/imports.ts";
import { FIELD_LIMITS } from "../../../domain/limits.ts";
import { isScientificNotation, unescapeCellText } from "../../../domain/spreadsheet-text.ts";
import { assetFieldsSchema, type CreateAssetBody } from "../../assets/schemas.ts";
import type { Mapping, RowIssue } from "../schemas.ts";
import type { SheetRow } from "./sheet.ts";

const TOTAL_LABEL = /^(grand |sub-?)?totals?:?$/i;

export type AssetFields = Pick<AssetRow, ImportField>;

export interface ParsedRow extends SheetRow {
  /** With an `error`, these serve only to identify the row. */
  fields: AssetFields;
  error?: RowIssue;
  warning?: RowIssue;
}

function getCell(row: SheetRow | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (row?.cells[columnIndex] ?? "");
}

function getText(row: SheetRow | undefined, columnIndex: number | undefined): string {
  return unescapeCellText(getCell(row, columnIndex));
}

function joinNotes(row: SheetRow, header: SheetRow | undefined, mapping: Mapping): string {
  const appendedLines = (mapping.appendToNotes ?? [])
    .filter((index) => getText(row, index))
    .map((index) => [getText(header, index), getText(row, index)].filter(Boolean).join(": "));
  return [getText(row, mapping.notes), ...appendedLines].filter(Boolean).join("\n");
}

// An unquoted delimiter within a value has moved the later values to the wrong columns.
function checkCellCount(row: SheetRow, header: SheetRow | undefined): RowIssue | undefined {
  const cellCount = row.cells.findLastIndex(Boolean) + 1;
  if (!header || cellCount <= header.cells.length) return undefined;
  const message = `cell count ${cellCount} exceeds the header's ${header.cells.length}`;
  return { code: "extra_cells", message };
}

function checkTotalRow({ name, tagCode }: AssetFields): RowIssue | undefined {
  if (tagCode || !TOTAL_LABEL.test(name)) return undefined;
  return { code: "total_row", message: `name ${name} without a tagCode marks a row of totals` };
}

function checkNotation(field: ImportField, cell: string): RowIssue | undefined {
  if (!isScientificNotation(cell)) return undefined;
  const message = `${field} ${cell} is in scientific notation`;
  return { code: "scientific_notation", field, message };
}

function toRowIssue(issue: z.core.$ZodIssue): RowIssue {
  const field = issue.path[0] as ImportField;
  switch (issue.code) {
    case "too_small":
      return { code: "missing_name", field, message: "name is empty" };
    case "too_big":
      return {
        code: "too_long",
        field,
        message: `${field} length exceeds maximum ${issue.maximum}`,
      };
    default:
      return { code: "invalid_value", field, message: `${field} is invalid: ${issue.message}` };
  }
}

function toAssetFields(body: CreateAssetBody): AssetFields {
  return {
    name: body.name,
    tagCode: body.tagCode ?? "",
    category: body.category ?? "",
    serial: body.serial ?? null,
    notes: body.notes ?? null,
    codeFormat: body.codeFormat ?? "qr",
  };
}

/** Validates a row by the rules of `POST /assets`. */
export function parseAssetRow(
  row: SheetRow,
  header: SheetRow | undefined,
  mapping: Mapping,
): ParsedRow {
  const name = getText(row, mapping.name);
  const { data, error } = assetFieldsSchema.safeParse({
    name,
    tagCode: getText(row, mapping.tagCode),
    category: getText(row, mapping.category),
    serial: getText(row, mapping.serial),
    notes: joinNotes(row, header, mapping),
    codeFormat: getText(row, mapping.codeFormat).toLowerCase().replace(/[ _-]/g, "") || undefined,
  });

  const fields = toAssetFields(data ?? { name: name.slice(0, FIELD_LIMITS.name).toWellFormed() });

  return {
    ...row,
    fields,
    error:
      checkCellCount(row, header) ??
      error?.issues.map(toRowIssue)[0] ??
      checkTotalRow(fields) ??
      checkNotation("tagCode", getCell(row, mapping.tagCode)),
    warning: checkNotation("serial", getCell(row, mapping.serial)),
  };
}
