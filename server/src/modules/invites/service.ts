import { and, eq, inArray } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { invites } from "../../db/schema/invites.ts";
import { users } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError, NotFoundError } from "../../http/errors.ts";
import { assertActiveMember, getMember } from "../members/queries.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import type { Organisation } from "../organisations/schemas.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { consumeAttempt, type RateLimit } from "../throttling/rate-limits.ts";
import { inviteColumns, issueInvite } from "./issuance.ts";
import type { Invite, InviteBatch, InviteBatchBody, InviteBody, IssuedInvite } from "./schemas.ts";

const INVITES_PER_ORGANISATION: RateLimit = {
  name: "invite_organisation",
  maxAttempts: 1000,
  windowSeconds: 86_400,
};

/** Counts `emailCount` against the daily limit, then runs `operation` under the organisation's lock. */
async function runInviteTransaction<T>(
  { db, changes }: Dependencies,
  { orgId, emailCount }: { orgId: string; emailCount: number },
  operation: (tx: Executor, organisation: Organisation) => Promise<T>,
): Promise<T> {
  await consumeAttempt(db, INVITES_PER_ORGANISATION, orgId, emailCount);
  const result = await runInTransaction(db, async (tx) =>
    operation(tx, await lockOrganisation(tx, orgId)),
  );
  changes.publish(orgId, ["invites"]);
  return result;
}

async function findMemberEmails(tx: Executor, orgId: string, emails: string[]): Promise<string[]> {
  const rows = await tx
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.orgId, orgId), inArray(users.email, emails)));
  return rows.map(({ email }) => email);
}

async function assertInvitable(
  tx: Executor,
  orgId: string,
  { email, memberId }: InviteBody,
): Promise<void> {
  if ((await findMemberEmails(tx, orgId, [email])).length > 0)
    throw new ApiError(409, "already_member", "email already belongs to a member", {
      field: "email",
    });
  if (!memberId) return;

  await assertActiveMember(tx, orgId, memberId);
  if ((await getMember(tx, orgId, memberId)).authUserId)
    throw new ApiError(409, "already_member", `member ${memberId} already has an account`);
}

export function listInvites(db: Executor, orgId: string): Promise<Invite[]> {
  return db
    .select(inviteColumns)
    .from(invites)
    .where(eq(invites.orgId, orgId))
    .orderBy(invites.email);
}

export function createInvite(
  dependencies: Dependencies,
  { orgId, memberId: inviterId }: MemberAuth,
  body: InviteBody,
): Promise<IssuedInvite> {
  return runInviteTransaction(dependencies, { orgId, emailCount: 1 }, async (tx, organisation) => {
    await assertInvitable(tx, orgId, body);
    if (body.memberId)
      await tx
        .delete(invites)
        .where(and(eq(invites.orgId, orgId), eq(invites.memberId, body.memberId)));
    return issueInvite(tx, organisation, inviterId, body);
  });
}

export function createInviteBatch(
  dependencies: Dependencies,
  { orgId, memberId: inviterId }: MemberAuth,
  { emails, role }: InviteBatchBody,
): Promise<InviteBatch> {
  const uniqueEmails = new Set(emails);
  const emailCount = uniqueEmails.size;
  return runInviteTransaction(dependencies, { orgId, emailCount }, async (tx, organisation) => {
    const skippedEmails = await findMemberEmails(tx, orgId, emails);
    const issuedInvites: IssuedInvite[] = [];
    for (const email of uniqueEmails) {
      if (!skippedEmails.includes(email))
        issuedInvites.push(await issueInvite(tx, organisation, inviterId, { email, role }));
    }
    return { invites: issuedInvites, skippedEmails };
  });
}

export function resendInvite(
  dependencies: Dependencies,
  { orgId, memberId: inviterId }: MemberAuth,
  inviteId: string,
): Promise<IssuedInvite> {
  return runInviteTransaction(dependencies, { orgId, emailCount: 1 }, async (tx, organisation) => {
    const [invite] = await tx
      .select({ email: invites.email, role: invites.role, memberId: invites.memberId })
      .from(invites)
      .where(matchRow(invites, orgId, inviteId));
    if (!invite) throw new NotFoundError("invite", inviteId);
    return issueInvite(tx, organisation, inviterId, invite);
  });
}

export async function revokeInvite(
  { db, changes }: Dependencies,
  orgId: string,
  inviteId: string,
): Promise<void> {
  const [invite] = await db
    .delete(invites)
    .where(matchRow(invites, orgId, inviteId))
    .returning();
  if (!invite) throw new NotFoundError("invite", inviteId);
  changes.publish(orgId, ["invites"]);
}
