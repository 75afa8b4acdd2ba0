import { runInTransaction } from "../../db/database.ts";
import { assetImports } from "../../db/schema/asset-imports.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { getRemainingAssetCapacity } from "../organisations/capacity.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import { planImport } from "./import-plan.ts";
import { findImportResult, getAssetNamesByTag, insertAssets } from "./queries.ts";
import { readFileInSubprocess } from "./reader-subprocess.ts";
import type { ImportBody, ImportResult } from "./schemas.ts";

export async function importAssets(
  { db, changes }: Dependencies,
  orgId: string,
  file: Buffer,
  { clientId, dryRun, ...options }: ImportBody,
): Promise<ImportResult> {
  const { layout, rows } = await readFileInSubprocess(file, options);
  if (layout.mapping.name === undefined) {
    const message = "file has no name column: add the header Name, or set mapping.name";
    throw new ApiError(422, "missing_name_column", message);
  }

  const importResult = await runInTransaction(db, async (tx) => {
    const organisation = await lockOrganisation(tx, orgId);
    const previousResult = await findImportResult(tx, orgId, clientId);
    if (previousResult) return previousResult;

    const { newAssets, rowResults } = planImport(
      rows,
      await getAssetNamesByTag(tx, orgId),
      await getRemainingAssetCapacity(tx, organisation),
    );
    const createdCount = newAssets.length;
    const result = { createdCount, skippedCount: rows.length - createdCount, rowResults, layout };
    if (dryRun) return { ...result, rowResults: rowResults.map(({ assetId, ...row }) => row) };

    if (createdCount > 0) {
      await insertAssets(tx, orgId, newAssets);
      await tx.insert(assetImports).values({ orgId, clientId, result });
    }
    return result;
  });
  if (!dryRun) changes.publish(orgId, ["assets"]);
  return importResult;
}
