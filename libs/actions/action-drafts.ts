import { v4 as generateUuid } from "uuid";
import type { Asset, TransactionRequest } from "@/libs/api/types";
import type { ActionDraft } from "@/libs/sync/queued-action";

export type ActionFields = Pick<
  TransactionRequest,
  "type" | "toMemberId" | "jobNumber" | "notes" | "dueAt"
>;

/** `asset` is as the screen shows it, so its `custodyId` may be that of an earlier pending action. */
export function createActionDraft(
  asset: Asset,
  actorId: string | null,
  fields: ActionFields,
): ActionDraft {
  return {
    actorId,
    assetName: asset.name,
    request: {
      ...fields,
      jobNumber: fields.jobNumber?.trim() || null,
      notes: fields.notes?.trim() || null,
      clientId: generateUuid(),
      assetId: asset.id,
      expectedCustodyId: asset.custodyId,
      at: new Date().toISOString(),
    },
  };
}
