import { bigint, integer, pgTable, varchar } from "drizzle-orm/pg-core";

/**
 * The counters of rate-limiter-flexible, which dictates the columns and their order.
 * There is no `orgId`: a login attempt for an unknown email has no organisation.
 */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
