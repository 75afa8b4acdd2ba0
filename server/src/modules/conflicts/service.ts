import { NOW } from "../../db/columns.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { matchRow } from "../../db/rows.ts";
import type { AssetRow } from "../../db/schema/assets.ts";
import { conflicts } from "../../db/schema/conflicts.ts";
import type { Dependencies } from "../../dependencies.ts";
import { findReassignmentBlocker, hasReceiver } from "../../domain/conflicts.ts";
import { ApiError, ValidationError } from "../../http/errors.ts";
import { lockAsset } from "../assets/locks.ts";
import { assertActiveMember } from "../members/queries.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import { appendServerTransaction, checkInIfHeld } from "../transactions/append.ts";
import type { Transaction } from "../transactions/schemas.ts";
import { getConflict, hasReturnedAsset } from "./queries.ts";
import type { Conflict, SettlementBody } from "./schemas.ts";

async function assertReassignable(
  tx: Executor,
  asset: AssetRow,
  rejected: Transaction,
  toMemberId: string | null,
): Promise<void> {
  if (!hasReceiver(rejected.type))
    throw new ValidationError("status", `must be dismissed for a rejected ${rejected.type}`);
  if (toMemberId === null)
    throw new ValidationError("toMemberId", "is required when the rejected transaction has none");
  await assertActiveMember(tx, asset.orgId, toMemberId);

  const isReturned = await hasReturnedAsset(tx, rejected, toMemberId);
  const blocker = findReassignmentBlocker(asset, toMemberId, isReturned);
  if (blocker) {
    const message = `asset ${asset.id} with status ${asset.status} cannot be reassigned to member ${toMemberId}: ${blocker}`;
    throw new ApiError(409, blocker, message);
  }
}

async function reassignAsset(
  tx: Executor,
  asset: AssetRow,
  rejected: Transaction,
  { actorId, toMemberId }: { actorId: string; toMemberId: string | null },
): Promise<void> {
  await assertReassignable(tx, asset, rejected, toMemberId);
  const { jobNumber, dueAt, notes } = rejected;
  const entry = { actorId, toMemberId, jobNumber, dueAt, notes };

  if (rejected.type === "handoff" && asset.holderId !== null) {
    await appendServerTransaction(tx, asset, { ...entry, type: "handoff" });
  } else {
    // A handoff would keep the other holder's job number and due date.
    const availableAsset = await checkInIfHeld(tx, asset, actorId);
    await appendServerTransaction(tx, availableAsset, { ...entry, type: "check_out" });
  }
}

/** Repeating a settlement changes nothing. A different second settlement answers 409. */
export async function settleConflict(
  { db, changes }: Dependencies,
  { orgId, memberId: actorId }: MemberAuth,
  conflictId: string,
  body: SettlementBody,
): Promise<Conflict> {
  const { assetId } = await getConflict(db, orgId, conflictId);

  await runInTransaction(db, async (tx) => {
    const asset = await lockAsset(tx, orgId, assetId);
    // Read again under the lock: another admin may have just settled it.
    const { status, transaction } = await getConflict(tx, orgId, conflictId);
    if (status === body.status) return;
    if (status !== "open")
      throw new ApiError(
        409,
        "conflict_settled",
        `conflict ${conflictId} already has status ${status}`,
      );

    if (body.status === "reassigned") {
      const toMemberId = body.toMemberId ?? transaction.toMemberId;
      await reassignAsset(tx, asset, transaction, { actorId, toMemberId });
    }
    await tx
      .update(conflicts)
      .set({ status: body.status, resolvedById: actorId, resolvedAt: NOW })
      .where(matchRow(conflicts, orgId, conflictId));
  });

  changes.publish(
    orgId,
    body.status === "reassigned" ? ["conflicts", "assets", "history"] : ["conflicts"],
  );
  return getConflict(db, orgId, conflictId);
}
