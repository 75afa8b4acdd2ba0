import { json, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import type { ImportResult } from "../../modules/imports/schemas.ts";
import { isoTimestamp, NOW } from "../columns.ts";
import { entityColumns } from "./organisations.ts";

/** The imports that created assets. A repeated `clientId` is answered from here. */
export const assetImports = pgTable(
  "asset_imports",
  {
    orgId: entityColumns.orgId,
    clientId: uuid().notNull(),
    // Not jsonb, which rejects the NUL that a skipped row can contain.
    result: json().$type<ImportResult>().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.clientId] })],
);
