import { addDays } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import { hashPassword } from "../../crypto/passwords.ts";
import { generateCode, hashCode } from "../../crypto/random-codes.ts";
import { NOW } from "../../db/columns.ts";
import { runInTransaction } from "../../db/database.ts";
import { getFirstRow } from "../../db/rows.ts";
import { invites } from "../../db/schema/invites.ts";
import { members } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { createUser } from "../auth/service.ts";
import { enqueueEmail } from "../emails/outbox.ts";
import { assertMemberCapacity } from "../organisations/capacity.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import type { Session } from "../sessions/schemas.ts";
import { createSession } from "../sessions/service.ts";
import type { InviteBody, IssuedInvite, JoinBody } from "./schemas.ts";

const INVITE_LIFETIME_DAYS = 14;

export function createInvite(
  { db }: Dependencies,
  orgId: string,
  { email, role }: InviteBody,
): Promise<IssuedInvite> {
  const inviteCode = [generateCode(4), generateCode(4), generateCode(4)].join("-");
  const expiresAt = addDays(new Date(), INVITE_LIFETIME_DAYS).toISOString();

  return runInTransaction(db, async (tx) => {
    const organisation = await lockOrganisation(tx, orgId);
    const { id } = getFirstRow(
      await tx
        .insert(invites)
        .values({ orgId, email, role, expiresAt, codeHash: hashCode(inviteCode) })
        .returning(),
    );
    await enqueueEmail(tx, {
      orgId,
      deduplicationKey: `invite:${id}`,
      recipient: email,
      subject: `Join ${organisation.name} on Pegboard`,
      heading: `Join ${organisation.name}`,
      paragraphs: [
        `Open Pegboard, tap "Join with an invite code" and enter this code. It works for ${INVITE_LIFETIME_DAYS} days.`,
      ],
      code: inviteCode,
    });
    return { id, email, role, expiresAt, inviteCode };
  });
}

export async function acceptInvite(
  { db, config, changes }: Dependencies,
  body: JoinBody,
): Promise<Session> {
  const passwordHash = await hashPassword(body.password);

  const session = await runInTransaction(db, async (tx) => {
    const [invite] = await tx
      .delete(invites)
      .where(and(eq(invites.codeHash, hashCode(body.inviteCode)), gt(invites.expiresAt, NOW)))
      .returning();
    if (!invite)
      throw new ApiError(400, "invalid_invite", "inviteCode is unknown, used or expired", {
        field: "inviteCode",
      });

    const { orgId, email, role } = invite;
    await assertMemberCapacity(tx, await lockOrganisation(tx, orgId));
    const authUserId = await createUser(tx, { orgId, email, passwordHash });
    const member = getFirstRow(
      await tx
        .insert(members)
        .values({ orgId, authUserId, role, displayName: body.displayName })
        .returning(),
    );
    return createSession(tx, config, { orgId, memberId: member.id });
  });
  changes.publish(session.organisation.id, ["members", "invites"]);
  return session;
}
