import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";
import type { Config } from "../config.ts";
import type { Dependencies } from "../dependencies.ts";
import type { AuthByRole, Role } from "../modules/sessions/auth.ts";

/** The roles whose access token the route accepts. A "public" route takes no access token. */
type Access = "public" | readonly Role[];

interface RouteInput<RouteAccess extends Access, Params, Query, Body, KeyAuth> {
  auth: RouteAccess extends readonly Role[] ? AuthByRole[RouteAccess[number]] : KeyAuth;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
  KeyAuth = unknown,
> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  access: RouteAccess;
  /** For a "public" route that takes a key of its own. It runs before validation, and its result is `auth`. */
  authenticate?: (request: Request, dependencies: Dependencies) => Promise<KeyAuth>;
  /** The route is mounted only when this returns true. */
  isEnabled?: (config: Config) => boolean;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Parses a multipart body, after authentication: the part `file` and the text fields of `body`. */
  multipartParser?: RequestHandler;
  /** Defaults to 200, or to 204 when the route has no response body. */
  status?: number;
  /** The schema of the JSON that `handle` returns. */
  response?: z.ZodType<Result>;
  /** Set instead of `response` when `handle` writes a response of this media type itself. */
  responseMediaType?: string;
  handle(
    input: RouteInput<RouteAccess, Params, Query, Body, KeyAuth>,
    dependencies: Dependencies,
  ): Promise<NoInfer<Result>>;
}

/** One definition gives the route's validation, its handler's types and its OpenAPI operation. */
export function defineRoute<
  const RouteAccess extends Access,
  Params,
  Query,
  Body,
  Result = void,
  KeyAuth = undefined,
>(route: Route<RouteAccess, Params, Query, Body, Result, KeyAuth>): Route {
  return route as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.responseMediaType ? 200 : 204);
}
