import { createHmac } from "node:crypto";

/** Keyed by `pinSecret`, because every unkeyed hash of a 4 to 6 digit PIN can be tried in a second. */
export function hashPin(pinSecret: string, orgId: string, pin: string): string {
  return createHmac("sha256", pinSecret).update(`${orgId}:${pin}`).digest("base64url");
}
