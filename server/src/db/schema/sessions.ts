import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp, referenceWithinOrg } from "../columns.ts";
import { kiosks } from "./kiosks.ts";
import { members } from "./members.ts";
import { entityColumns } from "./organisations.ts";

/** One signed-in device. Deleting the row ends its access token and its refresh tokens. */
export const sessions = pgTable(
  "sessions",
  {
    ...entityColumns,
    memberId: uuid(),
    kioskId: uuid(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg("sessions_member_fk", [table.orgId, table.memberId], members).onDelete(
      "cascade",
    ),
    referenceWithinOrg("sessions_kiosk_fk", [table.orgId, table.kioskId], kiosks).onDelete(
      "cascade",
    ),
    check("sessions_owner_check", sql`num_nonnulls(${table.memberId}, ${table.kioskId}) = 1`),
  ],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    ...entityColumns,
    sessionId: uuid().notNull(),
    tokenHash: text().notNull(),
    /** The id of the token that was exchanged for this one. */
    parentId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    referenceWithinOrg(
      "refresh_tokens_session_fk",
      [table.orgId, table.sessionId],
      sessions,
    ).onDelete("cascade"),
    unique("refresh_tokens_hash_key").on(table.tokenHash),
    index("refresh_tokens_session_index").on(table.sessionId),
  ],
);
