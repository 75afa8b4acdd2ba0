import { and, eq, sql } from "drizzle-orm";
import type { Request } from "express";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { matchRow } from "../../db/rows.ts";
import { members } from "../../db/schema/members.ts";
import { sessions } from "../../db/schema/sessions.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { MemberRole } from "../../domain/roles.ts";
import { UnauthorizedError } from "../../http/errors.ts";
import { verifyAccessToken, type SessionReference } from "./access-tokens.ts";

export interface MemberAuth extends SessionReference {
  role: MemberRole;
  memberId: string;
}

export interface KioskAuth extends SessionReference {
  role: "kiosk";
  kioskId: string;
}

export interface AuthByRole {
  admin: MemberAuth;
  member: MemberAuth;
  kiosk: KioskAuth;
}

export type Role = keyof AuthByRole;
export type Auth = AuthByRole[Role];

const selectSession = definePreparedQuery((db) =>
  db
    .select({
      kioskId: sessions.kioskId,
      member: { id: members.id, role: members.role, active: members.active },
    })
    .from(sessions)
    .leftJoin(members, and(eq(members.orgId, sessions.orgId), eq(members.id, sessions.memberId)))
    .where(matchRow(sessions, sql.placeholder("orgId"), sql.placeholder("sessionId")))
    .prepare("select_session"),
);

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

/** Reads the session, role and active status on every call, so that a change applies at once. */
export async function authenticateToken(
  { config, db }: Dependencies,
  accessToken: string,
): Promise<Auth> {
  const { orgId, sessionId } = await verifyAccessToken(config.AUTH_SECRET, accessToken);
  const [session] = await selectSession(db).execute({ orgId, sessionId });

  if (session?.kioskId) return { orgId, sessionId, role: "kiosk", kioskId: session.kioskId };
  if (session?.member?.active)
    return { orgId, sessionId, role: session.member.role, memberId: session.member.id };
  throw new UnauthorizedError(`session ${sessionId} has ended`);
}
