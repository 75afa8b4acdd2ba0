import { addDays } from "date-fns";
import { and, eq, gt, inArray, isNull, lt, ne, or } from "drizzle-orm";
import { generateToken, hashToken } from "../../crypto/random-codes.ts";
import { NOW } from "../../db/columns.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { kiosks } from "../../db/schema/kiosks.ts";
import { refreshTokens, sessions } from "../../db/schema/sessions.ts";
import type { Config } from "../../config.ts";
import type { Dependencies } from "../../dependencies.ts";
import { UnauthorizedError } from "../../http/errors.ts";
import { getMember, type MemberReference } from "../members/queries.ts";
import { getOrganisation } from "../organisations/queries.ts";
import { signAccessToken } from "./access-tokens.ts";
import type { Identity, Session } from "./schemas.ts";

/** A session ends after this many days without a refresh. */
const SESSION_IDLE_DAYS = 90;

/** Exactly one of `memberId` and `kioskId` is set. */
export interface SessionOwner {
  orgId: string;
  memberId?: string | null;
  kioskId?: string | null;
}

function getSessionExpiry(): string {
  return addDays(new Date(), SESSION_IDLE_DAYS).toISOString();
}

export async function getIdentity(
  db: Executor,
  { orgId, memberId, kioskId }: SessionOwner,
): Promise<Identity> {
  const organisation = await getOrganisation(db, orgId);
  const member = memberId ? await getMember(db, orgId, memberId) : null;
  const kiosk = kioskId
    ? getFirstRow(
        await db
          .select({ id: kiosks.id, name: kiosks.name })
          .from(kiosks)
          .where(matchRow(kiosks, orgId, kioskId)),
      )
    : null;
  return { organisation, member, kiosk };
}

async function issueTokens(
  tx: Executor,
  config: Config,
  session: typeof sessions.$inferSelect,
  parentId?: string,
): Promise<Session> {
  const reference = { orgId: session.orgId, sessionId: session.id };
  const refreshToken = generateToken();
  await tx
    .insert(refreshTokens)
    .values({ ...reference, tokenHash: hashToken(refreshToken), parentId });

  const identity = await getIdentity(tx, session);
  if (identity.member?.active === false)
    throw new UnauthorizedError(`member ${identity.member.id} is deactivated`);
  return {
    accessToken: await signAccessToken(config.AUTH_SECRET, reference),
    refreshToken,
    ...identity,
  };
}

export async function createSession(
  tx: Executor,
  config: Config,
  owner: SessionOwner,
): Promise<Session> {
  const session = getFirstRow(
    await tx
      .insert(sessions)
      .values({ ...owner, expiresAt: getSessionExpiry() })
      .returning(),
  );
  return issueTokens(tx, config, session);
}

/** A token stays valid until one of its successors is used, so a lost reply signs no one out. */
export function refreshSession(
  { db, config }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  return runInTransaction(db, async (tx) => {
    const [token] = await tx
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
    if (!token) throw new UnauthorizedError("refreshToken is unknown or superseded");

    const [session] = await tx
      .update(sessions)
      .set({ expiresAt: getSessionExpiry() })
      .where(and(matchRow(sessions, token.orgId, token.sessionId), gt(sessions.expiresAt, NOW)))
      .returning();
    if (!session) throw new UnauthorizedError("refreshToken has expired");

    const isNotSuccessor = or(isNull(refreshTokens.parentId), ne(refreshTokens.parentId, token.id));
    await tx
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.id, token.id),
          isNotSuccessor,
        ),
      );
    return issueTokens(tx, config, session, token.id);
  });
}

/** Does nothing for an unknown token, so that a repeated logout succeeds. */
export async function endSession(
  { db, changes }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
  const [session] = await db.delete(sessions).where(inArray(sessions.id, sessionIds)).returning();
  if (session) changes.publish(session.orgId, ["sessions"]);
}

/** Publish the topic "sessions" after the commit, which closes the sockets of the ended sessions. */
export async function endMemberSessions(
  tx: Executor,
  { orgId, memberId }: MemberReference,
  keptSessionId?: string,
): Promise<void> {
  const isNotKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await tx
    .delete(sessions)
    .where(and(eq(sessions.orgId, orgId), eq(sessions.memberId, memberId), isNotKept));
}

export async function pruneSessions({ db }: Dependencies, now: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now.toISOString()));
}
