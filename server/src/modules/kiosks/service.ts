import { eq } from "drizzle-orm";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { kiosks } from "../../db/schema/kiosks.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError, NotFoundError } from "../../http/errors.ts";
import type { LoginBody } from "../auth/schemas.ts";
import { verifyCredentials } from "../auth/service.ts";
import type { KioskAuth } from "../sessions/auth.ts";
import type { Session } from "../sessions/schemas.ts";
import { createSession } from "../sessions/service.ts";
import type { Kiosk } from "./schemas.ts";

export async function createKiosk(
  { db, config, changes }: Dependencies,
  orgId: string,
  name: string,
): Promise<Session> {
  const session = await runInTransaction(db, async (tx) => {
    const kiosk = getFirstRow(await tx.insert(kiosks).values({ orgId, name }).returning());
    return createSession(tx, config, { orgId, kioskId: kiosk.id });
  });
  changes.publish(orgId, ["kiosks"]);
  return session;
}

export function listKiosks(db: Executor, orgId: string): Promise<Kiosk[]> {
  const { id, name, createdAt, lastUsedAt } = kiosks;
  return db
    .select({ id, name, createdAt, lastUsedAt })
    .from(kiosks)
    .where(eq(kiosks.orgId, orgId))
    .orderBy(createdAt, id);
}

/** Deleting the row deletes the kiosk's session, which ends its tokens and closes its socket. */
export async function revokeKiosk(
  { db, changes }: Dependencies,
  orgId: string,
  kioskId: string,
): Promise<void> {
  const [kiosk] = await db
    .delete(kiosks)
    .where(matchRow(kiosks, orgId, kioskId))
    .returning();
  if (!kiosk) throw new NotFoundError("kiosk", kioskId);
  changes.publish(orgId, ["kiosks", "sessions"]);
}

/** Revokes the calling kiosk and returns a session for the admin who has `credentials`. */
export async function exitKiosk(
  dependencies: Dependencies,
  { orgId, kioskId }: KioskAuth,
  credentials: LoginBody,
  ipAddress?: string,
): Promise<Session> {
  const { db, config } = dependencies;
  const member = await verifyCredentials(dependencies, credentials, ipAddress);
  if (member.orgId !== orgId || member.role !== "admin")
    throw new ApiError(403, "admin_required", `email is not that of an admin of orgId ${orgId}`);

  const session = await runInTransaction(db, (tx) =>
    createSession(tx, config, { orgId, memberId: member.id }),
  );
  await revokeKiosk(dependencies, orgId, kioskId);
  return session;
}
