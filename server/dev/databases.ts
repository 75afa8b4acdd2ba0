import { randomBytes } from "node:crypto";
import pg from "pg";
import { connectClient } from "../src/db/database.ts";
import { getDatabaseUrl } from "./environment.ts";

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    "select from pg_database where datname = $1",
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
}

/** Creates an empty database on the server of DATABASE_URL and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `pegboard_test_${randomBytes(6).toString("hex")}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(
    databaseUrl,
    `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
