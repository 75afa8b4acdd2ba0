import { and, eq, isNotNull } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { invites } from "../../db/schema/invites.ts";
import { members } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { ChangeTopic } from "../../domain/realtime.ts";
import { ApiError } from "../../http/errors.ts";
import { assertMemberCapacity } from "../organisations/capacity.ts";
import { lockOrganisation } from "../organisations/queries.ts";
import { cancelMemberReservations } from "../reservations/cancellation.ts";
import { endMemberSessions } from "../sessions/service.ts";
import { setMemberPin } from "./pins.ts";
import { getMember } from "./queries.ts";
import type { Member, MemberBody, MemberChanges } from "./schemas.ts";

export const DEACTIVATION_TOPICS: ChangeTopic[] = [
  "members",
  "sessions",
  "reservations",
  "invites",
];

/** Call this after the change, under the organisation's lock. An admin without an account cannot sign in, so does not count. */
async function assertAdminRemains(tx: Executor, orgId: string): Promise<void> {
  const adminCount = await tx.$count(
    members,
    and(
      eq(members.orgId, orgId),
      eq(members.role, "admin"),
      eq(members.active, true),
      isNotNull(members.authUserId),
    ),
  );
  if (adminCount === 0)
    throw new ApiError(409, "last_admin", `organisation ${orgId} must keep 1 active admin`);
}

/** The caller holds the organisation's lock, and publishes `DEACTIVATION_TOPICS` after the commit. */
export async function deactivateMember(tx: Executor, { orgId, id }: Member): Promise<void> {
  await tx
    .update(members)
    .set({ active: false, kioskPinHash: null })
    .where(matchRow(members, orgId, id));
  await assertAdminRemains(tx, orgId);
  await endMemberSessions(tx, { orgId, memberId: id });
  await cancelMemberReservations(tx, orgId, id);
  await tx.delete(invites).where(and(eq(invites.orgId, orgId), eq(invites.memberId, id)));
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
  orgId: string,
  memberId: string,
  { displayName, role, active, kioskPin }: MemberChanges,
): Promise<Member> {
  const updatedMember = await runInTransaction(db, async (tx) => {
    const organisation = await lockOrganisation(tx, orgId);
    const member = await getMember(tx, orgId, memberId);
    if (member.deletedAt)
      throw new ApiError(409, "member_deleted", `member ${memberId} deleted their account`);

    const condition = matchRow(members, orgId, memberId);
    if (active === false && member.active) await deactivateMember(tx, member);
    if (active === true && !member.active) {
      await assertMemberCapacity(tx, organisation);
      await tx.update(members).set({ active }).where(condition);
    }
    if (displayName || role) await tx.update(members).set({ displayName, role }).where(condition);
    if (role === "member") await assertAdminRemains(tx, orgId);
    if (kioskPin !== undefined) await setMemberPin(tx, config, { orgId, memberId }, kioskPin);
    return getMember(tx, orgId, memberId);
  });
  changes.publish(orgId, active === false ? DEACTIVATION_TOPICS : ["members"]);
  return updatedMember;
}
