import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
} from "@domain/realtime";
import { getBackoffDelayMs } from "@/libs/backoff";
import type { ServerCache } from "./server-cache";

const POLL_INTERVAL_MS = 15_000;
const POLLS_PER_CONSISTENCY_CHECK = 4;
const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface LiveUpdatesOptions {
  apiUrl: string;
  cache: Pick<ServerCache, "refreshTopics" | "hasFailedQuery">;
  getAccessToken: () => string;
  isOnline: () => boolean;
  onReconnect: () => void;
}

/** Refreshes the cache when the server pushes a change, and by polling while the socket is down. */
export class LiveUpdates {
  private socket: WebSocket | undefined;
  private isReady = false;
  private failureCount = 0;
  private pollCount = 0;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LiveUpdatesOptions) {}

  /** Opens a new socket, in place of the current one if there is one. */
  start(): void {
    this.stop();
    this.failureCount = 0;
    this.pollTimer = setInterval(() => this.pollIfNeeded(), POLL_INTERVAL_MS);
    this.openSocket();
  }

  stop(): void {
    clearInterval(this.pollTimer);
    clearTimeout(this.reconnectTimer);
    this.closeSocket();
  }

  private pollIfNeeded(): void {
    const { cache, isOnline } = this.options;
    if (!this.isReady || !isOnline() || cache.hasFailedQuery()) void cache.refreshTopics();
    // A server process that is killed between a commit and its notification pushes nothing.
    else if (++this.pollCount % POLLS_PER_CONSISTENCY_CHECK === 0)
      void cache.refreshTopics(["assets", "members", "reservations"]);
  }

  private openSocket(): void {
    const socket = new WebSocket(this.options.apiUrl.replace(/^http/, "ws") + SOCKET_PATH);
    socket.onopen = () =>
      socket.send(JSON.stringify({ accessToken: this.options.getAccessToken() }));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleDisconnect(code);
    this.socket = socket;
    this.restartHeartbeatTimer();
  }

  private closeSocket(): void {
    clearTimeout(this.heartbeatTimer);
    this.isReady = false;
    if (!this.socket) return;
    Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
    this.socket.close();
    this.socket = undefined;
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => this.handleDisconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  private handleMessage(message: ServerMessage): void {
    const { cache, onReconnect } = this.options;
    this.restartHeartbeatTimer();

    if (message.type === "changed") {
      // The signed-in member's own name and role are part of the identity.
      void cache.refreshTopics(
        message.topics.includes("members") ? [...message.topics, "organisation"] : message.topics,
      );
    } else if (message.type === "ready") {
      this.isReady = true;
      this.failureCount = 0;
      void cache.refreshTopics();
      onReconnect();
    }
  }

  private handleDisconnect(closeCode?: number): void {
    // One request shows whether the server is reachable, and renews an expired access token.
    if (this.isReady || closeCode === UNAUTHORIZED_CLOSE_CODE)
      void this.options.cache.refreshTopics(["organisation"]);
    this.closeSocket();
    this.reconnectTimer = setTimeout(
      () => this.openSocket(),
      getBackoffDelayMs(this.failureCount++),
    );
  }
}
