import { and, eq, ne } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { assets } from "../../db/schema/assets.ts";
import { members } from "../../db/schema/members.ts";
import { getRemainingCapacity } from "../../domain/plans.ts";
import { ApiError } from "../../http/errors.ts";
import type { Organisation } from "./schemas.ts";

// A count stays true only while the caller holds the lock of `lockOrganisation`.

export async function getRemainingAssetCapacity(
  tx: Executor,
  { id, assetLimit }: Organisation,
): Promise<number> {
  if (assetLimit === null) return Infinity;
  const assetCount = await tx.$count(
    assets,
    and(eq(assets.orgId, id), ne(assets.status, "retired")),
  );
  return getRemainingCapacity(assetLimit, assetCount);
}

export async function assertAssetCapacity(tx: Executor, organisation: Organisation): Promise<void> {
  const { plan, assetLimit } = organisation;
  if ((await getRemainingAssetCapacity(tx, organisation)) === 0) {
    throw new ApiError(
      409,
      "asset_limit_reached",
      `plan ${plan} has a limit of ${assetLimit} assets`,
      { plan, limit: assetLimit },
    );
  }
}

export async function assertMemberCapacity(
  tx: Executor,
  { id, plan, memberLimit }: Organisation,
): Promise<void> {
  const memberCount = await tx.$count(
    members,
    and(eq(members.orgId, id), eq(members.active, true)),
  );
  if (getRemainingCapacity(memberLimit, memberCount) === 0) {
    throw new ApiError(
      409,
      "member_limit_reached",
      `plan ${plan} has a limit of ${memberLimit} active members`,
      { plan, limit: memberLimit },
    );
  }
}
