import { eq } from "drizzle-orm";
import { runInTransaction } from "../../db/database.ts";
import { emailOutbox } from "../../db/schema/email-outbox.ts";
import { invites } from "../../db/schema/invites.ts";
import { members, users } from "../../db/schema/members.ts";
import { organisationDeletions, organisations } from "../../db/schema/organisations.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { ingestKeys } from "../../db/schema/trackers.ts";
import type { Dependencies } from "../../dependencies.ts";
import { isLastAdmin } from "../../domain/accounts.ts";
import { ApiError } from "../../http/errors.ts";
import { reauthenticateUser } from "../auth/service.ts";
import { listAdmins } from "../members/queries.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { getOrganisation, lockOrganisation } from "./queries.ts";
import type { Organisation, OrganisationChanges } from "./schemas.ts";

type OrganisationFields = OrganisationChanges &
  Partial<Pick<Organisation, "plan" | "billingCustomerId">>;

export async function updateOrganisation(
  { db, changes }: Dependencies,
  orgId: string,
  fields: OrganisationFields,
): Promise<Organisation> {
  if (Object.keys(fields).length > 0) {
    await db.update(organisations).set(fields).where(eq(organisations.id, orgId));
    changes.publish(orgId, ["organisation"]);
  }
  return getOrganisation(db, orgId);
}

/** Ends all access at once. `purgeDeletedOrganisations` then erases the rows, which can outlast a request. */
export async function deleteOrganisation(
  { db, changes }: Dependencies,
  auth: MemberAuth,
  password: string,
): Promise<void> {
  const { orgId, memberId } = auth;
  await reauthenticateUser(db, auth, password);

  await runInTransaction(db, async (tx) => {
    await lockOrganisation(tx, orgId);
    if (!isLastAdmin(memberId, await listAdmins(tx, orgId)))
      throw new ApiError(409, "not_last_admin", `member ${memberId} is not the only active admin`);

    await tx.insert(organisationDeletions).values({ orgId });
    await tx
      .update(members)
      .set({ active: false, authUserId: null })
      .where(eq(members.orgId, orgId));
    for (const table of [sessions, ingestKeys, invites, users, emailOutbox])
      await tx.delete(table).where(eq(table.orgId, orgId));
  });
  changes.publish(orgId, ["sessions"]);
}
