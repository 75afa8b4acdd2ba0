import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { createApp } from "./app.ts";
import { applyMigrations } from "./db/migrations.ts";
import type { Dependencies } from "./dependencies.ts";
import { startSocketServer } from "./modules/realtime/socket-server.ts";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s idle timeout of common proxies, which otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  stop: () => Promise<void>;
}

/** Migrates the database, then serves the HTTP API and the WebSocket. */
export async function startServer(
  dependencies: Dependencies,
  middleware?: RequestHandler[],
): Promise<RunningServer> {
  const { config } = dependencies;
  await applyMigrations(config.DATABASE_URL);

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies, middleware),
  );
  httpServer.listen(config.PORT, config.HOST);
  await once(httpServer, "listening");
  const socketServer = await startSocketServer(httpServer, dependencies);

  async function stop(): Promise<void> {
    // A keep-alive connection becomes idle only after its last response.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(httpServer.close(), "close"), socketServer.stop()]);
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
  }

  return { port: (httpServer.address() as AddressInfo).port, stop };
}
