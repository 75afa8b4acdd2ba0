import { eq } from "drizzle-orm";
import type { Executor } from "../../src/db/database.ts";
import { assets, type AssetRow } from "../../src/db/schema/assets.ts";
import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getDayStart,
  getInstant,
  type CalendarDate,
  type ClockTime,
} from "../../src/domain/calendar-dates.ts";
import type { ReservationStatus, TimeRange } from "../../src/domain/reservations.ts";
import { insertReservations } from "../../src/modules/reservations/queries.ts";
import { TIME_ZONE } from "./catalogue.ts";
import type { DemoShop } from "./shop.ts";

interface DemoReservation {
  itemNames: string[];
  /** An index into `DemoShop.memberIds`. */
  memberIndex: number;
  /** The first and the last day, counted from today. */
  dayOffsets: [number, number];
  times?: [ClockTime, ClockTime];
  status?: ReservationStatus;
}

const DEMO_RESERVATIONS: DemoReservation[] = [
  { itemNames: ["Extension ladder, 24 ft"], memberIndex: 3, dayOffsets: [0, 2] },
  { itemNames: ["Vacuum pump", "Micron gauge"], memberIndex: 0, dayOffsets: [0, 1] },
  { itemNames: ["Laser measure"], memberIndex: 1, dayOffsets: [0, 1] },
  { itemNames: ["Thermal camera"], memberIndex: 3, dayOffsets: [2, 3] },
  { itemNames: ["Thermal camera"], memberIndex: 0, dayOffsets: [6, 6], times: ["08:00", "12:00"] },
  { itemNames: ["Drain camera"], memberIndex: 1, dayOffsets: [3, 3], times: ["13:00", "17:00"] },
  { itemNames: ["Duct lift", "Chain hoist", "Generator"], memberIndex: 2, dayOffsets: [4, 8] },
  { itemNames: ["Core drill"], memberIndex: 0, dayOffsets: [9, 11] },
  { itemNames: ["Airflow hood"], memberIndex: 0, dayOffsets: [-5, -4], status: "fulfilled" },
  { itemNames: ["Pipe freeze kit"], memberIndex: 0, dayOffsets: [-9, -9], status: "expired" },
  { itemNames: ["Rotary laser"], memberIndex: 1, dayOffsets: [-12, -10], status: "cancelled" },
  { itemNames: ["Thermal camera"], memberIndex: 4, dayOffsets: [-16, -15], status: "fulfilled" },
];

/** Returns an available unit of the catalogue item if there is one, and otherwise any unit. */
function findUnit(shopAssets: AssetRow[], itemName: string): AssetRow {
  const units = shopAssets.filter(({ name }) => name.startsWith(itemName));
  const unit = units.find(({ status }) => status === "available") ?? units[0];
  if (!unit) throw new Error(`itemName "${itemName}" is not in the catalogue`);
  return unit;
}

function getRange(
  { dayOffsets, times, status }: DemoReservation,
  units: AssetRow[],
  today: CalendarDate,
): TimeRange {
  // The simulated history decides what is checked out, so an active reservation moves past those due dates.
  const busyDayCounts = units.map(({ dueAt }) =>
    dueAt && !status ? countDaysBetween(today, getCalendarDate(dueAt, TIME_ZONE)) + 1 : 0,
  );
  const baseDate = addCalendarDays(today, Math.max(0, ...busyDayCounts));
  const from = addCalendarDays(baseDate, dayOffsets[0]);
  const to = addCalendarDays(baseDate, dayOffsets[1]);
  return times
    ? { startAt: getInstant(from, times[0], TIME_ZONE), endAt: getInstant(to, times[1], TIME_ZONE) }
    : {
        startAt: getDayStart(from, TIME_ZONE),
        endAt: getDayStart(addCalendarDays(to, 1), TIME_ZONE),
      };
}

export async function seedReservations(
  tx: Executor,
  { orgId, adminId, memberIds }: DemoShop,
): Promise<void> {
  const today = getCalendarDate(new Date(), TIME_ZONE);
  const shopAssets = await tx
    .select()
    .from(assets)
    .where(eq(assets.orgId, orgId))
    .orderBy(assets.name);

  const rows = DEMO_RESERVATIONS.flatMap((reservation) => {
    const { itemNames, memberIndex, status } = reservation;
    const units = itemNames.map((itemName) => findUnit(shopAssets, itemName));
    const memberId = memberIds[memberIndex] ?? adminId;
    const range = getRange(reservation, units, today);
    return units.map(({ id: assetId }) => ({ orgId, assetId, memberId, status, ...range }));
  });
  await insertReservations(tx, rows);
}
