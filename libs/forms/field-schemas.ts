import { FIELD_LIMITS, MIN_PASSWORD_LENGTH } from "@domain/limits";
import { z } from "zod";
import { formatNumber } from "@/libs/text";

/** `subject` starts the message: "Names can be up to 200 characters". */
export function createTextSchema(subject: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `${subject} can be up to ${formatNumber(maxLength)} characters`);
}

export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema("Names", FIELD_LIMITS.name).min(1, emptyMessage);
}

export const emailSchema = createTextSchema("Emails", FIELD_LIMITS.email).check(
  z.email("Enter an email like name@example.com"),
);

export const currentPasswordSchema = z.string().min(1, "Enter your password");

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(FIELD_LIMITS.password, `Passwords can be up to ${FIELD_LIMITS.password} characters`);
