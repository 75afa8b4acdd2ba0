import { eq } from "drizzle-orm";
import type { WebSocket } from "ws";
import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { UNAUTHORIZED_CLOSE_CODE, type ServerMessage } from "../../domain/realtime.ts";
import type { SessionReference } from "../sessions/access-tokens.ts";

/** The authenticated sockets of this process, grouped by organisation. */
export class Subscribers {
  private readonly socketsByOrgId = new Map<string, Map<WebSocket, SessionReference>>();

  add(socket: WebSocket, session: SessionReference): void {
    const sockets =
      this.socketsByOrgId.get(session.orgId) ?? new Map<WebSocket, SessionReference>();
    this.socketsByOrgId.set(session.orgId, sockets.set(socket, session));
    socket.once("close", () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByOrgId.delete(session.orgId);
    });
  }

  listOrgIds(): string[] {
    return [...this.socketsByOrgId.keys()];
  }

  broadcast(orgId: string, message: ServerMessage): void {
    const payload = JSON.stringify(message);
    for (const socket of this.socketsByOrgId.get(orgId)?.keys() ?? []) socket.send(payload);
  }

  async closeEndedSessions(db: Executor, orgId: string): Promise<void> {
    const sockets = [...(this.socketsByOrgId.get(orgId) ?? [])];
    if (sockets.length === 0) return;

    const rows = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.orgId, orgId));
    const activeSessionIds = new Set(rows.map((row) => row.id));
    for (const [socket, { sessionId }] of sockets) {
      if (!activeSessionIds.has(sessionId))
        socket.close(UNAUTHORIZED_CLOSE_CODE, "session has ended");
    }
  }
}
