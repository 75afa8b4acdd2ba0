import { promisify } from "node:util";
import express, { type Request, type RequestHandler, type Router } from "express";
import type { Dependencies } from "../dependencies.ts";
import { MAX_JSON_BODY_BYTES } from "../domain/limits.ts";
import { authenticateToken, getBearerToken } from "../modules/sessions/auth.ts";
import { ForbiddenError, UnauthorizedError } from "./errors.ts";
import { getSuccessStatus, type Route } from "./route.ts";
import { parseInput } from "./validation.ts";

const jsonParser = express.json({ limit: MAX_JSON_BODY_BYTES });

async function authorizeRequest(
  { access, authenticate }: Route,
  request: Request,
  dependencies: Dependencies,
): Promise<unknown> {
  if (access === "public") return authenticate?.(request, dependencies);

  const accessToken = getBearerToken(request);
  if (!accessToken)
    throw new UnauthorizedError("Authorization header with a Bearer token is required");
  const auth = await authenticateToken(dependencies, accessToken);
  if (!access.includes(auth.role))
    throw new ForbiddenError(`role ${auth.role} is not one of ${access.join(", ")}`);
  return auth;
}

function createHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const readBody = promisify(route.multipartParser ?? jsonParser);

  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    const auth = await authorizeRequest(route, request, dependencies);
    const params = route.params && parseInput(route.params, request.params, "path");
    const query = route.query && parseInput(route.query, request.query, "query");
    await readBody(request, response);
    const body = route.body && parseInput(route.body, request.body ?? {}, "body");

    response.status(getSuccessStatus(route));
    const result = await route.handle(
      { auth, params, query, body, request, response },
      dependencies,
    );
    if (route.response) response.json(result);
    else if (!route.responseMediaType) response.end();
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = express.Router();
  for (const route of routes) {
    const isEnabled = route.isEnabled?.(dependencies.config) ?? true;
    if (isEnabled) router[route.method](route.path, createHandler(route, dependencies));
  }
  return router;
}
