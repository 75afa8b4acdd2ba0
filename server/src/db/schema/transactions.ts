import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import type { ConflictDetails } from "../../domain/action-rules.ts";
import { TRANSACTION_TYPES } from "../../domain/transactions.ts";
import { isoTimestamp, NOW, referenceWithinOrg } from "../columns.ts";
import { assets } from "./assets.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";

/** The append-only history. */
export const transactions = pgTable(
  "transactions",
  {
    ...entityColumns,
    /** For one asset, the order of commit. It also breaks ties between equal values of `at`. */
    sequence: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    clientId: uuid().notNull(),
    assetId: uuid().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    /** Null only for a queued kiosk action whose PIN matched no member. */
    actorId: uuid(),
    fromMemberId: uuid(),
    toMemberId: uuid(),
    jobNumber: text(),
    notes: text(),
    dueAt: isoTimestamp(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    viaKiosk: boolean().notNull().default(false),
    at: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull().default(NOW),
    /** Set when the action was rejected and so did not change the asset. */
    conflict: jsonb().$type<ConflictDetails>(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("transactions_asset_fk", [table.orgId, table.assetId], assets),
    referenceWithinOrg("transactions_actor_fk", [table.orgId, table.actorId], members),
    referenceWithinOrg("transactions_from_member_fk", [table.orgId, table.fromMemberId], members),
    referenceWithinOrg("transactions_to_member_fk", [table.orgId, table.toMemberId], members),
    unique("transactions_client_id_key").on(table.orgId, table.clientId),
    index("transactions_time_index").on(table.orgId, table.at, table.sequence),
    index("transactions_asset_index").on(table.assetId, table.at, table.sequence),
    index("transactions_actor_index").on(table.actorId, table.at, table.sequence),
    index("transactions_from_member_index").on(table.fromMemberId, table.at, table.sequence),
    index("transactions_to_member_index").on(table.toMemberId, table.at, table.sequence),
    index("transactions_job_index").on(
      table.orgId,
      sql`lower(${table.jobNumber})`,
      table.at,
      table.sequence,
    ),
  ],
);

export type TransactionRow = typeof transactions.$inferSelect;
