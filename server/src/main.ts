import { ConfigError, parseConfig } from "./config.ts";
import { createDependencies } from "./dependencies.ts";
import { startProcess } from "./lifecycle.ts";
import { createLogger } from "./logger.ts";

try {
  const config = parseConfig(process.env);
  await startProcess(createDependencies(config, createLogger(config.LOG_LEVEL)));
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
