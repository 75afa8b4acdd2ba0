import { defineRoute } from "../../http/route.ts";
import { createSyncPageSchema, sinceQuerySchema } from "../../http/schemas.ts";
import { listMembers } from "./queries.ts";
import { memberSchema } from "./schemas.ts";

export const memberRoutes = [
  defineRoute({
    method: "get",
    path: "/members",
    summary: "List the members changed since a cursor",
    access: ["admin", "member", "kiosk"],
    query: sinceQuerySchema,
    response: createSyncPageSchema(memberSchema),
    handle: ({ auth, query }, { db }) => listMembers(db, auth, query.since),
  }),
];
