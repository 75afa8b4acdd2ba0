import type { Executor } from "../../src/db/database.ts";
import { issueInvite } from "../../src/modules/invites/issuance.ts";
import { getOrganisation } from "../../src/modules/organisations/queries.ts";
import type { DemoShop } from "./shop.ts";

/** The SMTP sink prints the invite's email, whose code can be used to try joining. */
export async function seedInvite(tx: Executor, { orgId, adminId }: DemoShop): Promise<void> {
  const organisation = await getOrganisation(tx, orgId);
  await issueInvite(tx, organisation, adminId, { email: "alex@northside.example", role: "member" });
}
