import { sql, type Column, type SQL } from "drizzle-orm";
import type { Executor } from "./database.ts";
import { getFirstRow } from "./rows.ts";

const CURSOR_PATTERN = /^(?<epoch>[0-9a-f]{12})\.(?<xid>[1-9]\d{0,17})$/;

export interface SyncWindow {
  /** The value of `since` for the client's next request. */
  cursor: string;
  /** True when `since` was missing or unusable: the client replaces its copy. */
  isFullSync: boolean;
  /** Matches the rows written since `since`. Undefined in a full sync. */
  condition: SQL | undefined;
}

/**
 * Call this before selecting the rows. The cursor is the oldest transaction id still running, so a
 * row that commits late is returned next time; a sequence or timestamp cursor would skip it.
 *
 * A cursor is valid within one epoch. The epoch changes when PostgreSQL restarts or a dump is
 * restored, because transaction ids may then differ, and with `variant`, which names any caller
 * property that changes the fields of the rows.
 */
export async function openSyncWindow(
  db: Executor,
  table: { syncXid: Column },
  since = "",
  variant = "",
): Promise<SyncWindow> {
  const { rows } = await db.execute<{ epoch: string; xid: string }>(sql`
    select
      left(md5(concat(extract(epoch from pg_postmaster_start_time()), 'assets'::regclass::oid, ${variant}::text)), 12) as epoch,
      pg_snapshot_xmin(pg_current_snapshot())::text as xid`);
  const current = getFirstRow(rows);
  const cursor = `${current.epoch}.${current.xid}`;

  const previous = CURSOR_PATTERN.exec(since)?.groups;
  if (previous?.epoch !== current.epoch) return { cursor, isFullSync: true, condition: undefined };

  // The upper bound excludes restored rows, which carry another cluster's higher transaction ids.
  const condition = sql`${table.syncXid} >= ${previous.xid}::xid8 and ${table.syncXid} < pg_snapshot_xmax(pg_current_snapshot())`;
  return { cursor, isFullSync: false, condition };
}
