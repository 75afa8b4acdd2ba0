import { z } from "zod";
import { PLANS } from "../../domain/plans.ts";
import { idSchema, nameSchema, timestampSchema } from "../../http/schemas.ts";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // PostgreSQL reads a bare offset such as +05:00 with the opposite sign.
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, "must be an IANA time zone name");

export const organisationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    plan: z.enum(PLANS),
    assetLimit: z.int().nullable(),
    memberLimit: z.int().nullable(),
    timeZone: z.string(),
    billingCustomerId: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Organisation" });
export type Organisation = z.output<typeof organisationSchema>;

export const organisationChangesSchema = z
  .object({ name: nameSchema, timeZone: timeZoneSchema })
  .partial();
export type OrganisationChanges = z.output<typeof organisationChangesSchema>;

export const namedTimeZoneSchema = z
  .object({
    id: z.string().describe("Such as America/Toronto."),
    name: z.string().describe("Such as Eastern Time."),
  })
  .meta({ id: "TimeZone" });
export type TimeZone = z.output<typeof namedTimeZoneSchema>;
