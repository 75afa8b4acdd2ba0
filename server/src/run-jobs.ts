import { ConfigError, parseConfig } from "./config.ts";
import { applyMigrations } from "./db/migrations.ts";
import { closeDependencies, createDependencies } from "./dependencies.ts";
import { runJobs } from "./jobs/jobs.ts";
import { createLogger } from "./logger.ts";

try {
  const config = parseConfig(process.env);
  await applyMigrations(config.DATABASE_URL);
  const dependencies = createDependencies(config, createLogger(config.LOG_LEVEL));
  const hasSucceeded = await runJobs(dependencies);
  await closeDependencies(dependencies);
  process.exitCode = hasSucceeded ? 0 : 1;
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
