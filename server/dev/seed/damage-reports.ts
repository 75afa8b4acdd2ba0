import type { Executor } from "../../src/db/database.ts";
import type { DemoShop } from "./shop.ts";

export async function seedDamageReports(_tx: Executor, _shop: DemoShop): Promise<void> {}
