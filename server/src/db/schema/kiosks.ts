import { jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import type { PinFailure } from "../../domain/pin-throttle.ts";
import { isoTimestamp, NOW } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

export const kiosks = pgTable(
  "kiosks",
  {
    ...entityColumns,
    name: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    /** When the kiosk last sent a PIN. */
    lastUsedAt: isoTimestamp(),
    pinFailures: jsonb().$type<PinFailure[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
