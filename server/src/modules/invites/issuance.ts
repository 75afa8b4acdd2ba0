import { addDays } from "date-fns";
import { generateGroupedCode, hashCode } from "../../crypto/random-codes.ts";
import type { Executor } from "../../db/database.ts";
import { getFirstRow } from "../../db/rows.ts";
import { invites } from "../../db/schema/invites.ts";
import { getInviteLink, INVITE_LIFETIME_DAYS } from "../../domain/invites.ts";
import { enqueueEmail } from "../emails/outbox.ts";
import type { Organisation } from "../organisations/schemas.ts";
import type { InviteBody, IssuedInvite } from "./schemas.ts";

const CODE_GROUP_COUNT = 3;

export const inviteColumns = {
  id: invites.id,
  email: invites.email,
  role: invites.role,
  memberId: invites.memberId,
  expiresAt: invites.expiresAt,
};

/** Emails a new code. It replaces the code of an earlier invite to the same email. */
export async function issueInvite(
  tx: Executor,
  organisation: Organisation,
  inviterId: string,
  { email, role, memberId = null }: Omit<InviteBody, "memberId"> & { memberId?: string | null },
): Promise<IssuedInvite> {
  const orgId = organisation.id;
  const inviteCode = generateGroupedCode(CODE_GROUP_COUNT);
  const codeHash = hashCode(inviteCode);
  const expiresAt = addDays(new Date(), INVITE_LIFETIME_DAYS).toISOString();
  const fields = { role, memberId, inviterId, codeHash, expiresAt };

  const invite = getFirstRow(
    await tx
      .insert(invites)
      .values({ orgId, email, ...fields })
      .onConflictDoUpdate({ target: [invites.orgId, invites.email], set: fields })
      .returning(inviteColumns),
  );
  await enqueueEmail(tx, {
    orgId,
    deduplicationKey: `invite:${codeHash}`,
    recipient: email,
    subject: `Join ${organisation.name} on Pegboard`,
    heading: `Join ${organisation.name}`,
    paragraphs: [
      `Open Pegboard, tap "Join with an invite code" and enter this code. It works for ${INVITE_LIFETIME_DAYS} days.`,
    ],
    code: inviteCode,
    link: { label: "Open in Pegboard", url: getInviteLink(inviteCode) },
  });
  return { ...invite, inviteCode };
}
