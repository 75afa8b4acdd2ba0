import { index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { CONFLICT_STATUSES } from "../../domain/conflicts.ts";
import { isoTimestamp, referenceWithinOrg } from "../columns.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";
import { transactions } from "./transactions.ts";

/** An admin's decision about a rejected transaction. */
export const conflicts = pgTable(
  "conflicts",
  {
    ...entityColumns,
    transactionId: uuid().notNull(),
    status: text({ enum: CONFLICT_STATUSES }).notNull().default("open"),
    resolvedById: uuid(),
    resolvedAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg(
      "conflicts_transaction_fk",
      [table.orgId, table.transactionId],
      transactions,
    ),
    referenceWithinOrg("conflicts_resolver_fk", [table.orgId, table.resolvedById], members),
    unique("conflicts_transaction_key").on(table.transactionId),
    index("conflicts_status_index").on(table.orgId, table.status),
  ],
);
