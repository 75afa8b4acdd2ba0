import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assetImports } from "../../db/schema/asset-imports.ts";
import { assets } from "../../db/schema/assets.ts";
import type { NewAsset } from "./import-plan.ts";
import type { ImportResult } from "./schemas.ts";

export async function findImportResult(
  db: Executor,
  orgId: string,
  clientId: string,
): Promise<ImportResult | undefined> {
  const [row] = await db
    .select({ result: assetImports.result })
    .from(assetImports)
    .where(and(eq(assetImports.orgId, orgId), eq(assetImports.clientId, clientId)));
  return row?.result;
}

/** Keyed by normalised tag. Includes retired assets, which keep their tags. */
export async function getAssetNamesByTag(
  db: Executor,
  orgId: string,
): Promise<Map<string, string>> {
  const rows = await db
    .select({ tag: assets.normalizedTagCode, name: assets.name })
    .from(assets)
    .where(eq(assets.orgId, orgId));
  return new Map(rows.map(({ tag, name }) => [tag, name]));
}

export async function insertAssets(
  tx: Executor,
  orgId: string,
  newAssets: NewAsset[],
): Promise<void> {
  // One JSON parameter: `insert().values()` blocks the event loop while it builds one per value.
  await tx.execute(sql`
    insert into ${assets}
      (org_id, id, name, category, tag_code, normalized_tag_code, code_format, serial, notes)
    select ${orgId}, * from json_to_recordset(${JSON.stringify(newAssets)}) as new_assets(
      id uuid, name text, category text, "tagCode" text, "normalizedTagCode" text,
      "codeFormat" text, serial text, notes text
    )`);
}
