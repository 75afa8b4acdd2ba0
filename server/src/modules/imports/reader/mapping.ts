import { IMPORT_FIELDS } from "../../../domain/imports.ts";
import { ValidationError } from "../../../http/errors.ts";
import type { Column, Mapping, RequestedMapping } from "../schemas.ts";
import { GENERIC_NAME_HEADERS, HEADERS_BY_FIELD, normalizeHeader } from "./headers.ts";

/** Of the columns that match `headers`, in that order, prefers one that has values. */
function findColumnIndex(columns: Column[], headers: string[]): number | undefined {
  const matches = headers.flatMap((header) =>
    columns.filter((column) => normalizeHeader(column.header) === header),
  );
  return (matches.find(({ sampleValues }) => sampleValues.length > 0) ?? matches[0])?.index;
}

export function suggestMapping(columns: Column[]): Mapping {
  const mapping: Mapping = {};
  for (const field of IMPORT_FIELDS)
    mapping[field] = findColumnIndex(columns, HEADERS_BY_FIELD[field]);

  // A column called "Item" can also hold line numbers.
  const textColumns = columns.filter(({ sampleValues }) => /\p{L}/u.test(sampleValues.join("")));
  mapping.name ??= findColumnIndex(textColumns, GENERIC_NAME_HEADERS);
  return mapping;
}

/** Replaces headers with column indexes, and rejects a column that the file does not have. */
export function resolveMapping(requestedMapping: RequestedMapping, columns: Column[]): Mapping {
  function getColumnIndex(reference: number | string): number {
    const column = columns.find(({ index, header }) => reference === index || reference === header);
    if (!column) throw new ValidationError("mapping", `column ${reference} is not in the file`);
    return column.index;
  }

  const mapping: Mapping = { appendToNotes: requestedMapping.appendToNotes?.map(getColumnIndex) };
  for (const field of IMPORT_FIELDS) {
    const reference = requestedMapping[field];
    if (reference !== undefined) mapping[field] = getColumnIndex(reference);
  }
  return mapping;
}
