import { addMinutes } from "date-fns";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { hashPassword } from "../../crypto/passwords.ts";
import { generateGroupedCode, hashCode } from "../../crypto/random-codes.ts";
import { NOW } from "../../db/columns.ts";
import { runInTransaction } from "../../db/database.ts";
import { members, users } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { RESET_CODE_LIFETIME_MINUTES } from "../../domain/accounts.ts";
import { ApiError } from "../../http/errors.ts";
import { enqueueEmail } from "../emails/outbox.ts";
import type { Session } from "../sessions/schemas.ts";
import { createSession, endMemberSessions } from "../sessions/service.ts";
import {
  clearAttempts,
  consumeAttempt,
  throttleAddress,
  type RateLimit,
} from "../throttling/rate-limits.ts";
import type { PasswordResetBody } from "./schemas.ts";
import { LOGIN_FAILURES_PER_ACCOUNT } from "./service.ts";

const CODE_GROUP_COUNT = 2;
const RESET_EMAILS_PER_ACCOUNT: RateLimit = {
  name: "reset_email",
  maxAttempts: 5,
  windowSeconds: 900,
};
const RESET_GUESSES_PER_ACCOUNT: RateLimit = {
  name: "reset_guess",
  maxAttempts: 10,
  windowSeconds: 900,
};

/** The condition for an update of `users` from `members`. */
function matchActiveUser(email: string): SQL | undefined {
  return and(eq(users.email, email), eq(members.authUserId, users.id), eq(members.active, true));
}

/** Answers and throttles alike for every `email`, so that it does not reveal which ones have an account. */
export async function sendResetCode(
  { db }: Dependencies,
  email: string,
  ipAddress?: string,
): Promise<void> {
  await throttleAddress(db, "reset", ipAddress);
  await consumeAttempt(db, RESET_EMAILS_PER_ACCOUNT, email);
  const resetCode = generateGroupedCode(CODE_GROUP_COUNT);
  const resetCodeHash = hashCode(resetCode);
  const resetExpiresAt = addMinutes(new Date(), RESET_CODE_LIFETIME_MINUTES).toISOString();

  await runInTransaction(db, async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ resetCodeHash, resetExpiresAt })
      .from(members)
      .where(matchActiveUser(email))
      .returning({ orgId: users.orgId });
    if (!user) return;

    await enqueueEmail(tx, {
      orgId: user.orgId,
      deduplicationKey: `reset:${resetCodeHash}`,
      recipient: email,
      subject: "Reset your Pegboard password",
      heading: "Reset your password",
      paragraphs: [
        `Enter this code in Pegboard to choose a new password. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
        "If you did not ask for it, ignore this email. Your password stays the same.",
      ],
      code: resetCode,
    });
  });
}

/** Ends every session of the member and starts a new one. */
export async function resetPassword(
  { db, config, changes }: Dependencies,
  { email, resetCode, password }: PasswordResetBody,
  ipAddress?: string,
): Promise<Session> {
  await throttleAddress(db, "reset", ipAddress);
  await consumeAttempt(db, RESET_GUESSES_PER_ACCOUNT, email);
  const passwordHash = await hashPassword(password);
  const isCodeValid = and(
    eq(users.resetCodeHash, hashCode(resetCode)),
    gt(users.resetExpiresAt, NOW),
  );

  const session = await runInTransaction(db, async (tx) => {
    const [owner] = await tx
      .update(users)
      .set({ passwordHash, resetCodeHash: null })
      .from(members)
      .where(and(matchActiveUser(email), isCodeValid))
      .returning({ orgId: members.orgId, memberId: members.id });
    if (!owner)
      throw new ApiError(400, "invalid_reset_code", "resetCode is unknown, used or expired", {
        field: "resetCode",
      });

    await endMemberSessions(tx, owner);
    return createSession(tx, config, owner);
  });
  changes.publish(session.organisation.id, ["sessions"]);
  await clearAttempts(db, LOGIN_FAILURES_PER_ACCOUNT, email);
  return session;
}
