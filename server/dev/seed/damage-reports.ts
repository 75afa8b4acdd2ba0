import { randomUUID } from "node:crypto";
import { max, subHours } from "date-fns";
import { and, eq, like, sql } from "drizzle-orm";
import type { Executor } from "../../src/db/database.ts";
import { getFirstRow, matchRow } from "../../src/db/rows.ts";
import { assets, type AssetRow } from "../../src/db/schema/assets.ts";
import { createDamageReport } from "../../src/modules/damage/asset-reports.ts";
import { changeReportStatus } from "../../src/modules/damage/repairs.ts";
import { insertReportPhoto } from "../../src/modules/damage/report-photos.ts";
import type { UpdateReportBody } from "../../src/modules/damage/schemas.ts";
import { insertPhoto } from "../../src/modules/photos/service.ts";
import { appendTransaction } from "../../src/modules/transactions/append.ts";
import {
  GAUGE_SET,
  LADDER,
  MULTIMETER,
  renderAssetPicture,
  renderDamagePictures,
  type Drawing,
} from "./pictures.ts";
import type { DemoShop } from "./shop.ts";

interface DemoReport {
  /** A name in `CATALOGUE`. */
  assetName: string;
  description: string;
  ageHours: number;
  change: UpdateReportBody;
  drawing?: Drawing;
}

const DEMO_REPORTS: DemoReport[] = [
  {
    assetName: "Manifold gauge set",
    description: "Fell off the condenser. The high-side lens is cracked and the needle sticks.",
    ageHours: 150,
    change: { status: "in_repair" },
    drawing: GAUGE_SET,
  },
  {
    assetName: "Step ladder, 6 ft",
    description: "Split in the right rail, just above the bottom step. Not safe to climb.",
    ageHours: 52,
    change: { status: "open" },
    drawing: LADDER,
  },
  {
    assetName: "Pipe press kit",
    description: "The 3/4 in jaw does not close all the way.",
    ageHours: 3,
    change: { status: "open" },
  },
  {
    assetName: "Multimeter",
    description: "The display is cracked and hard to read.",
    ageHours: 200,
    change: { status: "resolved", resolutionNote: "New display fitted and calibration checked." },
    drawing: MULTIMETER,
  },
];

async function seedAssetPhotos(tx: Executor, rows: AssetRow[], drawing: Drawing): Promise<void> {
  const photo = await renderAssetPicture(drawing);
  for (const { orgId, id } of rows) {
    const photoId = await insertPhoto(tx, orgId, photo);
    await tx
      .update(assets)
      .set({ photoId })
      .where(matchRow(assets, orgId, id));
  }
}

async function seedReport(
  tx: Executor,
  asset: AssetRow,
  reporterId: string,
  { description, ageHours, drawing }: DemoReport,
): Promise<string> {
  const reportId = randomUUID();
  const { transaction } = await appendTransaction(tx, asset, {
    type: "damage",
    clientId: reportId,
    actorId: reporterId,
    notes: description,
    // No simulated check-out may follow the damage.
    at: max([subHours(new Date(), ageHours), asset.custodyAt ?? asset.createdAt]).toISOString(),
  });
  await createDamageReport(tx, asset, transaction, reporterId);

  const photos = drawing ? await renderDamagePictures(drawing) : [];
  for (const [photoIndex, photo] of photos.entries())
    await insertReportPhoto(tx, asset.orgId, { reportId, photoIndex }, photo);
  return reportId;
}

export async function seedDamageReports(tx: Executor, shop: DemoShop): Promise<void> {
  const { orgId, adminId, memberIds } = shop;
  for (const [index, demoReport] of DEMO_REPORTS.entries()) {
    const matchingAssets = await tx
      .select()
      .from(assets)
      .where(and(eq(assets.orgId, orgId), like(assets.name, `${demoReport.assetName}%`)))
      .orderBy(sql`${assets.custodyAt} nulls first`, assets.name);
    if (demoReport.drawing) await seedAssetPhotos(tx, matchingAssets, demoReport.drawing);

    const reporterId = memberIds[index + 1] ?? adminId;
    const reportId = await seedReport(tx, getFirstRow(matchingAssets), reporterId, demoReport);
    await changeReportStatus(tx, { orgId, memberId: adminId }, reportId, demoReport.change);
  }
}
