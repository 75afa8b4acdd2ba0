import { randomUUID } from "node:crypto";

export function buildReservation(asset, reserver, fields) {
  return {
    id: randomUUID(),
    orgId: asset.orgId,
    assetId: asset.id,
    memberId: reserver.id,
    status: "active",
    reminderSentAt: null,
    createdAt: asset.createdAt,
    ...fields,
  };
}
