import { randomUUID } from "node:crypto";

const CREATED_AT = "2026-01-05T12:00:00.000Z";

export const organisation = {
  id: randomUUID(),
  name: "Northside Mechanical",
  plan: "shop",
  assetLimit: 250,
  memberLimit: null,
  timeZone: "America/Toronto",
  billingCustomerId: null,
  createdAt: CREATED_AT,
};

export function buildMember(fields = {}) {
  return {
    id: randomUUID(),
    orgId: organisation.id,
    authUserId: randomUUID(),
    displayName: "Luc Bergeron",
    email: null,
    role: "member",
    active: true,
    hasPin: false,
    ...fields,
  };
}

export const admin = buildMember({
  displayName: "Sam Kowalski",
  role: "admin",
  email: "sam@example.com",
});
export const member = buildMember({ displayName: "Priya Nair", email: "priya@example.com" });

export function buildSession(signedInMember = admin) {
  return {
    accessToken: "access",
    refreshToken: "refresh",
    organisation,
    member: signedInMember,
    kiosk: null,
  };
}

export function buildAsset(fields = {}) {
  const id = randomUUID();
  return {
    id,
    orgId: organisation.id,
    name: "Hammer drill",
    category: "Power tools",
    tagCode: `PB-${parseInt(id.slice(0, 6), 16)}`,
    codeFormat: "qr",
    serial: null,
    notes: null,
    photoUrl: null,
    status: "available",
    statusChangedAt: CREATED_AT,
    holderId: null,
    jobNumber: null,
    dueAt: null,
    custodyId: null,
    custodyAt: null,
    lastLat: null,
    lastLng: null,
    lastLocAt: null,
    trackerId: null,
    trackerReport: null,
    position: null,
    createdAt: CREATED_AT,
    version: 1,
    ...fields,
  };
}

export function buildCheckedOutAsset(holder, fields = {}) {
  return buildAsset({
    status: "checked_out",
    holderId: holder.id,
    custodyId: randomUUID(),
    custodyAt: CREATED_AT,
    ...fields,
  });
}

/** Returns the time `hourOffset` hours from now. */
export function getRelativeTime(hourOffset) {
  return new Date(Date.now() + hourOffset * 3_600_000).toISOString();
}
