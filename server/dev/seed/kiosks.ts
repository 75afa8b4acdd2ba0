import { subDays, subHours } from "date-fns";
import type { Executor } from "../../src/db/database.ts";
import { kiosks } from "../../src/db/schema/kiosks.ts";
import { HISTORY_DAY_COUNT } from "./history.ts";
import type { DemoShop } from "./shop.ts";

export async function seedKiosks(tx: Executor, { orgId }: DemoShop): Promise<void> {
  const now = new Date();
  await tx.insert(kiosks).values({
    orgId,
    name: "Tool crib",
    createdAt: subDays(now, HISTORY_DAY_COUNT).toISOString(),
    lastUsedAt: subHours(now, 3).toISOString(),
  });
}
