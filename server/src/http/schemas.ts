import { z } from "zod";
import { FIELD_LIMITS } from "../domain/limits.ts";

/** Lower-cased, because ids are compared as strings with those that PostgreSQL returns. */
export const idSchema = z.guid("must be a UUID").toLowerCase().meta({ format: "uuid" });

export const idParamsSchema = z.object({ id: idSchema });

const supportedYearCheck = z.refine<string>(
  (value) => value >= "1970" && value < "3000",
  "must be in the years 1970 to 2999",
);

export const calendarDateSchema = z.iso.date().check(supportedYearCheck);

/** An ISO 8601 time with any offset, converted to the UTC form that the domain compares. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .check(supportedYearCheck)
  .overwrite((value) => new Date(value).toISOString());

/** Trimmed text that PostgreSQL can store, with LF line ends. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !value.includes("\0"), "must not contain the NUL character")
    .overwrite((value) => value.toWellFormed().replace(/\r\n?/g, "\n"));
}

/** Text that can be omitted or null. Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((value) => value || null)
    .optional();
}

export const nameSchema = createTextSchema(FIELD_LIMITS.name).min(1);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(FIELD_LIMITS.email, { abort: true })
  .check(z.email());

export const sinceQuerySchema = z.object({
  since: z
    .string()
    .max(100)
    .optional()
    .describe("The cursor of the previous response. Omit it to get every row."),
});

/** A list or a page of one. `cursor` requests the next page, and is null on the last. */
export function createListSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), cursor: z.string().nullable() });
}

export interface SyncPage<Item> {
  items: Item[];
  cursor: string;
  isFullSync: boolean;
}

/** The rows changed since a cursor, or every row when `isFullSync` is true. */
export function createSyncPageSchema<Item>(item: z.ZodType<Item>): z.ZodType<SyncPage<Item>> {
  return z.object({ items: z.array(item), cursor: z.string(), isFullSync: z.boolean() });
}

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "Error" });
