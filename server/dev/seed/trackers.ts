import { randomUUID } from "node:crypto";
import { subMinutes } from "date-fns";
import { and, eq } from "drizzle-orm";
import { hashToken } from "../../src/crypto/random-codes.ts";
import type { Executor } from "../../src/db/database.ts";
import { getFirstRow } from "../../src/db/rows.ts";
import { assets, type AssetRow } from "../../src/db/schema/assets.ts";
import { ingestKeys, trackers } from "../../src/db/schema/trackers.ts";
import { getCalendarDate, getDayEnd } from "../../src/domain/calendar-dates.ts";
import type { TrackerState } from "../../src/domain/trackers.ts";
import { appendTransaction } from "../../src/modules/transactions/append.ts";
import { DEMO_DEVICE_ID, DEMO_INGEST_KEY, DEMO_TRACKER_POSITION } from "../demo-tracker.ts";
import { SHOP_POSITION, TIME_ZONE } from "./catalogue.ts";
import type { DemoShop } from "./shop.ts";

const CHECK_OUT_AGE_MINUTES = 55;

interface DemoReport {
  lat: number;
  lng: number;
  ageMinutes: number;
  batteryPct: number;
}

const DEMO_TRACKERS: [deviceId: string, assetName: string, report?: DemoReport][] = [
  [DEMO_DEVICE_ID, "Thermal camera", { ...DEMO_TRACKER_POSITION, ageMinutes: 2, batteryPct: 71 }],
  ["TRK-40212", "Generator #1", { lat: 43.812, lng: -79.44, ageMinutes: 9, batteryPct: 94 }],
  ["TRK-40215", "Duct lift #1", { lat: 43.612, lng: -79.497, ageMinutes: 26, batteryPct: 58 }],
  ["TRK-40218", "Drain camera", { lat: 43.797, lng: -79.352, ageMinutes: 48, batteryPct: 12 }],
  ["TRK-40223", "Core drill", { lat: 43.728, lng: -79.508, ageMinutes: 4400, batteryPct: 37 }],
  ["TRK-40230", "Pipe threader #1"],
];

function toTrackerState({ lat, lng, ageMinutes, batteryPct }: DemoReport): TrackerState {
  const at = subMinutes(new Date(), ageMinutes).toISOString();
  return {
    lastLat: lat,
    lastLng: lng,
    lastReportAt: at,
    lastPingAt: at,
    fixCutoffAt: at,
    batteryPct,
  };
}

/** An asset that reports from a job site would otherwise show as available. */
async function checkOutIfAvailable(tx: Executor, asset: AssetRow, memberId: string): Promise<void> {
  if (asset.status !== "available") return;
  const now = new Date();
  await appendTransaction(tx, asset, {
    ...SHOP_POSITION,
    clientId: randomUUID(),
    type: "check_out",
    at: subMinutes(now, CHECK_OUT_AGE_MINUTES).toISOString(),
    actorId: memberId,
    toMemberId: memberId,
    jobNumber: "J-131",
    dueAt: getDayEnd(getCalendarDate(now.toISOString(), TIME_ZONE), TIME_ZONE),
  });
}

/** Three trackers are healthy, one has a low battery, one is silent and one has never reported. */
export async function seedTrackers(tx: Executor, { orgId, memberIds }: DemoShop): Promise<void> {
  await tx.insert(ingestKeys).values({ orgId, keyHash: hashToken(DEMO_INGEST_KEY) });
  const holderId = getFirstRow(memberIds.slice(-1));

  for (const [deviceId, assetName, report] of DEMO_TRACKERS) {
    const asset = getFirstRow(
      await tx
        .select()
        .from(assets)
        .where(and(eq(assets.orgId, orgId), eq(assets.name, assetName))),
    );
    await tx
      .insert(trackers)
      .values({ orgId, deviceId, assetId: asset.id, ...(report && toTrackerState(report)) });
    if (report && report.ageMinutes < CHECK_OUT_AGE_MINUTES)
      await checkOutIfAvailable(tx, asset, holderId);
  }
}
