import { and, eq, gt } from "drizzle-orm";
import { hashPassword } from "../../crypto/passwords.ts";
import { hashCode } from "../../crypto/random-codes.ts";
import { NOW } from "../../db/columns.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { invites } from "../../db/schema/invites.ts";
import { members } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { createUser } from "../auth/service.ts";
import { assertMemberCapacity } from "../organisations/capacity.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import type { Organisation } from "../organisations/schemas.ts";
import type { Session } from "../sessions/schemas.ts";
import { createSession } from "../sessions/service.ts";
import { throttleAddress } from "../throttling/rate-limits.ts";
import type { JoinBody } from "./schemas.ts";

type InviteRow = typeof invites.$inferSelect;

function getValidInvite([invite]: InviteRow[]): InviteRow {
  if (invite) return invite;
  throw new ApiError(400, "invalid_invite", "inviteCode is unknown, used or expired", {
    field: "inviteCode",
  });
}

async function consumeInvite(
  tx: Executor,
  inviteCode: string,
): Promise<{ invite: InviteRow; organisation: Organisation }> {
  const condition = and(eq(invites.codeHash, hashCode(inviteCode)), gt(invites.expiresAt, NOW));
  const { orgId } = getValidInvite(await tx.select().from(invites).where(condition));
  // Lock the organisation before the invite, as a deactivation does: the reverse order would deadlock.
  const organisation = await lockOrganisation(tx, orgId);
  const invite = getValidInvite(await tx.delete(invites).where(condition).returning());
  return { invite, organisation };
}

export async function acceptInvite(
  { db, config, changes }: Dependencies,
  { inviteCode, displayName, password }: JoinBody,
  ipAddress?: string,
): Promise<Session> {
  await throttleAddress(db, "join", ipAddress);
  const passwordHash = await hashPassword(password);

  const session = await runInTransaction(db, async (tx) => {
    const { invite, organisation } = await consumeInvite(tx, inviteCode);
    const { orgId, email, role, memberId } = invite;
    if (!memberId) await assertMemberCapacity(tx, organisation);

    const authUserId = await createUser(tx, { orgId, email, passwordHash });
    const fields = { orgId, authUserId, role, displayName };
    const member = getFirstRow(
      memberId
        ? await tx
            .update(members)
            .set(fields)
            .where(matchRow(members, orgId, memberId))
            .returning()
        : await tx.insert(members).values(fields).returning(),
    );
    return createSession(tx, config, { orgId, memberId: member.id });
  });
  changes.publish(session.organisation.id, ["members", "invites"]);
  return session;
}
