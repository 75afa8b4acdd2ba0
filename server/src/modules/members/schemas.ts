import { z } from "zod";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, PIN_PATTERN } from "../../domain/pins.ts";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { idSchema, nameSchema, timestampSchema } from "../../http/schemas.ts";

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
    deletedAt: timestampSchema.nullable().describe("When the member deleted their account."),
  })
  .meta({ id: "Member" });
export type Member = z.output<typeof memberSchema>;

export const memberBodySchema = z.object({
  displayName: nameSchema,
  kioskPin: pinSchema.optional(),
});
export type MemberBody = z.output<typeof memberBodySchema>;

export const memberChangesSchema = z
  .object({
    displayName: nameSchema,
    role: z.enum(MEMBER_ROLES),
    active: z.boolean(),
    kioskPin: pinSchema.nullable().describe("Null removes the PIN."),
  })
  .partial();
export type MemberChanges = z.output<typeof memberChangesSchema>;

export const generatedPinSchema = z.object({ kioskPin: z.string() });
