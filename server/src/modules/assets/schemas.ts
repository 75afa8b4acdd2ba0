import { z } from "zod";
import { STORED_STATUSES } from "../../domain/asset-status.ts";
import { FIELD_LIMITS } from "../../domain/limits.ts";
import { POSITION_SOURCES } from "../../domain/positions.ts";
import { CODE_FORMATS, sanitizeTagCode } from "../../domain/tag-codes.ts";
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "../../http/schemas.ts";

const timedCoordinatesSchema = z.object({ lat: z.number(), lng: z.number(), at: timestampSchema });

export const assetSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    category: z.string(),
    tagCode: z.string(),
    codeFormat: z.enum(CODE_FORMATS),
    serial: z.string().nullable(),
    notes: z.string().nullable(),
    photoUrl: z.string().nullable().describe("A path on this API."),
    status: z
      .enum(STORED_STATUSES)
      .describe("Clients derive reserved_hold from the reservations, and overdue from dueAt."),
    statusChangedAt: timestampSchema,
    holderId: idSchema.nullable(),
    jobNumber: z.string().nullable(),
    dueAt: timestampSchema.nullable(),
    custodyId: idSchema
      .nullable()
      .describe("The clientId of the last check-out, check-in or handoff."),
    custodyAt: timestampSchema.nullable(),
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    lastLocAt: timestampSchema.nullable(),
    trackerId: idSchema.nullable(),
    trackerReport: timedCoordinatesSchema.extend({ batteryPct: z.int().nullable() }).nullable(),
    position: timedCoordinatesSchema
      .extend({ source: z.enum(POSITION_SOURCES) })
      .nullable()
      .describe("The newer of the last scan and trackerReport."),
    createdAt: timestampSchema,
    version: z.int().describe("Increases with every change."),
  })
  .meta({ id: "Asset" });
export type Asset = z.output<typeof assetSchema>;

export const tagCodeSchema = z
  .string()
  .overwrite((value) => sanitizeTagCode(value).toWellFormed())
  .max(FIELD_LIMITS.tagCode);

export const assetFieldsSchema = z.object({
  name: nameSchema,
  category: createTextSchema(FIELD_LIMITS.category).optional(),
  tagCode: tagCodeSchema.nullish().describe("Generated when omitted or blank."),
  codeFormat: z.enum(CODE_FORMATS).optional(),
  serial: createOptionalTextSchema(FIELD_LIMITS.serial),
  notes: createOptionalTextSchema(FIELD_LIMITS.notes),
});

export const createAssetBodySchema = assetFieldsSchema.extend({
  clientId: idSchema.optional().describe("A repeated clientId updates the asset that it created."),
});
export type CreateAssetBody = z.output<typeof createAssetBodySchema>;

export const updateAssetBodySchema = assetFieldsSchema
  .extend({ tagCode: tagCodeSchema.describe("A blank value generates a new tag.") })
  .partial();
export type UpdateAssetBody = z.output<typeof updateAssetBodySchema>;

export const lookupQuerySchema = z.object({ tagCode: tagCodeSchema.min(1) });
