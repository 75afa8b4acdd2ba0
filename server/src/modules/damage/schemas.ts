import { z } from "zod";
import { REPORT_STATUSES } from "../../domain/damage.ts";
import { FIELD_LIMITS, MAX_DAMAGE_PHOTO_COUNT } from "../../domain/limits.ts";
import {
  createOptionalTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "../../http/schemas.ts";

export const damageReportSchema = z
  .object({
    id: idSchema.describe("The clientId of the damage transaction."),
    orgId: idSchema,
    assetId: idSchema,
    transactionId: idSchema,
    reporterId: idSchema,
    description: z.string(),
    photoUrls: z.array(z.string()).describe("Paths on this API."),
    status: z.enum(REPORT_STATUSES),
    reportedAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
    resolverId: idSchema
      .nullable()
      .describe("Null on a resolved report when it was closed by the asset's retirement."),
    resolutionNote: z.string().nullable(),
  })
  .meta({ id: "DamageReport" });
export type DamageReport = z.output<typeof damageReportSchema>;

export const reportQuerySchema = z.object({
  asset: idSchema.optional(),
  status: z
    .enum(REPORT_STATUSES)
    .optional()
    .describe("Defaults to open and in_repair. Resolved reports come in pages, latest first."),
  cursor: z
    .templateLiteral(
      [z.string().regex(/^\d{1,14}$/), "_", z.guid()],
      "must be the cursor of a previous page",
    )
    .optional(),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

export const updateReportBodySchema = z
  .object({
    status: z.enum(REPORT_STATUSES),
    resolutionNote: createOptionalTextSchema(FIELD_LIMITS.notes),
  })
  .refine(({ status, resolutionNote }) => status === "resolved" || !resolutionNote, {
    path: ["resolutionNote"],
    message: "requires status resolved",
  });
export type UpdateReportBody = z.output<typeof updateReportBodySchema>;

export const reportPhotoParamsSchema = idParamsSchema.extend({
  index: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_DAMAGE_PHOTO_COUNT - 1)
    .meta({ type: "integer", param: { required: true } }),
});
