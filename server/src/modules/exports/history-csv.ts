import { eq } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assets } from "../../db/schema/assets.ts";
import { members } from "../../db/schema/members.ts";
import type { TransactionType } from "../../domain/transactions.ts";
import type { HistoryFilter } from "../history/schemas.ts";
import { listHistory } from "../history/service.ts";
import { getOrganisation } from "../organisations/queries.ts";
import type { Transaction } from "../transactions/schemas.ts";
import type { CsvDocument, CsvRow } from "./csv-response.ts";
import { createLocalTimeFormatter } from "./local-time.ts";

// Larger pages outlive the young generation of the heap, which raises the peak memory.
const PAGE_SIZE = 250;

const ACTION_LABELS: Record<TransactionType, string> = {
  check_out: "Check out",
  check_in: "Check in",
  handoff: "Handoff",
  damage: "Damage report",
  repair_done: "Repair done",
};

function createHeader(timeZone: string): string[] {
  return [
    `Time (${timeZone})`,
    "Action",
    "Asset",
    "Tag",
    "By",
    "From",
    "To",
    "Job number",
    `Due (${timeZone})`,
    "Notes",
    "Latitude",
    "Longitude",
    "Kiosk",
    "Conflict",
  ];
}

async function createRowFormatter(
  db: Executor,
  orgId: string,
  timeZone: string,
): Promise<(transaction: Transaction) => CsvRow> {
  const assetRows = await db
    .select({ id: assets.id, name: assets.name, tagCode: assets.tagCode })
    .from(assets)
    .where(eq(assets.orgId, orgId));
  const memberRows = await db
    .select({ id: members.id, displayName: members.displayName })
    .from(members)
    .where(eq(members.orgId, orgId));

  const assetsById = new Map(assetRows.map((asset) => [asset.id, asset]));
  const memberNames = new Map<string | null, string>(
    memberRows.map((member) => [member.id, member.displayName]),
  );
  const formatLocalTime = createLocalTimeFormatter(timeZone);

  return (transaction) => [
    formatLocalTime(transaction.at),
    ACTION_LABELS[transaction.type],
    assetsById.get(transaction.assetId)?.name,
    assetsById.get(transaction.assetId)?.tagCode,
    memberNames.get(transaction.actorId),
    memberNames.get(transaction.fromMemberId),
    memberNames.get(transaction.toMemberId),
    transaction.jobNumber,
    formatLocalTime(transaction.dueAt),
    transaction.notes,
    transaction.lat,
    transaction.lng,
    transaction.viaKiosk ? "Yes" : "No",
    transaction.conflict ? "Yes" : "No",
  ];
}

export async function createHistoryCsv(
  db: Executor,
  orgId: string,
  filter: HistoryFilter,
): Promise<CsvDocument> {
  const { timeZone } = await getOrganisation(db, orgId);

  // Keyset pages hold no connection while a slow client reads, which a database cursor would.
  async function* generateRows(): AsyncGenerator<CsvRow> {
    let page = await listHistory(db, orgId, { ...filter, limit: PAGE_SIZE });
    // Read after the newest page, so that an asset created meanwhile has its name.
    const formatRow = await createRowFormatter(db, orgId, timeZone);
    yield* page.items.map(formatRow);
    while (page.cursor) {
      page = await listHistory(db, orgId, { ...filter, limit: PAGE_SIZE, cursor: page.cursor });
      yield* page.items.map(formatRow);
    }
  }

  return { fileName: "history.csv", header: createHeader(timeZone), rows: generateRows() };
}
