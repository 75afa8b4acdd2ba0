import { pgTable, primaryKey } from "drizzle-orm/pg-core";
import { bytea, isoTimestamp, NOW } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

export const photos = pgTable(
  "photos",
  {
    ...entityColumns,
    image: bytea().notNull(),
    thumbnail: bytea().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
