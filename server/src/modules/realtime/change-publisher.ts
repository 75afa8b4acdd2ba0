import { sql } from "drizzle-orm";
import type { Logger } from "pino";
import type { Database } from "../../db/database.ts";
import type { ChangeTopic } from "../../domain/realtime.ts";

export const CHANGE_CHANNEL = "pegboard_changes";
const BATCH_DELAY_MS = 20;

export interface ChangeNotification {
  orgId: string;
  topics: ChangeTopic[];
}

/** Tells every server process what changed. Changes within `BATCH_DELAY_MS` share one statement. */
export class ChangePublisher {
  private readonly topicsByOrgId = new Map<string, Set<ChangeTopic>>();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Database,
    private readonly logger: Logger,
  ) {}

  /** Call this after the commit: NOTIFY inside a transaction serialises all commits. */
  publish(orgId: string, topics: ChangeTopic[]): void {
    this.topicsByOrgId.set(orgId, new Set([...(this.topicsByOrgId.get(orgId) ?? []), ...topics]));
    this.timer ??= setTimeout(() => void this.flush(), BATCH_DELAY_MS);
  }

  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const payloads = [...this.topicsByOrgId].map(([orgId, topics]) =>
      JSON.stringify({ orgId, topics: [...topics] }),
    );
    this.topicsByOrgId.clear();
    if (payloads.length === 0) return;

    try {
      await this.db.execute(
        sql`select pg_notify(${CHANGE_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) as payload`,
      );
    } catch (error) {
      // The write itself is committed, and clients receive it with their next sync.
      this.logger.warn({ error }, "change notification failed");
    }
  }
}
