import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.ts";

// Drizzle's message lists the query parameters and pg's `detail` the row, so neither is logged.
function serializeError(error: unknown): object {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return { message: String(source) };
  const code = "code" in source ? source.code : undefined;
  return { type: source.name, message: source.message, code, stack: source.stack };
}

/** Errors are logged under the key `error`: `logger.error({ error }, "message")`. */
export function createLogger(level: Config["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
