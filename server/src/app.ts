import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies.ts";
import { handleError, handleUnknownRoute } from "./http/error-handler.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { createRouter } from "./http/router.ts";
import { routes } from "./routes.ts";

/** `middleware` runs before the routes. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set("trust proxy", dependencies.config.TRUST_PROXY);
  app.set("etag", false);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression(), ...middleware);
  app.use(createRouter(routes, dependencies));
  app.use(handleUnknownRoute, handleError);
  return app;
}
