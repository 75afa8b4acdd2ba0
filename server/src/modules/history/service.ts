import type { Executor } from "../../db/database.ts";
import { getDayEnd, getDayStart } from "../../domain/calendar-dates.ts";
import { getOrganisation } from "../organisations/queries.ts";
import type { Transaction } from "../transactions/schemas.ts";
import { selectPage, type PageFilter } from "./queries.ts";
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

function parseCursor(cursor: string | undefined): Pick<PageFilter, "cursorAt" | "cursorSequence"> {
  if (!cursor) return {};
  const [atMs, cursorSequence] = cursor.split("_");
  return { cursorAt: new Date(Number(atMs)).toISOString(), cursorSequence };
}

/** Returns one page, newest first. */
export async function listHistory(
  db: Executor,
  orgId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const filter = {
    ...query,
    ...(await resolveTimeRange(db, orgId, query)),
    ...parseCursor(query.cursor),
  };
  // The extra row shows whether another page follows.
  const rows = await selectPage(db, orgId, filter, limit + 1);

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ transaction }) => transaction),
    cursor: lastRow ? `${Date.parse(lastRow.transaction.at)}_${lastRow.sequence}` : null,
  };
}
