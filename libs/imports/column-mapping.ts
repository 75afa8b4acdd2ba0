import { IMPORT_FIELDS, type ImportField } from "@domain/imports";
import type { ImportMapping } from "./types";

/** Where a column's values go. */
export type ColumnTarget = ImportField | "appendToNotes" | "omit";

export const COLUMN_TARGETS: ColumnTarget[] = [...IMPORT_FIELDS, "appendToNotes", "omit"];

export const TARGET_LABELS: Record<ColumnTarget, string> = {
  name: "Name",
  tagCode: "Tag",
  category: "Category",
  serial: "Serial number",
  notes: "Notes",
  codeFormat: "Code format",
  appendToNotes: "Add to notes",
  omit: "Leave out",
};

export function findMappedField(
  mapping: ImportMapping,
  columnIndex: number,
): ImportField | undefined {
  return IMPORT_FIELDS.find((field) => mapping[field] === columnIndex);
}

export function getColumnTarget(mapping: ImportMapping, columnIndex: number): ColumnTarget {
  if (mapping.appendToNotes?.includes(columnIndex)) return "appendToNotes";
  return findMappedField(mapping, columnIndex) ?? "omit";
}

/** A field takes one column, so the column that had `target` becomes omitted. */
export function setColumnTarget(
  mapping: ImportMapping,
  columnIndex: number,
  target: ColumnTarget,
): ImportMapping {
  const appendToNotes = mapping.appendToNotes?.filter((index) => index !== columnIndex) ?? [];
  const previousField = findMappedField(mapping, columnIndex);
  const nextMapping = { ...mapping, appendToNotes };
  if (previousField) delete nextMapping[previousField];

  if (target === "omit") return nextMapping;
  if (target !== "appendToNotes") return { ...nextMapping, [target]: columnIndex };
  return { ...nextMapping, appendToNotes: [...appendToNotes, columnIndex].sort((a, b) => a - b) };
}
