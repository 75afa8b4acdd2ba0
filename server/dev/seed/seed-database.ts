import { connectDatabase, runInTransaction } from "../../src/db/database.ts";
import { applyMigrations } from "../../src/db/migrations.ts";
import { organisations } from "../../src/db/schema/organisations.ts";
import { createLogger } from "../../src/logger.ts";
import { seedConflict } from "./conflict.ts";
import { seedDamageReports } from "./damage-reports.ts";
import { seedInvite } from "./invite.ts";
import { seedKiosks } from "./kiosks.ts";
import { seedReservations } from "./reservations.ts";
import { seedShop } from "./shop.ts";
import { seedTrackers } from "./trackers.ts";

/** Migrates the database and, if it has no organisation yet, adds the demo shop. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
  await applyMigrations(databaseUrl);
  const db = connectDatabase(databaseUrl, createLogger("warn"));
  try {
    if ((await db.$count(organisations)) > 0) return;
    await runInTransaction(db, async (tx) => {
      const shop = await seedShop(tx);
      await seedDamageReports(tx, shop);
      await seedReservations(tx, shop);
      await seedTrackers(tx, shop);
      await seedKiosks(tx, shop);
      await seedInvite(tx, shop);
      await seedConflict(tx, shop);
    });
  } finally {
    await db.$client.end();
  }
}
