import { and, eq, inArray } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { conflicts } from "../../db/schema/conflicts.ts";
import { damageReports } from "../../db/schema/damage-reports.ts";
import { organisationDeletions, organisations } from "../../db/schema/organisations.ts";
import { transactions } from "../../db/schema/transactions.ts";
import type { Dependencies } from "../../dependencies.ts";

export const PURGE_BATCH_SIZE = 10_000;

/** Returns the number of transactions deleted. */
async function deleteHistoryBatch(tx: Executor, orgId: string): Promise<number> {
  for (const table of [conflicts, damageReports])
    await tx.delete(table).where(eq(table.orgId, orgId));

  const isInOrganisation = eq(transactions.orgId, orgId);
  const batch = await tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(isInOrganisation)
    .limit(PURGE_BATCH_SIZE);
  const batchIds = batch.map(({ id }) => id);
  await tx.delete(transactions).where(and(isInOrganisation, inArray(transactions.id, batchIds)));
  return batch.length;
}

/**
 * Erases one batch of each deleted organisation's history, and the organisation with its last batch.
 *
 * PostgreSQL checks foreign keys row by row. One cascade over a large history would delay every
 * other job, and hold back every organisation's sync cursor, until it ended.
 */
export function purgeDeletedOrganisations({ db }: Dependencies): Promise<void> {
  return runInTransaction(db, async (tx) => {
    const deletions = await tx
      .select()
      .from(organisationDeletions)
      .for("update", { skipLocked: true });
    for (const { orgId } of deletions) {
      if ((await deleteHistoryBatch(tx, orgId)) < PURGE_BATCH_SIZE)
        await tx.delete(organisations).where(eq(organisations.id, orgId));
    }
  });
}
