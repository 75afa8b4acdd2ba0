import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { transactions } from "../../db/schema/transactions.ts";
import type { Transaction } from "./schemas.ts";

const { sequence, ...publicColumns } = getTableColumns(transactions);

/** The columns that make up a `Transaction`. */
export const transactionColumns = publicColumns;

const selectByClientId = definePreparedQuery((db) =>
  db
    .select(transactionColumns)
    .from(transactions)
    .where(
      and(
        eq(transactions.orgId, sql.placeholder("orgId")),
        eq(transactions.clientId, sql.placeholder("clientId")),
      ),
    )
    .prepare("select_transaction"),
);

export async function findTransactionByClientId(
  db: Executor,
  orgId: string,
  clientId: string,
): Promise<Transaction | undefined> {
  const [transaction] = await selectByClientId(db).execute({ orgId, clientId });
  return transaction;
}
