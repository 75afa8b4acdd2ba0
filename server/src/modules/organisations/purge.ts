import { and, eq, inArray } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { conflicts } from "../../db/schema/conflicts.ts";
import { damagePhotos, damageReports } from "../../db/schema/damage-reports.ts";
import { organisationDeletions, organisations } from "../../db/schema/organisations.ts";
import { transactions } from "../../db/schema/transactions.ts";
import type { Dependencies } from "../../dependencies.ts";

export const PURGE_BATCH_SIZE = 5000;

/** Erases one batch of history, and the organisation with its last batch. Returns false when none is due. */
async function purgeNextBatch(tx: Executor): Promise<boolean> {
  const [deletion] = await tx
    .select()
    .from(organisationDeletions)
    .limit(1)
    .for("update", { skipLocked: true });
  if (!deletion) return false;
  const { orgId } = deletion;

  // These rows refer to transactions.
  for (const table of [conflicts, damagePhotos, damageReports])
    await tx.delete(table).where(eq(table.orgId, orgId));

  const isInOrganisation = eq(transactions.orgId, orgId);
  const batch = await tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(isInOrganisation)
    .orderBy(transactions.at)
    .limit(PURGE_BATCH_SIZE);
  const batchIds = batch.map(({ id }) => id);
  await tx.delete(transactions).where(and(isInOrganisation, inArray(transactions.id, batchIds)));

  if (batch.length < PURGE_BATCH_SIZE)
    await tx.delete(organisations).where(eq(organisations.id, orgId));
  return true;
}

/**
 * Works in batches because PostgreSQL checks foreign keys row by row: one cascade over a large
 * history would run for minutes, and hold back every organisation's sync cursor until it ended.
 */
export async function purgeDeletedOrganisations(
  { db }: Dependencies,
  _now?: Date,
  signal?: AbortSignal,
): Promise<void> {
  let hasMore = true;
  while (hasMore && !signal?.aborted) hasMore = await runInTransaction(db, purgeNextBatch);
}
