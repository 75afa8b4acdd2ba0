import { z } from "zod";
import { FIELD_LIMITS, MIN_PASSWORD_LENGTH } from "../../domain/limits.ts";
import { emailSchema, nameSchema } from "../../http/schemas.ts";
import { timeZoneSchema } from "../organisations/schemas.ts";

export const passwordSchema = z.string().max(FIELD_LIMITS.password);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const signupBodySchema = z.object({
  orgName: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema.optional().describe("Defaults to UTC."),
});
export type SignupBody = z.output<typeof signupBodySchema>;

export const loginBodySchema = z.object({ email: emailSchema, password: passwordSchema });
export type LoginBody = z.output<typeof loginBodySchema>;

export const passwordBodySchema = z.object({
  password: passwordSchema.describe("The caller's current password."),
});

export const typedCodeSchema = z
  .string()
  .min(1)
  .max(100)
  .describe("Letter case, spaces and hyphens are ignored.");

export const resetRequestBodySchema = z.object({ email: emailSchema });

export const passwordResetBodySchema = z.object({
  email: emailSchema,
  resetCode: typedCodeSchema,
  password: newPasswordSchema,
});
export type PasswordResetBody = z.output<typeof passwordResetBodySchema>;
