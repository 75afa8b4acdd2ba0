import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { connectClient } from "./database.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../drizzle", import.meta.url));

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Processes that start together migrate one at a time. Ending the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('pegboard_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
