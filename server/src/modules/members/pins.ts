import { randomInt } from "node:crypto";
import { and, eq, isNotNull } from "drizzle-orm";
import type { Config } from "../../config.ts";
import { hashPin } from "../../crypto/pins.ts";
import type { Executor } from "../../db/database.ts";
import { getViolatedConstraint, matchRow } from "../../db/rows.ts";
import { members, PIN_CONSTRAINT } from "../../db/schema/members.ts";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../domain/pins.ts";
import { ApiError } from "../../http/errors.ts";
import { assertActiveMember, type MemberReference } from "./queries.ts";

/** A generated PIN is long enough that about 1 guess in this many, or fewer, matches a member. */
const GUESSES_PER_MATCH = 200;

function getGeneratedPinLength(pinCount: number): number {
  const requiredLength = Math.ceil(Math.log10((pinCount + 1) * GUESSES_PER_MATCH));
  return Math.min(MAX_PIN_LENGTH, Math.max(MIN_PIN_LENGTH, requiredLength));
}

/** Returns a random PIN that no member of the organisation has. */
export async function generateFreePin(
  db: Executor,
  config: Config,
  orgId: string,
): Promise<string> {
  const rows = await db
    .select({ pinHash: members.kioskPinHash })
    .from(members)
    .where(and(eq(members.orgId, orgId), isNotNull(members.kioskPinHash)));
  const usedHashes = new Set(rows.map(({ pinHash }) => pinHash));
  const length = getGeneratedPinLength(usedHashes.size);

  let pin: string;
  do {
    pin = String(randomInt(10 ** length)).padStart(length, "0");
  } while (usedHashes.has(hashPin(config.PIN_SECRET, orgId, pin)));
  return pin;
}

/** A null `pin` removes the member's PIN. */
export async function setMemberPin(
  tx: Executor,
  config: Config,
  { orgId, memberId }: MemberReference,
  pin: string | null,
): Promise<void> {
  if (pin) await assertActiveMember(tx, orgId, memberId);
  try {
    await tx
      .update(members)
      .set({ kioskPinHash: pin && hashPin(config.PIN_SECRET, orgId, pin) })
      .where(matchRow(members, orgId, memberId));
  } catch (error) {
    if (getViolatedConstraint(error) !== PIN_CONSTRAINT) throw error;
    throw new ApiError(409, "pin_taken", "kioskPin belongs to another member", {
      field: "kioskPin",
    });
  }
}
