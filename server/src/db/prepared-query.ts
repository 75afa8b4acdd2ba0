import { sql, type SQL } from "drizzle-orm";
import type { Executor } from "./database.ts";

/** Builds a frequently run query once per executor, because building SQL costs more than running it. */
export function definePreparedQuery<T>(prepareQuery: (db: Executor) => T): (db: Executor) => T {
  const queriesByExecutor = new WeakMap<Executor, T>();
  return (db) => {
    const query = queriesByExecutor.get(db) ?? prepareQuery(db);
    queriesByExecutor.set(db, query);
    return query;
  };
}

/** Returns `{ name: placeholder }` for each name, for `values()` or `set()` of a prepared query. */
export function createPlaceholders<const Name extends string>(
  names: readonly Name[],
): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<
    Name,
    SQL
  >;
}
