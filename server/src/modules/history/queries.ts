import { and, desc, eq, gte, lte, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Executor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { transactions } from "../../db/schema/transactions.ts";
import { transactionColumns } from "../transactions/queries.ts";
import type { Transaction } from "../transactions/schemas.ts";
import type { HistoryFilter } from "./schemas.ts";

/** `from` and `to` are times. The cursor fields are those of the previous page's last row. */
export type PageFilter = HistoryFilter & { cursorAt?: string; cursorSequence?: string };

const { at, sequence, actorId, fromMemberId, toMemberId } = transactions;
const { placeholder } = sql;

const CONDITIONS = {
  asset: eq(transactions.assetId, placeholder("asset")),
  job: sql`lower(${transactions.jobNumber}) = lower(${placeholder("job")})`,
  type: eq(transactions.type, placeholder("type")),
  from: gte(at, placeholder("from")),
  to: lte(at, placeholder("to")),
  cursorAt: sql`(${at}, ${sequence}) < (${placeholder("cursorAt")}, ${placeholder("cursorSequence")})`,
  // Applied as a union, in `preparePageQuery`.
  member: undefined,
};

type FilterName = keyof typeof CONDITIONS;
const FILTER_NAMES = Object.keys(CONDITIONS) as FilterName[];

function preparePageQuery(db: Executor, queryName: string, filterNames: FilterName[]) {
  const conditions = [
    eq(transactions.orgId, placeholder("orgId")),
    ...filterNames.map((name) => CONDITIONS[name]),
  ];
  const selectNewest = (memberCondition?: SQL) =>
    db
      .select({ transaction: transactionColumns, sequence })
      .from(transactions)
      .where(and(...conditions, memberCondition))
      .orderBy(desc(at), desc(sequence))
      .limit(placeholder("limit"));
  if (!filterNames.includes("member")) return selectNewest().prepare(queryName);

  // One index scan per member column: an OR of the three would sort all of the member's rows.
  const member = placeholder("member");
  return union(
    selectNewest(eq(actorId, member)),
    selectNewest(eq(fromMemberId, member)),
    selectNewest(eq(toMemberId, member)),
  )
    .orderBy(desc(at), desc(sequence))
    .limit(placeholder("limit"))
    .prepare(queryName);
}

// One prepared query per combination of filters, so that each gets the plan for its own index.
const getPageQueries = definePreparedQuery(
  () => new Map<string, ReturnType<typeof preparePageQuery>>(),
);

export function selectPage(
  db: Executor,
  orgId: string,
  filter: PageFilter,
  limit: number,
): Promise<{ transaction: Transaction; sequence: number }[]> {
  const filterNames = FILTER_NAMES.filter((name) => filter[name]);
  const queryName = ["select_history", ...filterNames].join("_");
  const queriesByName = getPageQueries(db);
  const query = queriesByName.get(queryName) ?? preparePageQuery(db, queryName, filterNames);
  queriesByName.set(queryName, query);
  return query.execute({ ...filter, orgId, limit });
}
