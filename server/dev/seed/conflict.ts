import { randomUUID } from "node:crypto";
import { addMinutes, subHours } from "date-fns";
import { and, desc, eq, lt } from "drizzle-orm";
import type { Executor } from "../../src/db/database.ts";
import { getFirstRow } from "../../src/db/rows.ts";
import { assets } from "../../src/db/schema/assets.ts";
import { appendConflict } from "../../src/modules/transactions/append.ts";
import { JOB_SITES } from "./catalogue.ts";
import type { DemoShop } from "./shop.ts";

/** Adds an offline check-out that lost to the shop's most recent one. */
export async function seedConflict(tx: Executor, { orgId, memberIds }: DemoShop): Promise<void> {
  const oneHourAgo = subHours(new Date(), 1).toISOString();
  const asset = getFirstRow(
    await tx
      .select()
      .from(assets)
      .where(
        and(
          eq(assets.orgId, orgId),
          eq(assets.status, "checked_out"),
          lt(assets.custodyAt, oneHourAgo),
        ),
      )
      .orderBy(desc(assets.custodyAt))
      .limit(1),
  );
  const { status: assetStatus, holderId, custodyId, custodyAt, dueAt } = asset;
  const actorId = getFirstRow(memberIds.filter((memberId) => memberId !== holderId).slice(-1));
  const jobSite = getFirstRow(JOB_SITES.filter(({ jobNumber }) => jobNumber !== asset.jobNumber));

  await appendConflict(
    tx,
    asset,
    {
      ...jobSite,
      clientId: randomUUID(),
      type: "check_out",
      at: addMinutes(custodyAt ?? oneHourAgo, 25).toISOString(),
      actorId,
      toMemberId: actorId,
      dueAt,
      notes: "Took it from the van",
    },
    { code: "invalid_transition", assetStatus, holderId, custodyId, reservedById: null },
  );
}
