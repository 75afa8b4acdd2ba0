import { runInTransaction, type Database, type Executor } from "../../db/database.ts";
import type { Dependencies } from "../../dependencies.ts";
import { findRejection, type ConflictDetails } from "../../domain/action-rules.ts";
import { hasReceiver } from "../../domain/conflicts.ts";
import { correctDeviceTime } from "../../domain/device-time.ts";
import type { Actor } from "../../domain/roles.ts";
import { ApiError, ForbiddenError } from "../../http/errors.ts";
import { lockAsset } from "../assets/locks.ts";
import { getAsset } from "../assets/queries.ts";
import { createDamageReport } from "../damage/asset-reports.ts";
import { assertActiveMember } from "../members/queries.ts";
import { fulfilExpiredReservation } from "../reservations/closing.ts";
import { findAssetReservationAt } from "../reservations/queries.ts";
import { appendConflict, appendTransaction } from "./append.ts";
import { findTransactionByClientId } from "./queries.ts";
import type { Transaction, TransactionBody, TransactionResult } from "./schemas.ts";

export interface Requester {
  orgId: string;
  /** Null for a queued kiosk action whose PIN matches no member. It is stored as a conflict. */
  actor: Actor | null;
  viaKiosk: boolean;
}

function getReceiverId(
  { type, toMemberId }: TransactionBody,
  actorId: string | null,
): string | null {
  return hasReceiver(type) ? (toMemberId ?? actorId) : null;
}

async function storeAction(
  tx: Executor,
  { orgId, actor, viaKiosk }: Requester,
  body: TransactionBody,
  at: string,
): Promise<Transaction> {
  const asset = await lockAsset(tx, orgId, body.assetId);

  const actorId = actor?.id ?? null;
  const entry = { ...body, at, actorId, viaKiosk, toMemberId: getReceiverId(body, actorId) };
  if (entry.toMemberId && entry.toMemberId !== actorId)
    await assertActiveMember(tx, orgId, entry.toMemberId);

  const reservation = await findAssetReservationAt(tx, asset, at);
  const code = actor ? findRejection({ asset, actor, reservation }, entry) : "invalid_pin";
  if (code === "forbidden") {
    throw new ForbiddenError(
      `member ${actorId} may not ${body.type} asset ${asset.id} to toMemberId ${entry.toMemberId}`,
    );
  }
  if (code) {
    const { status: assetStatus, holderId, custodyId } = asset;
    return appendConflict(tx, asset, entry, {
      code,
      assetStatus,
      holderId,
      custodyId,
      reservedById: reservation?.memberId ?? null,
    });
  }

  const { transaction } = await appendTransaction(tx, asset, entry);
  await fulfilExpiredReservation(tx, reservation, transaction.toMemberId);
  if (actor && body.type === "damage") await createDamageReport(tx, asset, transaction, actor.id);
  return transaction;
}

async function storeActionOnce(
  db: Database,
  requester: Requester,
  body: TransactionBody,
): Promise<Transaction> {
  const at = correctDeviceTime(body, new Date().toISOString());
  try {
    return await runInTransaction(db, (tx) => storeAction(tx, requester, body, at));
  } catch (error) {
    // A repeated clientId always fails: on its unique constraint, or earlier on a rule that now forbids it.
    const firstOutcome = await findTransactionByClientId(db, requester.orgId, body.clientId);
    if (!firstOutcome) throw error;
    return firstOutcome;
  }
}

function describeConflict({ type, assetId }: Transaction, conflict: ConflictDetails): string {
  switch (conflict.code) {
    case "invalid_transition":
      return `${type} is not valid for asset ${assetId} with status ${conflict.assetStatus} and holderId ${conflict.holderId}`;
    case "stale_action":
      return `expectedCustodyId differs from custodyId ${conflict.custodyId} of asset ${assetId}`;
    case "asset_reserved":
      return `asset ${assetId} is reserved by member ${conflict.reservedById}`;
    case "invalid_pin":
      return "kioskPin matches no active member";
  }
}

/** Stores the action once per `clientId`. A conflict is committed first, then thrown as a 409. */
export async function recordAction(
  { db, changes }: Dependencies,
  requester: Requester,
  body: TransactionBody,
): Promise<TransactionResult> {
  const { orgId } = requester;
  const transaction = await storeActionOnce(db, requester, body);

  const { conflict } = transaction;
  if (conflict) {
    changes.publish(orgId, ["history", "conflicts"]);
    throw new ApiError(409, conflict.code, describeConflict(transaction, conflict), conflict);
  }
  changes.publish(
    orgId,
    transaction.type === "damage" ? ["assets", "history", "damage"] : ["assets", "history"],
  );
  return { ...transaction, asset: await getAsset(db, orgId, transaction.assetId) };
}
