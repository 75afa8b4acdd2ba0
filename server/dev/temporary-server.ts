import { createTemporaryDatabase, dropDatabase } from "./databases.ts";
import { seedDatabase } from "./seed/seed-database.ts";
import { spawnServer } from "./server-process.ts";

// Runs the dev entry point for the end-to-end tests, on a seeded database that is dropped afterwards.

const databaseUrl = await createTemporaryDatabase();
try {
  await seedDatabase(databaseUrl);
  const server = await spawnServer({ DATABASE_URL: databaseUrl }, "dev/main.ts");
  console.log(`API at ${server.url}`);

  await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  await server.stop();
} finally {
  await dropDatabase(databaseUrl);
}
