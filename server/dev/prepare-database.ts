import { ConfigError } from "../src/config.ts";
import { createDatabaseIfMissing } from "./databases.ts";
import { getDatabaseUrl } from "./environment.ts";
import { seedDatabase } from "./seed/seed-database.ts";

try {
  await createDatabaseIfMissing(getDatabaseUrl());
  await seedDatabase(getDatabaseUrl());
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
