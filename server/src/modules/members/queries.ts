import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { members, users } from "../../db/schema/members.ts";
import { openSyncWindow } from "../../db/sync-cursor.ts";
import { ApiError, NotFoundError } from "../../http/errors.ts";
import type { SyncPage } from "../../http/schemas.ts";
import type { Auth } from "../sessions/auth.ts";
import type { Member } from "./schemas.ts";

export interface MemberReference {
  orgId: string;
  memberId: string;
}

function selectMembers(db: Executor, orgId: string, condition: SQL | undefined): Promise<Member[]> {
  return db
    .select({
      id: members.id,
      orgId: members.orgId,
      authUserId: members.authUserId,
      displayName: members.displayName,
      email: users.email,
      role: members.role,
      active: members.active,
      hasPin: sql<boolean>`${members.kioskPinHash} is not null`,
      deletedAt: members.deletedAt,
    })
    .from(members)
    .leftJoin(users, and(eq(users.orgId, members.orgId), eq(users.id, members.authUserId)))
    .where(and(eq(members.orgId, orgId), condition));
}

export async function getMember(db: Executor, orgId: string, memberId: string): Promise<Member> {
  const [member] = await selectMembers(db, orgId, eq(members.id, memberId));
  if (!member) throw new NotFoundError("member", memberId);
  return member;
}

export function listAdmins(db: Executor, orgId: string): Promise<Member[]> {
  return selectMembers(db, orgId, eq(members.role, "admin"));
}

export async function assertActiveMember(
  db: Executor,
  orgId: string,
  memberId: string,
): Promise<void> {
  const member = await getMember(db, orgId, memberId);
  if (!member.active)
    throw new ApiError(422, "member_inactive", `member ${memberId} is deactivated`, { memberId });
}

export async function listMembers(
  db: Executor,
  { orgId, role }: Auth,
  since?: string,
): Promise<SyncPage<Member>> {
  const { condition, ...page } = await openSyncWindow(db, members, since, role);
  const items = await selectMembers(db, orgId, condition);
  return {
    ...page,
    items: role === "admin" ? items : items.map((member) => ({ ...member, email: null })),
  };
}
