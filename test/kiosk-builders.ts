import { randomUUID } from "node:crypto";
import { buildSession, member, organisation } from "./builders";

export function buildKioskSession() {
  return {
    ...buildSession(null),
    accessToken: "kiosk-access",
    refreshToken: "kiosk-refresh",
    kiosk: { id: randomUUID(), name: "Tool crib" },
  };
}

export function buildScan(asset, fields = {}) {
  return {
    tagCode: asset.tagCode,
    asset,
    reservations: [],
    scannedAt: "2026-03-02T14:00:00.000Z",
    ...fields,
  };
}

export function buildVisit(fields = {}) {
  const { timeZone } = organisation;
  return { member, timeZone, jobNumber: "", dueDate: null, entries: [], ...fields };
}
