import { z } from "zod";
import { CONFLICT_CODES } from "../../domain/action-rules.ts";
import { STORED_STATUSES } from "../../domain/asset-status.ts";
import { FIELD_LIMITS } from "../../domain/limits.ts";
import { ACTION_TYPES, TRANSACTION_TYPES } from "../../domain/transactions.ts";
import { createOptionalTextSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { assetSchema } from "../assets/schemas.ts";
import { pinSchema } from "../members/schemas.ts";

const conflictDetailsSchema = z.object({
  code: z.enum(CONFLICT_CODES),
  assetStatus: z.enum(STORED_STATUSES),
  holderId: idSchema.nullable(),
  custodyId: idSchema.nullable(),
  reservedById: idSchema.nullable(),
});

export const transactionSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    clientId: idSchema,
    assetId: idSchema,
    type: z.enum(TRANSACTION_TYPES),
    actorId: idSchema.nullable(),
    fromMemberId: idSchema.nullable(),
    toMemberId: idSchema.nullable(),
    jobNumber: z.string().nullable(),
    notes: z.string().nullable(),
    dueAt: timestampSchema.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    viaKiosk: z.boolean(),
    at: timestampSchema,
    receivedAt: timestampSchema,
    conflict: conflictDetailsSchema
      .nullable()
      .describe("Set when the action was rejected and did not change the asset."),
  })
  .meta({ id: "Transaction" });
export type Transaction = z.output<typeof transactionSchema>;

export const transactionResultSchema = z
  .object({ ...transactionSchema.shape, asset: assetSchema })
  .meta({ id: "TransactionResult" });
export type TransactionResult = z.output<typeof transactionResultSchema>;

export const transactionBodySchema = z
  .object({
    clientId: idSchema.describe(
      "A repeated clientId returns the first outcome and changes nothing.",
    ),
    assetId: idSchema,
    type: z.enum(ACTION_TYPES),
    toMemberId: idSchema
      .nullish()
      .describe("Required for a handoff. For a check-out, defaults to the actor."),
    jobNumber: createOptionalTextSchema(FIELD_LIMITS.jobNumber),
    notes: createOptionalTextSchema(FIELD_LIMITS.notes).describe("For damage, the description."),
    dueAt: timestampSchema.nullish(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    at: timestampSchema.optional().describe("The device's time of the action."),
    sentAt: timestampSchema
      .optional()
      .describe("The device's time of this attempt, which corrects `at`."),
    expectedCustodyId: idSchema.nullish().describe("The asset's custodyId as the device saw it."),
    kioskPin: pinSchema.optional().describe("Required with a kiosk token."),
  })
  .refine(({ type, toMemberId }) => type !== "handoff" || toMemberId, {
    path: ["toMemberId"],
    message: "is required when type is handoff",
  })
  .refine(({ lat = null, lng = null }) => (lat === null) === (lng === null), {
    path: ["lat"],
    message: "and lng must be given together",
  })
  .meta({ id: "TransactionRequest" });
export type TransactionBody = z.output<typeof transactionBodySchema>;
