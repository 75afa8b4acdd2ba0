import { and, eq, ne } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assets } from "../../db/schema/assets.ts";
import { members } from "../../db/schema/members.ts";
import { isOverdue, type StoredStatus } from "../../domain/asset-status.ts";
import { getOrganisation } from "../organisations/queries.ts";
import type { CsvDocument } from "./csv-response.ts";
import { createLocalTimeFormatter } from "./local-time.ts";

const STATUS_LABELS: Record<StoredStatus, string> = {
  available: "Available",
  checked_out: "Checked out",
  damaged: "Damaged",
  in_repair: "In repair",
  retired: "Retired",
};

/** Omits retired assets, which an import of the file would make available again. */
export async function createAssetsCsv(db: Executor, orgId: string): Promise<CsvDocument> {
  const { timeZone } = await getOrganisation(db, orgId);
  const { name, tagCode, category, serial, notes, codeFormat, status, jobNumber, dueAt } = assets;
  const rows = await db
    .select({
      asset: { name, tagCode, category, serial, notes, codeFormat, status, jobNumber, dueAt },
      holderName: members.displayName,
    })
    .from(assets)
    .leftJoin(members, and(eq(members.orgId, assets.orgId), eq(members.id, assets.holderId)))
    .where(and(eq(assets.orgId, orgId), ne(assets.status, "retired")))
    .orderBy(assets.name, assets.normalizedTagCode);

  const formatLocalTime = createLocalTimeFormatter(timeZone);
  const now = new Date().toISOString();
  return {
    fileName: "assets.csv",
    header: [
      "Name",
      "Tag",
      "Category",
      "Serial number",
      "Notes",
      "Code format",
      "Status",
      "Holder",
      "Job number",
      `Due (${timeZone})`,
    ],
    rows: rows.map(({ asset, holderName }) => [
      asset.name,
      asset.tagCode,
      asset.category,
      asset.serial,
      asset.notes,
      asset.codeFormat,
      isOverdue(asset, now) ? "Overdue" : STATUS_LABELS[asset.status],
      holderName,
      asset.jobNumber,
      formatLocalTime(asset.dueAt),
    ]),
  };
}
