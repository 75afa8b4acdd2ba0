import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { createPlaceholders, definePreparedQuery } from "../../db/prepared-query.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { assets, type AssetRow } from "../../db/schema/assets.ts";
import { conflicts } from "../../db/schema/conflicts.ts";
import { transactions } from "../../db/schema/transactions.ts";
import type { ConflictDetails } from "../../domain/action-rules.ts";
import { applyTransaction, type TransactionInput } from "../../domain/transactions.ts";
import { transactionColumns } from "./queries.ts";
import type { Transaction } from "./schemas.ts";

// Every function here needs `asset` to come from `lockAsset` in the same database transaction.

export interface TransactionEntry extends TransactionInput {
  actorId: string | null;
  notes?: string | null;
  viaKiosk?: boolean;
}

const insertRow = definePreparedQuery((db) =>
  db
    .insert(transactions)
    .values(
      createPlaceholders([
        "orgId",
        "clientId",
        "assetId",
        "type",
        "actorId",
        "fromMemberId",
        "toMemberId",
        "jobNumber",
        "notes",
        "dueAt",
        "lat",
        "lng",
        "viaKiosk",
        "at",
        "conflict",
      ]),
    )
    .returning(transactionColumns)
    .prepare("insert_transaction"),
);

const updateAssetState = definePreparedQuery((db) =>
  db
    .update(assets)
    .set(
      createPlaceholders([
        "status",
        "statusChangedAt",
        "holderId",
        "jobNumber",
        "dueAt",
        "custodyId",
        "custodyAt",
        "lastLat",
        "lastLng",
        "lastLocAt",
      ]),
    )
    .where(matchRow(assets, sql.placeholder("orgId"), sql.placeholder("id")))
    .prepare("update_asset_state"),
);

async function insertTransaction(
  tx: Executor,
  asset: AssetRow,
  entry: TransactionEntry,
  conflict: ConflictDetails | null,
): Promise<Transaction> {
  const defaults = {
    toMemberId: null,
    jobNumber: null,
    notes: null,
    dueAt: null,
    lat: null,
    lng: null,
    viaKiosk: false,
  };
  const fromMemberId = conflict ? null : asset.holderId;
  return getFirstRow(
    await insertRow(tx).execute({
      ...defaults,
      ...entry,
      orgId: asset.orgId,
      assetId: asset.id,
      fromMemberId,
      conflict,
    }),
  );
}

function normalizeEntry(asset: AssetRow, entry: TransactionEntry): TransactionEntry {
  // Latency varies between requests, so a corrected time can fall just before the custody change that it follows.
  const precedesCustody =
    entry.type !== "damage" && asset.custodyAt !== null && entry.at < asset.custodyAt;
  const at = precedesCustody && asset.custodyAt ? asset.custodyAt : entry.at;
  if (entry.type === "check_out") return { ...entry, at };
  // Later transactions carry the check-out's job number, so that a job's history shows the returns too.
  return { ...entry, at, jobNumber: asset.jobNumber, dueAt: asset.dueAt };
}

/** Adds `entry` to the history and applies it to the asset. It checks no rule. */
export async function appendTransaction(
  tx: Executor,
  asset: AssetRow,
  entry: TransactionEntry,
): Promise<{ transaction: Transaction; asset: AssetRow }> {
  const transaction = await insertTransaction(tx, asset, normalizeEntry(asset, entry), null);
  const updatedAsset = applyTransaction(asset, transaction);
  await updateAssetState(tx).execute(updatedAsset);
  return { transaction, asset: updatedAsset };
}

/** Adds the rejected `entry` to the history and opens a conflict. The asset does not change. */
export async function appendConflict(
  tx: Executor,
  asset: AssetRow,
  entry: TransactionEntry,
  details: ConflictDetails,
): Promise<Transaction> {
  const transaction = await insertTransaction(tx, asset, entry, details);
  await tx.insert(conflicts).values({ orgId: asset.orgId, transactionId: transaction.id });
  return transaction;
}

/** Appends a transaction that no device requested, at the current time, and returns the updated asset. */
export async function appendServerTransaction(
  tx: Executor,
  asset: AssetRow,
  entry: Omit<TransactionEntry, "clientId" | "at">,
): Promise<AssetRow> {
  const result = await appendTransaction(tx, asset, {
    ...entry,
    clientId: randomUUID(),
    at: new Date().toISOString(),
  });
  return result.asset;
}

export async function checkInIfHeld(
  tx: Executor,
  asset: AssetRow,
  actorId: string,
): Promise<AssetRow> {
  return asset.holderId === null
    ? asset
    : appendServerTransaction(tx, asset, { type: "check_in", actorId });
}
