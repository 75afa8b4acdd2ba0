import { and, eq } from "drizzle-orm";
import { hashPin } from "../../crypto/pins.ts";
import { NOW } from "../../db/columns.ts";
import { runInTransaction } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { kiosks } from "../../db/schema/kiosks.ts";
import { members } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { addPinFailure, getThrottleDelayMs } from "../../domain/pin-throttle.ts";
import type { Actor } from "../../domain/roles.ts";
import { ApiError, RateLimitError, UnauthorizedError, ValidationError } from "../../http/errors.ts";
import type { KioskAuth } from "../sessions/auth.ts";
import type { TransactionBody } from "../transactions/schemas.ts";
import type { KioskMember } from "./schemas.ts";

/** The only lookup by PIN. While the kiosk is throttled it throws, for a correct `kioskPin` too. */
function findMemberByPin(
  { db, config }: Dependencies,
  { orgId, kioskId }: KioskAuth,
  kioskPin: string,
): Promise<KioskMember | undefined> {
  const pinHash = hashPin(config.PIN_SECRET, orgId, kioskPin);
  const isThisKiosk = matchRow(kiosks, orgId, kioskId);

  return runInTransaction(db, async (tx) => {
    // The update locks the row, so parallel guesses are counted one at a time on every process.
    const [kiosk] = await tx.update(kiosks).set({ lastUsedAt: NOW }).where(isThisKiosk).returning();
    if (!kiosk) throw new UnauthorizedError(`kiosk ${kioskId} is revoked`);

    const now = new Date().toISOString();
    const delayMs = getThrottleDelayMs(kiosk.pinFailures, now);
    if (delayMs > 0) throw new RateLimitError(Math.ceil(delayMs / 1000));

    const [member] = await tx
      .select({ id: members.id, displayName: members.displayName })
      .from(members)
      .where(
        and(eq(members.orgId, orgId), eq(members.kioskPinHash, pinHash), eq(members.active, true)),
      );
    if (!member) {
      const pinFailures = addPinFailure(kiosk.pinFailures, { pinHash, at: now });
      await tx.update(kiosks).set({ pinFailures }).where(isThisKiosk);
    }
    return member;
  });
}

export async function identifyMember(
  dependencies: Dependencies,
  auth: KioskAuth,
  kioskPin: string,
): Promise<KioskMember> {
  const member = await findMemberByPin(dependencies, auth, kioskPin);
  if (!member) throw new ApiError(422, "invalid_pin", "kioskPin matches no active member");
  return member;
}

/** Returns the PIN's member with member rights only, or null when the PIN matches no active member. */
export async function resolveKioskActor(
  dependencies: Dependencies,
  auth: KioskAuth,
  { kioskPin }: TransactionBody,
): Promise<Actor | null> {
  if (kioskPin === undefined)
    throw new ValidationError("kioskPin", "is required with a kiosk token");
  const member = await findMemberByPin(dependencies, auth, kioskPin);
  return member ? { id: member.id, role: "member" } : null;
}
