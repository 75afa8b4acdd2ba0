import type pg from "pg";
import { connectClient } from "../../db/database.ts";
import type { Dependencies } from "../../dependencies.ts";
import { CHANGE_CHANNEL, type ChangeNotification } from "./change-publisher.ts";

const RECONNECT_DELAY_MS = 500;

interface ChangeHandlers {
  onChange: (notification: ChangeNotification) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Receives the notifications of every server process, and reconnects until it is stopped. */
export async function startChangeListener(
  { config, logger }: Dependencies,
  handlers: ChangeHandlers,
): Promise<{ stop: () => Promise<void> }> {
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function openConnection(): Promise<void> {
    client = await connectClient(config.DATABASE_URL);
    if (isStopped) return client.end();
    client.on("error", (error) => logger.warn({ error }, "change listener connection lost"));
    client.on("end", scheduleReconnect);
    client.on("notification", ({ payload }) => payload && handlers.onChange(JSON.parse(payload)));
    await client.query(`listen ${CHANGE_CHANNEL}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => openConnection().then(handlers.onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await openConnection();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
