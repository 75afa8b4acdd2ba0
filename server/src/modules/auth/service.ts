import { and, eq } from "drizzle-orm";
import { hashPassword, verifyPassword } from "../../crypto/passwords.ts";
import { runInTransaction, type Database, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { members, users } from "../../db/schema/members.ts";
import { organisations } from "../../db/schema/organisations.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import type { MemberReference } from "../members/queries.ts";
import type { Session } from "../sessions/schemas.ts";
import { createSession } from "../sessions/service.ts";
import {
  consumeAttempt,
  decrementAttemptCount,
  throttleAddress,
  type RateLimit,
} from "../throttling/rate-limits.ts";
import type { LoginBody, SignupBody } from "./schemas.ts";

export const LOGIN_FAILURES_PER_ACCOUNT: RateLimit = {
  name: "login_account",
  maxAttempts: 10,
  windowSeconds: 900,
};
// A whole crew shares one IP address, so this limit is loose.
const LOGIN_FAILURES_PER_ADDRESS: RateLimit = {
  name: "login_address",
  maxAttempts: 300,
  windowSeconds: 900,
};
const PASSWORD_FAILURES_PER_MEMBER: RateLimit = {
  name: "password_member",
  maxAttempts: 10,
  windowSeconds: 900,
};

/** Returns the new user's id. */
export async function createUser(
  tx: Executor,
  user: { orgId: string; email: string; passwordHash: string },
): Promise<string> {
  const [row] = await tx
    .insert(users)
    .values(user)
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!row)
    throw new ApiError(409, "email_taken", "email already belongs to an account", {
      field: "email",
    });
  return row.id;
}

export async function signUp(
  { db, config }: Dependencies,
  body: SignupBody,
  ipAddress?: string,
): Promise<Session> {
  await throttleAddress(db, "signup", ipAddress);
  const { orgName, displayName, email, timeZone = "UTC" } = body;
  const passwordHash = await hashPassword(body.password);

  return runInTransaction(db, async (tx) => {
    const { id: orgId } = getFirstRow(
      await tx
        .insert(organisations)
        .values({ name: orgName, plan: config.DEFAULT_PLAN, timeZone })
        .returning(),
    );
    const authUserId = await createUser(tx, { orgId, email, passwordHash });
    const member = getFirstRow(
      await tx
        .insert(members)
        .values({ orgId, authUserId, displayName, role: "admin" })
        .returning(),
    );
    return createSession(tx, config, { orgId, memberId: member.id });
  });
}

/** Returns the active member who has these credentials. Failures are throttled. */
export async function verifyCredentials(
  { db }: Dependencies,
  { email, password }: LoginBody,
  ipAddress = "",
): Promise<typeof members.$inferSelect> {
  // Counted before the check and decremented on success, so that parallel guesses cannot pass the limit.
  await consumeAttempt(db, LOGIN_FAILURES_PER_ACCOUNT, email);
  await consumeAttempt(db, LOGIN_FAILURES_PER_ADDRESS, ipAddress);

  const [account] = await db
    .select({ passwordHash: users.passwordHash, member: members })
    .from(users)
    .innerJoin(members, eq(members.authUserId, users.id))
    .where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(account?.passwordHash, password);
  if (!isPasswordValid || !account?.member.active)
    throw new ApiError(401, "invalid_credentials", "email or password is incorrect");

  await decrementAttemptCount(db, LOGIN_FAILURES_PER_ACCOUNT, email);
  await decrementAttemptCount(db, LOGIN_FAILURES_PER_ADDRESS, ipAddress);
  return account.member;
}

/** Checks a signed-in member's password before a sensitive change, and returns their user. */
export async function reauthenticateUser(
  db: Database,
  { orgId, memberId }: MemberReference,
  password: string,
): Promise<typeof users.$inferSelect> {
  await consumeAttempt(db, PASSWORD_FAILURES_PER_MEMBER, memberId);
  const [account] = await db
    .select({ user: users })
    .from(members)
    .innerJoin(users, and(eq(users.orgId, members.orgId), eq(users.id, members.authUserId)))
    .where(matchRow(members, orgId, memberId));
  if (!account || !(await verifyPassword(account.user.passwordHash, password)))
    throw new ApiError(403, "wrong_password", "password is incorrect", { field: "password" });

  await decrementAttemptCount(db, PASSWORD_FAILURES_PER_MEMBER, memberId);
  return account.user;
}

export async function logIn(
  dependencies: Dependencies,
  body: LoginBody,
  ipAddress?: string,
): Promise<Session> {
  const { db, config } = dependencies;
  const member = await verifyCredentials(dependencies, body, ipAddress);
  return runInTransaction(db, (tx) =>
    createSession(tx, config, { orgId: member.orgId, memberId: member.id }),
  );
}
