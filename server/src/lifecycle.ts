import type { RequestHandler } from "express";
import { closeDependencies, type Dependencies } from "./dependencies.ts";
import { startScheduler } from "./jobs/scheduler.ts";
import { startServer } from "./server.ts";

/** Starts the server and the scheduled jobs, stops them on SIGTERM or SIGINT, and returns the port. */
export async function startProcess(
  dependencies: Dependencies,
  middleware?: RequestHandler[],
): Promise<number> {
  const { logger, config } = dependencies;
  const server = await startServer(dependencies, middleware);
  const scheduler = startScheduler(dependencies);

  const firstSignal = new Promise<NodeJS.Signals>((resolve) =>
    process.on("SIGTERM", resolve).on("SIGINT", resolve),
  );
  void firstSignal.then(async (signal) => {
    logger.info({ signal }, "shutting down");
    await Promise.all([server.stop(), scheduler.stop()]);
    await closeDependencies(dependencies);
    process.exit(0);
  });

  logger.info({ host: config.HOST, port: server.port }, "listening");
  return server.port;
}
