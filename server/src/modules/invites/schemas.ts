import { z } from "zod";
import { MAX_INVITE_BATCH_SIZE } from "../../domain/invites.ts";
import { MEMBER_ROLES } from "../../domain/roles.ts";
import { emailSchema, idSchema, nameSchema, timestampSchema } from "../../http/schemas.ts";
import { newPasswordSchema, typedCodeSchema } from "../auth/schemas.ts";

const roleSchema = z.enum(MEMBER_ROLES);

export const inviteSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: roleSchema,
    memberId: idSchema.nullable(),
    expiresAt: timestampSchema,
  })
  .meta({ id: "Invite" });
export type Invite = z.output<typeof inviteSchema>;

export const issuedInviteSchema = z
  .object({ ...inviteSchema.shape, inviteCode: z.string() })
  .meta({ id: "IssuedInvite" });
export type IssuedInvite = z.output<typeof issuedInviteSchema>;

export const inviteBodySchema = z.object({
  email: emailSchema,
  role: roleSchema,
  memberId: idSchema
    .optional()
    .describe("A member without an account, who keeps their history on joining."),
});
export type InviteBody = z.output<typeof inviteBodySchema>;

export const inviteBatchBodySchema = z.object({
  emails: z.array(emailSchema).min(1).max(MAX_INVITE_BATCH_SIZE),
  role: roleSchema,
});
export type InviteBatchBody = z.output<typeof inviteBatchBodySchema>;

export const inviteBatchSchema = z
  .object({
    invites: z.array(issuedInviteSchema),
    skippedEmails: z.array(z.string()).describe("The emails that already belong to members."),
  })
  .meta({ id: "InviteBatch" });
export type InviteBatch = z.output<typeof inviteBatchSchema>;

export const joinBodySchema = z.object({
  inviteCode: typedCodeSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
});
export type JoinBody = z.output<typeof joinBodySchema>;
