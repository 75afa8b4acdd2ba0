import { z } from "zod";
import { calendarDateSchema, idSchema } from "../../http/schemas.ts";

export const rangeQuerySchema = z
  .object({
    from: calendarDateSchema.describe("The first day, in the organisation's time zone."),
    to: calendarDateSchema.describe("The last day, included."),
  })
  .refine(({ from, to }) => from <= to, { path: ["to"], message: "must not precede from" });
export type RangeQuery = z.output<typeof rangeQuerySchema>;

const usageShape = {
  checkOutCount: z.int().describe("Check-outs that began in the range."),
  equipmentDays: z.number().describe("Time checked out within the range, in units of 24 hours."),
};

export const assetUsageSchema = z
  .object({ assetId: idSchema, ...usageShape })
  .meta({ id: "AssetUsage" });
export type AssetUsage = z.output<typeof assetUsageSchema>;

const jobUsageSchema = z
  .object({ jobNumber: z.string(), assetCount: z.int(), ...usageShape })
  .meta({ id: "JobUsage" });
export type JobUsage = z.output<typeof jobUsageSchema>;

const categoryUsageSchema = z.object({
  category: z.string(),
  utilisation: z.number().describe("Time checked out divided by time in service, from 0 to 1."),
});

export const summarySchema = z
  .object({
    days: z.array(z.object({ date: calendarDateSchema, checkOutCount: z.int() })),
    categories: z.array(categoryUsageSchema),
    mostUsedAssets: z.array(assetUsageSchema),
    idleAssetCount: z.int().describe("Assets in service that were never out in the range."),
    jobs: z.array(jobUsageSchema),
  })
  .meta({ id: "Summary" });
export type Summary = z.output<typeof summarySchema>;
