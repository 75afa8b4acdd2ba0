import { defineRoute } from "../../http/route.ts";
import { createListSchema } from "../../http/schemas.ts";
import { transactionSchema } from "../transactions/schemas.ts";
import { historyQuerySchema } from "./schemas.ts";
import { listHistory } from "./service.ts";

export const historyRoutes = [
  defineRoute({
    method: "get",
    path: "/history",
    summary: "List transactions, newest first",
    access: ["admin", "member"],
    query: historyQuerySchema,
    response: createListSchema(transactionSchema),
    handle: ({ auth, query }, { db }) => listHistory(db, auth.orgId, query),
  }),
];
