import { createTemporaryDatabase, dropDatabase } from "../dev/databases.ts";
import { DEV_ENVIRONMENT } from "../dev/environment.ts";
import { spawnServer } from "../dev/server-process.ts";
import { startSmtpSink, type CapturedEmail } from "../dev/smtp-sink.ts";
import { parseConfig } from "../src/config.ts";
import { closeDependencies, createDependencies } from "../src/dependencies.ts";
import { createLogger } from "../src/logger.ts";
import { startServer } from "../src/server.ts";

async function startTestServer() {
  const emails: CapturedEmail[] = [];
  const logLines: string[] = [];
  const captureEmail = (email) => emails.push(email);
  let sink = await startSmtpSink(captureEmail);

  const environment = {
    DATABASE_URL: await createTemporaryDatabase(),
    SMTP_URL: sink.url,
    PORT: "0",
  };
  const logger = createLogger("info", {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const dependencies = createDependencies(
    parseConfig({ ...DEV_ENVIRONMENT, ...environment }),
    logger,
  );
  const server = await startServer(dependencies);

  return {
    url: `http://127.0.0.1:${server.port}`,
    dependencies,
    db: dependencies.db,
    emails,
    logLines,
    /** Starts the production entry point, scheduler included, on the same database. The caller stops it. */
    spawnProcess: (overrides = {}) => spawnServer({ ...environment, ...overrides }),
    stopSmtp: () => sink.stop(),
    async restartSmtp() {
      sink = await startSmtpSink(captureEmail, sink.port);
    },
    async stop() {
      await server.stop();
      await closeDependencies(dependencies);
      await sink.stop();
      await dropDatabase(environment.DATABASE_URL);
    },
  };
}

/** Each test file gets its own database, SMTP sink and server. Jobs run only when a test calls `runJobs`. */
export const testServer = await startTestServer();
