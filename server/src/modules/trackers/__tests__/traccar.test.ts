import { expect, it } from "vitest";
import { anonymous, getBody } from "../../../../test/client.ts";
import {
  createTrackedOrganisation,
  DEVICE_ID,
  fetchTrackers,
} from "../../../../test/tracker-factories.ts";

/** The body has the fields of Traccar's `PositionData` class. */
function forwardPosition(ingestKey, fields = {}) {
  const position = {
    id: 0,
    attributes: { batteryLevel: 71, battery: 3.9, motion: true },
    deviceId: 7,
    protocol: "gt06",
    serverTime: "2026-03-02T14:05:01.312+00:00",
    deviceTime: "2026-03-02T14:05:00.000+00:00",
    fixTime: "2026-03-02T14:05:00.000+00:00",
    valid: true,
    latitude: 43.651,
    longitude: -79.383,
    altitude: 91,
    speed: 0,
    course: 0,
    address: null,
    accuracy: 0,
    network: null,
    geofenceIds: null,
    ...fields,
  };
  const device = {
    id: 7,
    attributes: {},
    name: "Generator",
    uniqueId: DEVICE_ID,
    status: "online",
  };
  return anonymous
    .post("/trackers/traccar", { position, device })
    .auth(ingestKey, { type: "bearer" });
}

it("records a forwarded position with batteryLevel as the percentage", async () => {
  const { admin, ingestKey } = await createTrackedOrganisation();

  const response = await forwardPosition(ingestKey);

  expect(response.status).toBe(202);
  expect(await fetchTrackers(admin)).toMatchObject([
    { lastLat: 43.651, lastLng: -79.383, lastReportAt: "2026-03-02T14:05:00.000Z", batteryPct: 71 },
  ]);
});

it("answers 401 to an unknown key", async () => {
  expect((await forwardPosition("unknown")).status).toBe(401);
});

it.each([{ battery: 3.9 }, { batteryLevel: 255 }])(
  "keeps the fix and takes no percentage from %j",
  async (attributes) => {
    const { admin, ingestKey } = await createTrackedOrganisation();

    await forwardPosition(ingestKey, { attributes });

    expect(await fetchTrackers(admin)).toMatchObject([{ lastLat: 43.651, batteryPct: null }]);
  },
);

it("takes the battery but not the position of an invalid fix", async () => {
  const { admin, ingestKey } = await createTrackedOrganisation();

  await forwardPosition(ingestKey, { valid: false });

  expect(await fetchTrackers(admin)).toMatchObject([{ lastLat: null, batteryPct: 71 }]);
});

it("keeps the time of the fix that a heartbeat repeats", async () => {
  const { admin, ingestKey } = await createTrackedOrganisation();
  await getBody(forwardPosition(ingestKey));

  await forwardPosition(ingestKey, { deviceTime: "2026-03-03T09:00:00.000+00:00" });

  expect(await fetchTrackers(admin)).toMatchObject([
    { lastReportAt: "2026-03-02T14:05:00.000Z", lastPingAt: "2026-03-03T09:00:00.000Z" },
  ]);
});
