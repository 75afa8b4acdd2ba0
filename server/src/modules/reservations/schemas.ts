import { z } from "zod";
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
