import { and, eq } from "drizzle-orm";
import { hashPin } from "../../crypto/pins.ts";
import { members } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { Actor } from "../../domain/roles.ts";
import { ValidationError } from "../../http/errors.ts";
import type { KioskAuth } from "../sessions/auth.ts";
import type { TransactionBody } from "../transactions/schemas.ts";

/** Returns the PIN's member with member rights only, or null when the PIN matches no active member. */
export async function resolveKioskActor(
  { db, config }: Dependencies,
  { orgId }: KioskAuth,
  { kioskPin }: TransactionBody,
): Promise<Actor | null> {
  if (kioskPin === undefined)
    throw new ValidationError("kioskPin", "is required with a kiosk token");
  const [member] = await db
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        eq(members.orgId, orgId),
        eq(members.kioskPinHash, hashPin(config.PIN_SECRET, orgId, kioskPin)),
        eq(members.active, true),
      ),
    );
  return member ? { id: member.id, role: "member" } : null;
}
