import { z } from "zod";
import { CONFLICT_STATUSES, SETTLED_STATUSES } from "../../domain/conflicts.ts";
import { createListSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { transactionSchema } from "../transactions/schemas.ts";

export const conflictSchema = z
  .object({
    id: idSchema,
    assetId: idSchema,
    status: z.enum(CONFLICT_STATUSES),
    resolvedById: idSchema.nullable(),
    resolvedAt: timestampSchema.nullable(),
    transaction: transactionSchema,
    custodyTransaction: z
      .union([transactionSchema, z.null()])
      .describe("The asset's last check-out, check-in or handoff when `transaction` was rejected."),
    isReturned: z
      .boolean()
      .describe("True when the receiver of `transaction` has since returned the asset."),
  })
  .meta({ id: "Conflict" });
export type Conflict = z.output<typeof conflictSchema>;

export const conflictPageSchema = createListSchema(conflictSchema).extend({
  totalCount: z.number().int(),
});
export type ConflictPage = z.output<typeof conflictPageSchema>;

export const conflictQuerySchema = z.object({
  status: z.enum(CONFLICT_STATUSES).optional().describe("Defaults to open."),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, "must be the cursor of a previous page")
    .optional(),
});
export type ConflictQuery = z.output<typeof conflictQuerySchema>;

export const settlementBodySchema = z.object({
  status: z.enum(SETTLED_STATUSES).describe("`reassigned` gives the asset to the receiver."),
  toMemberId: idSchema
    .optional()
    .describe(
      "The receiver. Defaults to that of the rejected transaction, which has none after a wrong PIN.",
    ),
});
export type SettlementBody = z.output<typeof settlementBodySchema>;
