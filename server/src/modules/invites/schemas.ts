import { z } from "zod";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { emailSchema, idSchema, nameSchema, timestampSchema } from "../../http/schemas.ts";
import { newPasswordSchema } from "../auth/schemas.ts";

export const issuedInviteSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: z.enum(MEMBER_ROLES),
    expiresAt: timestampSchema,
    inviteCode: z.string(),
  })
  .meta({ id: "IssuedInvite" });
export type IssuedInvite = z.output<typeof issuedInviteSchema>;

export const inviteBodySchema = z.object({ email: emailSchema, role: z.enum(MEMBER_ROLES) });
export type InviteBody = z.output<typeof inviteBodySchema>;

export const joinBodySchema = z.object({
  inviteCode: z.string().min(1).max(100).describe("Letter case, spaces and hyphens are ignored."),
  displayName: nameSchema,
  password: newPasswordSchema,
});
export type JoinBody = z.output<typeof joinBodySchema>;
