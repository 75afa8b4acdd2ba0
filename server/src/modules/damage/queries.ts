import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import { damagePhotos, damageReports } from "../../db/schema/damage-reports.ts";
import { NotFoundError } from "../../http/errors.ts";
import type { DamageReport, ReportQuery } from "./schemas.ts";

const RESOLVED_PAGE_SIZE = 30;

interface ReportPage {
  items: DamageReport[];
  cursor: string | null;
}

function selectReports(db: Executor, condition: SQL | undefined) {
  const photoUrls = db
    .select({ url: sql`'/photos/' || ${damagePhotos.photoId}` })
    .from(damagePhotos)
    .where(
      and(eq(damagePhotos.orgId, damageReports.orgId), eq(damagePhotos.reportId, damageReports.id)),
    )
    .orderBy(damagePhotos.photoIndex);
  return db
    .select({ ...getTableColumns(damageReports), photoUrls: sql<string[]>`array${photoUrls}` })
    .from(damageReports)
    .where(condition);
}

export async function getReport(
  db: Executor,
  orgId: string,
  reportId: string,
): Promise<DamageReport> {
  const [report] = await selectReports(db, matchRow(damageReports, orgId, reportId));
  if (!report) throw new NotFoundError("damage report", reportId);
  return report;
}

function matchResolvedBefore(cursor: string): SQL {
  const [resolvedAtMs, id] = cursor.split("_");
  const resolvedAt = new Date(Number(resolvedAtMs)).toISOString();
  return sql`(${damageReports.resolvedAt}, ${damageReports.id}) < (${resolvedAt}, ${id})`;
}

async function listResolvedPage(
  db: Executor,
  filter: SQL | undefined,
  cursor: string | undefined,
): Promise<ReportPage> {
  const reports = await selectReports(
    db,
    and(filter, cursor ? matchResolvedBefore(cursor) : undefined),
  )
    .orderBy(desc(damageReports.resolvedAt), desc(damageReports.id))
    .limit(RESOLVED_PAGE_SIZE + 1);

  const items = reports.slice(0, RESOLVED_PAGE_SIZE);
  const lastItem = reports.length > items.length ? items.at(-1) : undefined;
  return {
    items,
    cursor: lastItem?.resolvedAt ? `${Date.parse(lastItem.resolvedAt)}_${lastItem.id}` : null,
  };
}

/** Unresolved reports come all at once, oldest first. Resolved ones accumulate, so they are paged. */
export async function listReports(
  db: Executor,
  orgId: string,
  { asset, status, cursor }: ReportQuery,
): Promise<ReportPage> {
  const filter = and(
    eq(damageReports.orgId, orgId),
    inArray(damageReports.status, status ? [status] : ["open", "in_repair"]),
    asset ? eq(damageReports.assetId, asset) : undefined,
  );
  if (status === "resolved") return listResolvedPage(db, filter, cursor);

  const items = await selectReports(db, filter).orderBy(damageReports.reportedAt, damageReports.id);
  return { items, cursor: null };
}
