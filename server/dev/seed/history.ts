import { randomUUID } from "node:crypto";
import type { AssetRow } from "../../src/db/schema/assets.ts";
import type { transactions } from "../../src/db/schema/transactions.ts";
import {
  addCalendarDays,
  getCalendarDate,
  getDayEnd,
  getDayStart,
} from "../../src/domain/calendar-dates.ts";
import { applyTransaction } from "../../src/domain/transactions.ts";
import { JOB_SITES, SHOP_POSITION, TIME_ZONE } from "./catalogue.ts";
import type { SeededRandom } from "./random.ts";

export const HISTORY_DAY_COUNT = 92;
const HOUR_MS = 3_600_000;

type NewTransaction = typeof transactions.$inferInsert;
type SimulatedAction = Omit<NewTransaction, "orgId" | "assetId" | "clientId">;

interface Simulation {
  memberIds: string[];
  random: SeededRandom;
}

function isWeekend(date: string): boolean {
  return [0, 6].includes(new Date(date).getUTCDay());
}

function simulateDay(
  { memberIds, random }: Simulation,
  asset: AssetRow,
  date: string,
  checkOutRate: number,
): SimulatedAction | undefined {
  if (isWeekend(date) && random.getFraction() > 0.2) return undefined;
  const pickTimeAfter = (hour: number): string =>
    new Date(
      Date.parse(getDayStart(date, TIME_ZONE)) + (hour + 2 * random.getFraction()) * HOUR_MS,
    ).toISOString();
  const memberId = random.pickItem(memberIds);
  const sample = random.getFraction();

  if (asset.holderId === null) {
    if (sample >= checkOutRate) return undefined;
    const dueAt = getDayEnd(addCalendarDays(date, random.pickItem([0, 1, 3, 7, 7, 14])), TIME_ZONE);
    return {
      ...random.pickItem(JOB_SITES),
      type: "check_out",
      at: pickTimeAfter(7),
      actorId: memberId,
      toMemberId: memberId,
      dueAt,
    };
  }

  const custody = {
    actorId: asset.holderId,
    fromMemberId: asset.holderId,
    jobNumber: asset.jobNumber,
    dueAt: asset.dueAt,
  };
  const isDue = asset.dueAt !== null && getCalendarDate(asset.dueAt, TIME_ZONE) <= date;
  if (sample < (isDue ? 0.7 : 0.12)) {
    return {
      ...custody,
      ...SHOP_POSITION,
      type: "check_in",
      at: pickTimeAfter(15),
      viaKiosk: random.getFraction() < 0.3,
    };
  }
  if (sample > 0.94 && memberId !== asset.holderId)
    return { ...custody, type: "handoff", at: pickTimeAfter(9), toMemberId: memberId };
  return undefined;
}

/** Simulates the use of one asset up to now. Returns its transactions and its resulting state. */
export function simulateHistory(
  simulation: Simulation,
  initialAsset: AssetRow,
): { asset: AssetRow; rows: NewTransaction[] } {
  const now = new Date().toISOString();
  const today = getCalendarDate(now, TIME_ZONE);
  const checkOutRate = simulation.random.pickItem([0, 0.04, 0.08, 0.08, 0.12, 0.12, 0.2, 0.2, 0.4]);
  const rows: NewTransaction[] = [];
  let asset = initialAsset;

  for (let dayOffset = -HISTORY_DAY_COUNT + 1; dayOffset <= 0; dayOffset++) {
    const action = simulateDay(simulation, asset, addCalendarDays(today, dayOffset), checkOutRate);
    if (!action || action.at > now) continue;
    const row = {
      ...action,
      orgId: asset.orgId,
      assetId: asset.id,
      clientId: randomUUID(),
      receivedAt: action.at,
    };
    rows.push(row);
    asset = applyTransaction(asset, row);
  }
  return { asset, rows };
}
