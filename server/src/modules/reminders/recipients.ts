import { and, eq, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { members, users } from "../../db/schema/members.ts";
import { organisations } from "../../db/schema/organisations.ts";

export interface Recipient {
  orgId: string;
  memberId: string;
  email: string;
  joinedAt: string;
  isDigestEnabled: boolean;
  isAdmin: boolean;
  orgName: string;
  timeZone: string;
}

/** Returns the active members who match `condition` and have an email address. */
export async function listRecipients(
  db: Executor,
  condition: SQL | undefined,
): Promise<Recipient[]> {
  const rows = await db
    .select({
      orgId: members.orgId,
      memberId: members.id,
      email: users.email,
      joinedAt: members.createdAt,
      isDigestEnabled: users.isDigestEnabled,
      role: members.role,
      orgName: organisations.name,
      timeZone: organisations.timeZone,
    })
    .from(members)
    .innerJoin(users, and(eq(users.orgId, members.orgId), eq(users.id, members.authUserId)))
    .innerJoin(organisations, eq(organisations.id, members.orgId))
    .where(and(eq(members.active, true), condition));
  return rows.map(({ role, ...row }) => ({ ...row, isAdmin: role === "admin" }));
}
