import { z } from "zod";
import { FIELD_LIMITS } from "../../domain/limits.ts";
import { PLANS } from "../../domain/plans.ts";
import { createOptionalTextSchema, idSchema } from "../../http/schemas.ts";

export const billingStatusSchema = z
  .object({
    orgId: idSchema,
    plan: z.enum(PLANS),
    checkoutUrl: z.string().nullable().describe("Null when the server has no CHECKOUT_URL."),
  })
  .meta({ id: "BillingStatus" });
export type BillingStatus = z.output<typeof billingStatusSchema>;

export const planBodySchema = z.object({
  orgId: idSchema,
  plan: z.enum(PLANS),
  billingCustomerId: createOptionalTextSchema(FIELD_LIMITS.name),
});
