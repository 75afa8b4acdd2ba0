import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { hashToken } from "../../crypto/random-codes.ts";
import type { Database } from "../../db/database.ts";
import { rateLimits } from "../../db/schema/rate-limits.ts";
import type { Dependencies } from "../../dependencies.ts";
import { RateLimitError } from "../../http/errors.ts";

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

// The counters are in PostgreSQL, so every server process shares them.
function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** Counts attempts by `subject`, and throws a `RateLimitError` when that passes the limit. */
export async function consumeAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
  attemptCount = 1,
): Promise<void> {
  try {
    await createLimiter(db, limit).consume(hashToken(subject), attemptCount);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes)
      throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
    throw rejection;
  }
}

export async function decrementAttemptCount(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(db, limit).reward(hashToken(subject));
}

export async function clearAttempts(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(db, limit).delete(hashToken(subject));
}

/** For a public route that hashes a password or sends email. It is loose: a whole crew shares one address. */
export function throttleAddress(db: Database, routeName: string, ipAddress = ""): Promise<void> {
  const limit = { name: `${routeName}_address`, maxAttempts: 500, windowSeconds: 900 };
  return consumeAttempt(db, limit, ipAddress);
}

export async function pruneRateLimits({ db }: Dependencies, now: Date): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
