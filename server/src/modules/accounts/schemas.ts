import { z } from "zod";
import { nameSchema } from "../../http/schemas.ts";
import { newPasswordSchema, passwordBodySchema } from "../auth/schemas.ts";

export const accountChangesSchema = z.object({ displayName: nameSchema });

export const passwordChangeBodySchema = passwordBodySchema.extend({
  newPassword: newPasswordSchema,
});
export type PasswordChangeBody = z.output<typeof passwordChangeBodySchema>;
