import { eq } from "drizzle-orm";
import type { Request } from "express";
import { generateToken, hashToken } from "../../crypto/random-codes.ts";
import { NOW } from "../../db/columns.ts";
import type { Executor } from "../../db/database.ts";
import { ingestKeys } from "../../db/schema/trackers.ts";
import type { Dependencies } from "../../dependencies.ts";
import { UnauthorizedError } from "../../http/errors.ts";
import { getBearerToken } from "../sessions/auth.ts";
import type { IngestKeyStatus, NewIngestKey } from "./schemas.ts";

export async function getIngestKeyStatus(db: Executor, orgId: string): Promise<IngestKeyStatus> {
  const [row] = await db.select().from(ingestKeys).where(eq(ingestKeys.orgId, orgId));
  return { createdAt: row?.createdAt ?? null };
}

/** Replaces the organisation's key, if it has one. */
export async function createIngestKey(
  { db, changes }: Dependencies,
  orgId: string,
): Promise<NewIngestKey> {
  const ingestKey = generateToken();
  const keyHash = hashToken(ingestKey);
  await db
    .insert(ingestKeys)
    .values({ orgId, keyHash })
    .onConflictDoUpdate({ target: ingestKeys.orgId, set: { keyHash, createdAt: NOW } });
  changes.publish(orgId, ["trackers"]);
  return { ingestKey };
}

export async function authenticateIngestKey(
  request: Request,
  { db }: Dependencies,
): Promise<{ orgId: string }> {
  const ingestKey = getBearerToken(request) ?? request.query.key;
  if (typeof ingestKey !== "string")
    throw new UnauthorizedError(
      "an ingest key is required, as a Bearer token or the key parameter",
    );

  const [row] = await db
    .select({ orgId: ingestKeys.orgId })
    .from(ingestKeys)
    .where(eq(ingestKeys.keyHash, hashToken(ingestKey)));
  if (!row) throw new UnauthorizedError("the ingest key is unknown or has been replaced");
  return row;
}
