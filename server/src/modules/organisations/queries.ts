import { eq } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { organisations } from "../../db/schema/organisations.ts";
import { PLAN_LIMITS } from "../../domain/plans.ts";
import { NotFoundError } from "../../http/errors.ts";
import type { Organisation } from "./schemas.ts";

function toOrganisation(
  row: typeof organisations.$inferSelect | undefined,
  orgId: string,
): Organisation {
  if (!row) throw new NotFoundError("organisation", orgId);
  return { ...row, ...PLAN_LIMITS[row.plan] };
}

export async function getOrganisation(db: Executor, orgId: string): Promise<Organisation> {
  const [row] = await db.select().from(organisations).where(eq(organisations.id, orgId));
  return toOrganisation(row, orgId);
}

/** Serialises checks that span the organisation. Take this lock before any asset lock. */
export async function lockOrganisation(tx: Executor, orgId: string): Promise<Organisation> {
  // "no key update" does not block the foreign key checks of unrelated inserts.
  const [row] = await tx
    .select()
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for("no key update");
  return toOrganisation(row, orgId);
}
