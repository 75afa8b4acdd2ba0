import { z } from "zod";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, PIN_PATTERN } from "../../domain/pins.ts";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { idSchema } from "../../http/schemas.ts";

export const pinSchema = z
  .string()
  .regex(PIN_PATTERN, `must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);

export const memberSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    authUserId: idSchema.nullable(),
    displayName: z.string(),
    email: z.string().nullable().describe("In a list, null unless the caller is an admin."),
    role: z.enum(MEMBER_ROLES),
    active: z.boolean(),
    hasPin: z.boolean(),
  })
  .meta({ id: "Member" });
export type Member = z.output<typeof memberSchema>;
