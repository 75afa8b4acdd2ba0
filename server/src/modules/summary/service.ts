import { sql, type SQL } from "drizzle-orm";
import { runInTransaction, type Database } from "../../db/database.ts";
import { getFirstRow } from "../../db/rows.ts";
import { resolveRange, type SummaryRange } from "./range.ts";
import type { AssetUsage, JobUsage, RangeQuery, Summary } from "./schemas.ts";
import {
  defineUsageTables,
  SELECT_ASSET_USAGE,
  SELECT_CATEGORY_USAGE,
  SELECT_IDLE_ASSET_COUNT,
  SELECT_JOB_USAGE,
  SELECT_MOST_USED_ASSETS,
  selectCheckOutsByDay,
} from "./usage-queries.ts";

function queryUsage<Row extends Record<string, unknown>>(
  db: Database,
  range: SummaryRange,
  query: SQL,
): Promise<Row[]> {
  return runInTransaction(db, async (tx) => {
    // Compiling this statement takes PostgreSQL longer than running it, and its sorts exceed the default work_mem.
    await tx.execute(sql`set local jit = off; set local work_mem = '64MB'`);
    const { rows } = await tx.execute(sql`${defineUsageTables(range)} ${query}`);
    return rows as Row[];
  });
}

function aggregateRows(query: SQL): SQL {
  return sql`(select coalesce(json_agg(result_row), '[]') from (${query}) as result_row)`;
}

export async function getSummary(db: Database, orgId: string, query: RangeQuery): Promise<Summary> {
  const range = await resolveRange(db, orgId, query);
  const selectSummary = sql`
    select ${aggregateRows(selectCheckOutsByDay(range))} as days,
      ${aggregateRows(SELECT_CATEGORY_USAGE)} as categories,
      ${aggregateRows(SELECT_MOST_USED_ASSETS)} as "mostUsedAssets",
      (${SELECT_IDLE_ASSET_COUNT}) as "idleAssetCount",
      ${aggregateRows(SELECT_JOB_USAGE)} as jobs`;
  return getFirstRow(await queryUsage<Summary>(db, range, selectSummary));
}

export async function listAssetUsage(
  db: Database,
  orgId: string,
  query: RangeQuery,
): Promise<AssetUsage[]> {
  return queryUsage(db, await resolveRange(db, orgId, query), SELECT_ASSET_USAGE);
}

export async function listJobUsage(
  db: Database,
  orgId: string,
  query: RangeQuery,
): Promise<JobUsage[]> {
  return queryUsage(db, await resolveRange(db, orgId, query), SELECT_JOB_USAGE);
}
