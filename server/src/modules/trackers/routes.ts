import { defineRoute } from "../../http/route.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { authenticateIngestKey, createIngestKey, getIngestKeyStatus } from "./ingest-keys.ts";
import { recordPing } from "./pings.ts";
import { listTrackers } from "./queries.ts";
import {
  ingestKeyQuerySchema,
  ingestKeyStatusSchema,
  linkTrackerBodySchema,
  newIngestKeySchema,
  pingBodySchema,
  relinkTrackerBodySchema,
  trackerSchema,
} from "./schemas.ts";
import { linkTracker, relinkTracker, removeTracker } from "./service.ts";
import { convertTraccarPosition, traccarBodySchema } from "./traccar.ts";

export const trackerRoutes = [
  defineRoute({
    method: "get",
    path: "/trackers",
    summary: "List the trackers",
    access: ["admin"],
    response: createListSchema(trackerSchema),
    handle: async ({ auth }, { db }) => ({
      items: await listTrackers(db, auth.orgId),
      cursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/trackers",
    summary: "Link a tracker to an asset",
    access: ["admin"],
    body: linkTrackerBodySchema,
    status: 201,
    response: trackerSchema,
    handle: ({ auth, body }, dependencies) => linkTracker(dependencies, auth.orgId, body),
  }),
  defineRoute({
    method: "patch",
    path: "/trackers/:id",
    summary: "Link a tracker to another asset",
    access: ["admin"],
    params: idParamsSchema,
    body: relinkTrackerBodySchema,
    response: trackerSchema,
    handle: ({ auth, params, body }, dependencies) =>
      relinkTracker(dependencies, auth.orgId, params.id, body.assetId),
  }),
  defineRoute({
    method: "delete",
    path: "/trackers/:id",
    summary: "Remove a tracker and its pings",
    access: ["admin"],
    params: idParamsSchema,
    handle: ({ auth, params }, dependencies) => removeTracker(dependencies, auth.orgId, params.id),
  }),
  defineRoute({
    method: "get",
    path: "/trackers/ingest-key",
    summary: "Get the creation time of the ingest key",
    access: ["admin"],
    response: ingestKeyStatusSchema,
    handle: ({ auth }, { db }) => getIngestKeyStatus(db, auth.orgId),
  }),
  defineRoute({
    method: "post",
    path: "/trackers/ingest-key",
    summary: "Create or replace the ingest key",
    access: ["admin"],
    status: 201,
    response: newIngestKeySchema,
    handle: ({ auth }, dependencies) => createIngestKey(dependencies, auth.orgId),
  }),
  defineRoute({
    method: "post",
    path: "/trackers/ping",
    summary: "Record a tracker's position, authenticated by the ingest key",
    access: "public",
    authenticate: authenticateIngestKey,
    query: ingestKeyQuerySchema,
    body: pingBodySchema,
    status: 202,
    async handle({ auth, body }, dependencies) {
      const { deviceId, battery = null, ...fix } = body;
      await recordPing(dependencies, auth.orgId, {
        deviceId,
        at: fix.at,
        fix,
        batteryPct: battery,
      });
    },
  }),
  defineRoute({
    method: "post",
    path: "/trackers/traccar",
    summary: "Record a position that Traccar forwards, authenticated by the ingest key",
    access: "public",
    authenticate: authenticateIngestKey,
    query: ingestKeyQuerySchema,
    body: traccarBodySchema,
    status: 202,
    handle: ({ auth, body }, dependencies) =>
      recordPing(dependencies, auth.orgId, convertTraccarPosition(body)),
  }),
];
