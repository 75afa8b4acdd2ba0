import { defineRoute } from "../../http/route.ts";
import { createListSchema, createSyncPageSchema, sinceQuerySchema } from "../../http/schemas.ts";
import { listReservations } from "./queries.ts";
import { cancellationBodySchema, reservationBodySchema, reservationSchema } from "./schemas.ts";
import { cancelReservations, createReservations } from "./service.ts";

export const reservationRoutes = [
  defineRoute({
    method: "get",
    path: "/reservations",
    summary: "List the active and recent reservations, or those changed since a cursor",
    access: ["admin", "member", "kiosk"],
    query: sinceQuerySchema,
    response: createSyncPageSchema(reservationSchema),
    handle: ({ auth, query }, { db }) => listReservations(db, auth.orgId, query.since),
  }),
  defineRoute({
    method: "post",
    path: "/reservations",
    summary: "Reserve every one of the assets, or none",
    access: ["admin", "member"],
    body: reservationBodySchema,
    status: 201,
    response: createListSchema(reservationSchema),
    handle: async ({ auth, body }, dependencies) => ({
      items: await createReservations(dependencies, auth, body),
      cursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/reservations/cancel",
    summary: "Cancel reservations, or release the rest of those already used",
    access: ["admin", "member"],
    body: cancellationBodySchema,
    response: createListSchema(reservationSchema),
    handle: async ({ auth, body }, dependencies) => ({
      items: await cancelReservations(dependencies, auth, body.reservationIds),
      cursor: null,
    }),
  }),
];
