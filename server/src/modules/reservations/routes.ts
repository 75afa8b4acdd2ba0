import { defineRoute } from "../../http/route.ts";
import { createSyncPageSchema, sinceQuerySchema } from "../../http/schemas.ts";
import { listReservations } from "./queries.ts";
import { reservationSchema } from "./schemas.ts";

export const reservationRoutes = [
  defineRoute({
    method: "get",
    path: "/reservations",
    summary: "List the reservations changed since a cursor",
    access: ["admin", "member", "kiosk"],
    query: sinceQuerySchema,
    response: createSyncPageSchema(reservationSchema),
    handle: ({ auth, query }, { db }) => listReservations(db, auth.orgId, query.since),
  }),
];
