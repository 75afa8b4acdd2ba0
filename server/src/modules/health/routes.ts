import { sql } from "drizzle-orm";
import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";

export const healthRoutes = [
  defineRoute({
    method: "get",
    path: "/health",
    summary: "Check that the server reaches its database",
    access: "public",
    response: z.object({ status: z.string() }),
    async handle(_input, { db, logger }) {
      try {
        await db.execute(sql`select 1`);
        return { status: "ok" };
      } catch (error) {
        logger.warn({ error }, "health check failed");
        throw new ApiError(503, "database_unavailable", "database at DATABASE_URL does not answer");
      }
    },
  }),
];
