import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies.ts";
import { handleError, handleUnknownRoute } from "./http/error-handler.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { createRouter } from "./http/router.ts";
import { routes } from "./routes.ts";

// Compressing a smaller response, such as a check-out's, costs more time than it saves.
const MIN_COMPRESSED_BYTES = 2048;

/** `middleware` runs before the routes. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set("trust proxy", dependencies.config.TRUST_PROXY);
  app.set("etag", false);
  app.use(
    createRequestLogger(dependencies.logger),
    helmet(),
    compression({ threshold: MIN_COMPRESSED_BYTES }),
    ...middleware,
  );
  app.use(createRouter(routes, dependencies));
  app.use(handleUnknownRoute, handleError);
  return app;
}
