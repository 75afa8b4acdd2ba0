import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { listConflicts } from "./queries.ts";
import {
  conflictPageSchema,
  conflictQuerySchema,
  conflictSchema,
  settlementBodySchema,
} from "./schemas.ts";
import { settleConflict } from "./service.ts";

export const conflictRoutes = [
  defineRoute({
    method: "get",
    path: "/conflicts",
    summary: "List conflicts, newest first",
    access: ["admin"],
    query: conflictQuerySchema,
    response: conflictPageSchema,
    handle: ({ auth, query }, { db }) => listConflicts(db, auth.orgId, query),
  }),
  defineRoute({
    method: "patch",
    path: "/conflicts/:id",
    summary: "Dismiss a conflict, or give its asset to the member",
    access: ["admin"],
    params: idParamsSchema,
    body: settlementBodySchema,
    response: conflictSchema,
    handle: ({ auth, params, body }, dependencies) =>
      settleConflict(dependencies, auth, params.id, body),
  }),
];
