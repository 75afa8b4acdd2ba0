import { z } from "zod";
import { sanitizeTagCode } from "../../domain/tag-codes.ts";
import { MAX_DEVICE_ID_LENGTH } from "../../domain/trackers.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";

export const trackerSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    deviceId: z.string(),
    assetId: idSchema.nullable().describe("Null once the asset is retired."),
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    lastReportAt: timestampSchema.nullable().describe("The time of lastLat and lastLng."),
    lastPingAt: timestampSchema.nullable().describe("The newest ping, with or without a fix."),
    batteryPct: z.int().nullable(),
  })
  .meta({ id: "Tracker" });
export type Tracker = z.output<typeof trackerSchema>;

/** A scanned id can hold the same control characters as a scanned tag. */
export const deviceIdSchema = z
  .string()
  .overwrite((value) => sanitizeTagCode(value).toWellFormed())
  .min(1)
  .max(MAX_DEVICE_ID_LENGTH)
  .describe("Matched without regard to letter case.");

export const linkTrackerBodySchema = z.object({ deviceId: deviceIdSchema, assetId: idSchema });
export type LinkTrackerBody = z.output<typeof linkTrackerBodySchema>;

export const relinkTrackerBodySchema = linkTrackerBodySchema.pick({ assetId: true });

export const batteryPctSchema = z.number().min(0).max(100).overwrite(Math.round);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const pingBodySchema = z
  .object({
    deviceId: deviceIdSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    at: timestampSchema,
    battery: batteryPctSchema.nullish().describe("Percent."),
  })
  .meta({ id: "TrackerPing" });

export const ingestKeyQuerySchema = z.object({
  key: z.string().optional().describe("The ingest key, unless it is sent as a bearer token."),
});

export const ingestKeyStatusSchema = z.object({
  createdAt: timestampSchema.nullable().describe("Null when the organisation has no key."),
});
export type IngestKeyStatus = z.output<typeof ingestKeyStatusSchema>;

export const newIngestKeySchema = z.object({
  ingestKey: z.string().describe("Returned only here: the server keeps its hash."),
});
export type NewIngestKey = z.output<typeof newIngestKeySchema>;
