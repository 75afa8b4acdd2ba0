import type { Config } from "../../config.ts";
import { hashToken } from "../../crypto/random-codes.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { getOrganisation } from "../organisations/queries.ts";
import type { BillingStatus } from "./schemas.ts";

export function assertBillingSecret({ BILLING_SECRET }: Config, token = ""): void {
  // Comparing hashes keeps the comparison's duration from revealing a prefix of the secret.
  if (!BILLING_SECRET || hashToken(token) !== hashToken(BILLING_SECRET))
    throw new ApiError(401, "invalid_billing_secret", "Bearer token must equal BILLING_SECRET");
}

export async function getBillingStatus(
  { db, config }: Dependencies,
  orgId: string,
): Promise<BillingStatus> {
  const { plan } = await getOrganisation(db, orgId);
  return { orgId, plan, checkoutUrl: config.CHECKOUT_URL ?? null };
}
