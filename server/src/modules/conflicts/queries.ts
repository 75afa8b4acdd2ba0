import { and, desc, eq, gte, lt, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Executor } from "../../db/database.ts";
import { conflicts } from "../../db/schema/conflicts.ts";
import { transactions, type TransactionRow } from "../../db/schema/transactions.ts";
import { isReturnBy } from "../../domain/conflicts.ts";
import { NotFoundError } from "../../http/errors.ts";
import type { Transaction } from "../transactions/schemas.ts";
import type { Conflict, ConflictPage, ConflictQuery } from "./schemas.ts";

export const PAGE_SIZE = 25;

const custodyTransactions = alias(transactions, "custody_transactions");

/** True when `memberId` has returned the transaction's asset since the transaction's time. */
export async function hasReturnedAsset(
  db: Executor,
  { orgId, assetId, at }: Transaction,
  memberId: string,
): Promise<boolean> {
  const { type, actorId, fromMemberId, toMemberId } = transactions;
  const laterRows = await db
    .selectDistinct({ type, actorId, fromMemberId, toMemberId })
    .from(transactions)
    .where(
      and(
        eq(transactions.orgId, orgId),
        eq(transactions.assetId, assetId),
        gte(transactions.at, at),
        or(eq(actorId, memberId), eq(fromMemberId, memberId)),
      ),
    );
  return laterRows.some((row) => isReturnBy(row, memberId));
}

function selectConflicts(db: Executor, orgId: string, condition: SQL | undefined) {
  const { id, status, resolvedById, resolvedAt } = conflicts;
  return db
    .select({
      id,
      status,
      resolvedById,
      resolvedAt,
      rejected: transactions,
      custody: custodyTransactions,
    })
    .from(conflicts)
    .innerJoin(
      transactions,
      and(eq(transactions.orgId, orgId), eq(transactions.id, conflicts.transactionId)),
    )
    .leftJoin(
      custodyTransactions,
      and(
        eq(custodyTransactions.orgId, orgId),
        eq(custodyTransactions.clientId, sql`(${transactions.conflict} ->> 'custodyId')::uuid`),
      ),
    )
    .where(and(eq(conflicts.orgId, orgId), condition));
}

type SelectedRow = Awaited<ReturnType<typeof selectConflicts>>[number];

function toTransaction({ sequence, ...transaction }: TransactionRow): Transaction {
  return transaction;
}

async function toConflict(
  db: Executor,
  { rejected, custody, ...fields }: SelectedRow,
): Promise<Conflict> {
  const { assetId, toMemberId } = rejected;
  return {
    ...fields,
    assetId,
    transaction: toTransaction(rejected),
    custodyTransaction: custody && toTransaction(custody),
    isReturned: toMemberId !== null && (await hasReturnedAsset(db, rejected, toMemberId)),
  };
}

export async function getConflict(
  db: Executor,
  orgId: string,
  conflictId: string,
): Promise<Conflict> {
  const [row] = await selectConflicts(db, orgId, eq(conflicts.id, conflictId));
  if (!row) throw new NotFoundError("conflict", conflictId);
  return toConflict(db, row);
}

export async function listConflicts(
  db: Executor,
  orgId: string,
  { status = "open", cursor }: ConflictQuery,
): Promise<ConflictPage> {
  const hasStatus = eq(conflicts.status, status);
  const isAfterCursor = cursor ? lt(transactions.sequence, Number(cursor)) : undefined;
  // The extra row shows whether another page follows.
  const rows = await selectConflicts(db, orgId, and(hasStatus, isAfterCursor))
    .orderBy(desc(transactions.sequence))
    .limit(PAGE_SIZE + 1);

  // One at a time, so that a page takes one pooled connection.
  const items: Conflict[] = [];
  for (const row of rows.slice(0, PAGE_SIZE)) items.push(await toConflict(db, row));

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items,
    cursor: lastRow ? String(lastRow.rejected.sequence) : null,
    totalCount: await db.$count(conflicts, and(eq(conflicts.orgId, orgId), hasStatus)),
  };
}
