import { and, eq, or } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { invites } from "../../db/schema/invites.ts";
import { members } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { isLastAdmin } from "../../domain/accounts.ts";
import type { ChangeTopic } from "../../domain/realtime.ts";
import { ApiError } from "../../http/errors.ts";
import { assertMemberCapacity } from "../organisations/capacity.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import { cancelMemberReservations } from "../reservations/cancellation.ts";
import { endMemberSessions } from "../sessions/service.ts";
import { setMemberPin } from "./pins.ts";
import { getMember, listAdmins, type MemberReference } from "./queries.ts";
import type { Member, MemberBody, MemberChanges } from "./schemas.ts";

// "organisation" makes the member's own devices reread GET /me.
export const MEMBER_TOPICS: ChangeTopic[] = ["members", "organisation", "invites"];
export const DEACTIVATION_TOPICS: ChangeTopic[] = [...MEMBER_TOPICS, "sessions", "reservations"];

/** Precedes a demotion or a deactivation, under the organisation's lock. */
async function prepareAccessRemoval(
  tx: Executor,
  { orgId, memberId }: MemberReference,
): Promise<void> {
  if (isLastAdmin(memberId, await listAdmins(tx, orgId)))
    throw new ApiError(409, "last_admin", `member ${memberId} is the only active admin`);

  // An inviter has seen the codes of their invites, and could regain access with one.
  const involvesMember = or(eq(invites.inviterId, memberId), eq(invites.memberId, memberId));
  await tx.delete(invites).where(and(eq(invites.orgId, orgId), involvesMember));
}

/** The caller holds the organisation's lock, and publishes `DEACTIVATION_TOPICS` after the commit. */
export async function deactivateMember(tx: Executor, reference: MemberReference): Promise<void> {
  const { orgId, memberId } = reference;
  await prepareAccessRemoval(tx, reference);
  await tx
    .update(members)
    .set({ active: false, kioskPinHash: null })
    .where(matchRow(members, orgId, memberId));
  await endMemberSessions(tx, reference);
  await cancelMemberReservations(tx, orgId, memberId);
}

export async function createMember(
  { db, config, changes }: Dependencies,
  orgId: string,
  { displayName, kioskPin }: MemberBody,
): Promise<Member> {
  const member = await runInTransaction(db, async (tx) => {
    await assertMemberCapacity(tx, await lockOrganisation(tx, orgId));
    const { id } = getFirstRow(
      await tx.insert(members).values({ orgId, displayName, role: "member" }).returning(),
    );
    if (kioskPin) await setMemberPin(tx, config, { orgId, memberId: id }, kioskPin);
    return getMember(tx, orgId, id);
  });
  changes.publish(orgId, ["members"]);
  return member;
}

export async function updateMember(
  { db, config, changes }: Dependencies,
  reference: MemberReference,
  { displayName, role, active, kioskPin }: MemberChanges,
): Promise<Member> {
  const { orgId, memberId } = reference;
  const updatedMember = await runInTransaction(db, async (tx) => {
    const organisation = await lockOrganisation(tx, orgId);
    const member = await getMember(tx, orgId, memberId);
    if (member.deletedAt)
      throw new ApiError(409, "member_deleted", `member ${memberId} deleted their account`);

    if (active === false && member.active) await deactivateMember(tx, reference);
    if (active === true && !member.active) await assertMemberCapacity(tx, organisation);
    if (role === "member" && member.role === "admin") await prepareAccessRemoval(tx, reference);
    if (displayName || role || active)
      await tx
        .update(members)
        .set({ displayName, role, active })
        .where(matchRow(members, orgId, memberId));
    if (kioskPin !== undefined) await setMemberPin(tx, config, reference, kioskPin);
    return getMember(tx, orgId, memberId);
  });
  changes.publish(orgId, active === false ? DEACTIVATION_TOPICS : MEMBER_TOPICS);
  return updatedMember;
}
