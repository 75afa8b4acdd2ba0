import { sql } from "drizzle-orm";
import {
  customType,
  foreignKey,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from "drizzle-orm/pg-core";

/** Converts PostgreSQL's "2027-05-03 12:00:00.5+00". Slicing a UTC value is several times faster than `Date`. */
function toIsoString(value: string): string {
  if (!value.endsWith("+00")) return new Date(value).toISOString();
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, "0")}Z`;
}

/** A `timestamptz` that reads and writes the ISO strings which the domain and the API use. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: toIsoString,
});

/** A PostgreSQL transaction id. `openSyncWindow` compares it with a client's cursor. */
export const xid8 = customType<{ data: string }>({ dataType: () => "xid8" });

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const NOW = sql`now()`;
export const CURRENT_XID = sql`pg_current_xact_id()`;

/** A foreign key that includes `orgId`, so that a row cannot refer to another organisation's row. */
export function referenceWithinOrg(
  name: string,
  columns: [orgId: AnyPgColumn, id: AnyPgColumn],
  target: { orgId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.orgId, target.id] });
}
