import { z } from "zod";
import { MAX_BATCH_SIZE } from "../../domain/limits.ts";
import { RESERVATION_STATUSES } from "../../domain/reservations.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";

export const reservationSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    assetId: idSchema,
    memberId: idSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    status: z.enum(RESERVATION_STATUSES),
    reminderSentAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Reservation" });
export type Reservation = z.output<typeof reservationSchema>;

const idListSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_BATCH_SIZE)
  .overwrite((ids) => [...new Set(ids)]);

export const reservationBodySchema = z
  .object({
    assetIds: idListSchema,
    startAt: timestampSchema,
    endAt: timestampSchema.describe("Exclusive: another reservation can start at this time."),
    memberId: idSchema.optional().describe("Defaults to the caller. Only an admin names another."),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ["endAt"],
    message: "must be after startAt",
  })
  .meta({ id: "ReservationRequest" });
export type ReservationBody = z.output<typeof reservationBodySchema>;

export const cancellationBodySchema = z.object({ reservationIds: idListSchema });
