import { z } from "zod";
import { FIELD_LIMITS } from "../../domain/limits.ts";
import { TRANSACTION_TYPES } from "../../domain/transactions.ts";
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../../http/schemas.ts";

export const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const boundSchema = z.union(
  [calendarDateSchema, timestampSchema],
  "must be a date (YYYY-MM-DD) or an ISO 8601 time",
);

export const historyFilterSchema = z.object({
  asset: idSchema.optional(),
  member: idSchema.optional().describe("Matches the actor, the previous holder and the receiver."),
  job: createTextSchema(FIELD_LIMITS.jobNumber)
    .optional()
    .describe("The whole job number, in any letter case."),
  type: z.enum(TRANSACTION_TYPES).optional(),
  from: boundSchema
    .optional()
    .describe("Inclusive. A date means the start of that day in the organisation's time zone."),
  to: boundSchema
    .optional()
    .describe("Inclusive. A date means the end of that day in the organisation's time zone."),
});
export type HistoryFilter = z.output<typeof historyFilterSchema>;

export const historyQuerySchema = historyFilterSchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,14}_\d{1,15}$/, "must be the cursor of a previous page")
    .optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .optional()
    .describe(`Defaults to ${DEFAULT_PAGE_SIZE}.`),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;
