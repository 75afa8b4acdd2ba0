import { and, eq } from "drizzle-orm";
import { hashPassword } from "../../crypto/passwords.ts";
import { NOW } from "../../db/columns.ts";
import { runInTransaction } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { emailOutbox } from "../../db/schema/email-outbox.ts";
import { members, users } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { reauthenticateUser } from "../auth/service.ts";
import { generateFreePin, setMemberPin } from "../members/pins.ts";
import { deactivateMember, DEACTIVATION_TOPICS, MEMBER_TOPICS } from "../members/service.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { endMemberSessions } from "../sessions/service.ts";
import { consumeAttempt, type RateLimit } from "../throttling/rate-limits.ts";
import type { PasswordChangeBody } from "./schemas.ts";

const DELETED_MEMBER_NAME = "Former member";

// Without a limit, the PINs that are never generated would reveal those of colleagues.
const PIN_REQUESTS_PER_MEMBER: RateLimit = {
  name: "pin_request",
  maxAttempts: 10,
  windowSeconds: 3600,
};

/** Ends the member's other sessions. */
export async function changePassword(
  { db, changes }: Dependencies,
  auth: MemberAuth,
  { password, newPassword }: PasswordChangeBody,
): Promise<void> {
  const user = await reauthenticateUser(db, auth, password);
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(db, async (tx) => {
    await tx
      .update(users)
      .set({ passwordHash, resetCodeHash: null })
      .where(matchRow(users, auth.orgId, user.id));
    await endMemberSessions(tx, auth, auth.sessionId);
  });
  changes.publish(auth.orgId, ["sessions"]);
}

export async function regeneratePin(
  { db, config, changes }: Dependencies,
  auth: MemberAuth,
): Promise<string> {
  await consumeAttempt(db, PIN_REQUESTS_PER_MEMBER, auth.memberId);
  const kioskPin = await runInTransaction(db, async (tx) => {
    await lockOrganisation(tx, auth.orgId);
    const freePin = await generateFreePin(tx, config, auth.orgId);
    await setMemberPin(tx, config, auth, freePin);
    return freePin;
  });
  changes.publish(auth.orgId, MEMBER_TOPICS);
  return kioskPin;
}

/** Removes the name, email and password. The member's row stays, because the history refers to it. */
export async function deleteAccount(
  { db, changes }: Dependencies,
  auth: MemberAuth,
  password: string,
): Promise<void> {
  const { orgId, memberId } = auth;
  const user = await reauthenticateUser(db, auth, password);
  await runInTransaction(db, async (tx) => {
    await lockOrganisation(tx, orgId);
    await deactivateMember(tx, auth);
    await tx
      .update(members)
      .set({ displayName: DELETED_MEMBER_NAME, role: "member", authUserId: null, deletedAt: NOW })
      .where(matchRow(members, orgId, memberId));
    await tx.delete(users).where(matchRow(users, orgId, user.id));
    await tx
      .delete(emailOutbox)
      .where(and(eq(emailOutbox.orgId, orgId), eq(emailOutbox.recipient, user.email)));
  });
  changes.publish(orgId, DEACTIVATION_TOPICS);
}
