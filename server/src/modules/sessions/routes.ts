import { defineRoute } from "../../http/route.ts";
import { identitySchema, refreshTokenBodySchema, sessionSchema } from "./schemas.ts";
import { endSession, getIdentity, refreshSession } from "./service.ts";

export const sessionRoutes = [
  defineRoute({
    method: "get",
    path: "/me",
    summary: "Get the caller and their organisation",
    access: ["admin", "member", "kiosk"],
    response: identitySchema,
    handle: ({ auth }, { db }) => getIdentity(db, auth),
  }),
  defineRoute({
    method: "post",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for new tokens",
    access: "public",
    body: refreshTokenBodySchema,
    response: sessionSchema,
    handle: ({ body }, dependencies) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: "post",
    path: "/auth/logout",
    summary: "End the session of a refresh token",
    access: "public",
    body: refreshTokenBodySchema,
    handle: ({ body }, dependencies) => endSession(dependencies, body.refreshToken),
  }),
];
