import { and, desc, eq, gte, lte, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Executor } from "../../db/database.ts";
import { transactions } from "../../db/schema/transactions.ts";
import { getDayEnd, getDayStart } from "../../domain/calendar-dates.ts";
import { getOrganisation } from "../organisations/queries.ts";
import type { Transaction } from "../transactions/schemas.ts";
import { DEFAULT_PAGE_SIZE, type HistoryFilter, type HistoryQuery } from "./schemas.ts";

export interface HistoryPage {
  items: Transaction[];
  cursor: string | null;
}

function isCalendarDate(bound: string | undefined): bound is string {
  return bound !== undefined && !bound.includes("T");
}

async function resolveTimeRange(
  db: Executor,
  orgId: string,
  { from, to }: HistoryFilter,
): Promise<{ from?: string; to?: string }> {
  if (!isCalendarDate(from) && !isCalendarDate(to)) return { from, to };
  const { timeZone } = await getOrganisation(db, orgId);
  return {
    from: isCalendarDate(from) ? getDayStart(from, timeZone) : from,
    to: isCalendarDate(to) ? getDayEnd(to, timeZone) : to,
  };
}

function matchRowsAfterCursor(cursor: string): SQL {
  const [atMs, sequence] = cursor.split("_");
  return sql`(${transactions.at}, ${transactions.sequence}) < (${new Date(Number(atMs)).toISOString()}, ${sequence})`;
}

/** Returns one page, newest first. */
export async function listHistory(
  db: Executor,
  orgId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  const { asset, member, job, type, cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const { from, to } = await resolveTimeRange(db, orgId, query);
  const filter = and(
    eq(transactions.orgId, orgId),
    asset ? eq(transactions.assetId, asset) : undefined,
    job ? sql`lower(${transactions.jobNumber}) = lower(${job})` : undefined,
    type ? eq(transactions.type, type) : undefined,
    from ? gte(transactions.at, from) : undefined,
    to ? lte(transactions.at, to) : undefined,
    cursor ? matchRowsAfterCursor(cursor) : undefined,
  );

  // The extra row shows whether another page follows.
  const selectNewest = (condition?: SQL) =>
    db
      .select()
      .from(transactions)
      .where(and(filter, condition))
      .orderBy(desc(transactions.at), desc(transactions.sequence))
      .limit(limit + 1);

  // One index scan per member column: an OR of the three would sort all of the member's rows.
  const rows = await (member
    ? union(
        selectNewest(eq(transactions.actorId, member)),
        selectNewest(eq(transactions.fromMemberId, member)),
        selectNewest(eq(transactions.toMemberId, member)),
      )
        .orderBy(desc(transactions.at), desc(transactions.sequence))
        .limit(limit + 1)
    : selectNewest());

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ sequence, ...transaction }) => transaction),
    cursor: lastRow ? `${Date.parse(lastRow.at)}_${lastRow.sequence}` : null,
  };
}
