import type { Executor } from "../../src/db/database.ts";
import type { DemoShop } from "./shop.ts";

export async function seedReservations(_tx: Executor, _shop: DemoShop): Promise<void> {}
