import { and, DrizzleQueryError, eq, type Column, type Placeholder, type SQL } from "drizzle-orm";
import pg from "pg";

/** The condition for one row of one organisation. Another organisation's `id` matches nothing. */
export function matchRow(
  table: { orgId: Column; id: Column },
  orgId: string | Placeholder,
  id: string | Placeholder,
): SQL | undefined {
  return and(eq(table.orgId, orgId), eq(table.id, id));
}

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getFirstRow<T>([row]: T[]): T {
  if (row === undefined) throw new Error("statement returned 0 rows, expected at least 1");
  return row;
}

/** Returns the name of the constraint that a failed statement violated, if it violated one. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError
    ? error.cause.constraint
    : undefined;
}
