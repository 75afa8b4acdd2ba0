import type { Server } from "node:http";
import { WebSocket, WebSocketServer, type RawData } from "ws";
import { z } from "zod";
import type { Dependencies } from "../../dependencies.ts";
import {
  CHANGE_TOPICS,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
} from "../../domain/realtime.ts";
import { UnauthorizedError } from "../../http/errors.ts";
import { authenticateToken } from "../sessions/auth.ts";
import { startChangeListener } from "./change-listener.ts";
import type { ChangeNotification } from "./change-publisher.ts";
import { Subscribers } from "./subscribers.ts";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PONG_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
const MAX_MESSAGE_BYTES = 4096;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

const firstMessageSchema = z.object({ accessToken: z.string() });

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

function parseAccessToken(data: RawData): string {
  try {
    return firstMessageSchema.parse(JSON.parse(data.toString())).accessToken;
  } catch {
    throw new UnauthorizedError("first message must be JSON with an accessToken");
  }
}

// React Native does not expose ping frames, so the app needs a message to detect a dead connection.
function startHeartbeat(socket: WebSocket): void {
  const pongTimer = setTimeout(() => socket.terminate(), PONG_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => {
    socket.ping();
    sendMessage(socket, { type: "heartbeat" });
  }, HEARTBEAT_INTERVAL_MS);

  socket.on("pong", () => pongTimer.refresh());
  socket.once("close", () => {
    clearTimeout(pongTimer);
    clearInterval(heartbeatTimer);
  });
}

export async function startSocketServer(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<{ stop: () => Promise<void> }> {
  const { db, logger } = dependencies;
  const subscribers = new Subscribers();

  async function subscribeSocket(socket: WebSocket, firstMessage: RawData): Promise<void> {
    try {
      const auth = await authenticateToken(dependencies, parseAccessToken(firstMessage));
      if (socket.readyState !== WebSocket.OPEN) return;
      subscribers.add(socket, auth);
      startHeartbeat(socket);
      sendMessage(socket, { type: "ready" });
    } catch (error) {
      if (error instanceof UnauthorizedError)
        return socket.close(UNAUTHORIZED_CLOSE_CODE, error.message);
      logger.error({ error }, "socket authentication failed");
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  function forwardChange({ orgId, topics }: ChangeNotification): void {
    subscribers.broadcast(orgId, { type: "changed", topics });
    if (topics.includes("sessions")) {
      subscribers
        .closeEndedSessions(db, orgId)
        .catch((error: unknown) => logger.error({ error }, "session check failed"));
    }
  }

  const listener = await startChangeListener(dependencies, {
    onChange: forwardChange,
    onReconnect: () =>
      subscribers
        .listOrgIds()
        .forEach((orgId) => forwardChange({ orgId, topics: [...CHANGE_TOPICS] })),
  });

  const socketServer = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  socketServer.on("connection", (socket) => {
    const timeoutTimer = setTimeout(
      () => socket.close(UNAUTHORIZED_CLOSE_CODE, "no accessToken received"),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on("error", (error) => logger.info({ error }, "socket closed after an error"));
    socket.once("close", () => clearTimeout(timeoutTimer));
    socket.once("message", (data) => {
      clearTimeout(timeoutTimer);
      void subscribeSocket(socket, data);
    });
  });

  return {
    async stop() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await listener.stop();
    },
  };
}
