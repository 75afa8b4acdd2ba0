import { randomUUID } from "node:crypto";
import type { AssetRow } from "../../db/schema/assets.ts";
import type { ImportField } from "../../domain/imports.ts";
import { normalizeTagCode } from "../../domain/tag-codes.ts";
import { generateTagCode } from "../assets/tags.ts";
import type { AssetFields, ParsedRow } from "./reader/asset-rows.ts";
import type { RowIssue, RowResult } from "./schemas.ts";

export type NewAsset = Pick<AssetRow, ImportField | "id" | "normalizedTagCode">;

interface ImportPlan {
  newAssets: NewAsset[];
  rowResults: RowResult[];
}

const LIMIT_ERROR: RowIssue = {
  code: "asset_limit_reached",
  message: "row exceeds the plan's asset limit",
};

/** Of the valid rows with one tag, the first keeps it, unless an asset has it already. */
function markDuplicateTags(rows: ParsedRow[], assetNamesByTag: Map<string, string>): ParsedRow[] {
  const rowNumbersByTag = new Map<string, number>();
  return rows.map((row) => {
    const { tagCode } = row.fields;
    if (row.error || !tagCode) return row;

    const tag = normalizeTagCode(tagCode);
    const assetName = assetNamesByTag.get(tag);
    const rowNumber = rowNumbersByTag.get(tag);
    if (!assetName && !rowNumber) {
      rowNumbersByTag.set(tag, row.rowNumber);
      return row;
    }
    const message = `tagCode ${tagCode} already belongs to ${assetName ?? `row ${rowNumber}`}`;
    return {
      ...row,
      error: { code: "duplicate_tag", message, field: "tagCode", assetName, rowNumber },
    };
  });
}

/** Adds the generated tag to `usedTags`. */
function reserveGeneratedTag(usedTags: Set<string>): string {
  let tagCode = generateTagCode();
  while (usedTags.has(tagCode)) tagCode = generateTagCode();
  usedTags.add(tagCode);
  return tagCode;
}

function buildAsset(fields: AssetFields, usedTags: Set<string>): NewAsset {
  const tagCode = fields.tagCode || reserveGeneratedTag(usedTags);
  return {
    ...fields,
    id: randomUUID(),
    tagCode,
    normalizedTagCode: normalizeTagCode(tagCode),
    codeFormat: fields.tagCode ? fields.codeFormat : "qr",
  };
}

/** Decides the outcome of each row. Valid rows fill `capacity` in file order. */
export function planImport(
  rows: ParsedRow[],
  assetNamesByTag: Map<string, string>,
  capacity: number,
): ImportPlan {
  const fileTags = rows.map(({ fields }) => normalizeTagCode(fields.tagCode));
  const usedTags = new Set([...assetNamesByTag.keys(), ...fileTags]);
  const newAssets: NewAsset[] = [];
  const rowResults: RowResult[] = [];

  for (const row of markDuplicateTags(rows, assetNamesByTag)) {
    const { name, tagCode, category } = row.fields;
    const summary = { rowNumber: row.rowNumber, name, tagCode, category };
    if (row.error || newAssets.length >= capacity) {
      const error = row.error ?? LIMIT_ERROR;
      rowResults.push({ ...summary, status: "skipped", error, cells: row.cells });
    } else {
      const asset = buildAsset(row.fields, usedTags);
      newAssets.push(asset);
      rowResults.push({ ...summary, status: "created", assetId: asset.id, warning: row.warning });
    }
  }
  return { newAssets, rowResults };
}
