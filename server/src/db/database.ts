import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";
import { ConfigError } from "../config.ts";

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs statements: the pool, or one connection inside `runInTransaction`. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection is an unhandled "error" event that ends the process.
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ error }, "database connection lost")),
  );
  pool.on("error", () => logger.info("idle database connection removed from the pool"));
  return drizzle(pool, { casing: "snake_case" });
}

/** Opens one connection outside the pool. The caller ends it. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        "Start PostgreSQL or set DATABASE_URL to postgres://user:password@host:port/database.",
    );
  }
}

// One executor per pooled connection, so that its prepared queries are built only once.
const executorsByClient = new WeakMap<pg.PoolClient, Executor>();

/** Commits when `operation` resolves and rolls back when it throws. */
export async function runInTransaction<T>(
  db: Database,
  operation: (tx: Executor) => Promise<T>,
): Promise<T> {
  const client = await db.$client.connect();
  const executor = executorsByClient.get(client) ?? drizzle(client, { casing: "snake_case" });
  executorsByClient.set(client, executor);
  try {
    return await executor.transaction(() => operation(executor));
  } finally {
    client.release();
  }
}
