import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { isoTimestamp, NOW } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

export const kiosks = pgTable(
  "kiosks",
  {
    ...entityColumns,
    name: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
