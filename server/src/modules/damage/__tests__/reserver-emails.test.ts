import { beforeEach, expect, it } from "vitest";
import { reportDamage, setReportStatus } from "../../../../test/damage-factories.ts";
import {
  createAsset,
  createMember,
  createOrganisation,
  getRelativeTime,
} from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { reservations } from "../../../db/schema/reservations.ts";
import { runJobs } from "../../../jobs/jobs.ts";

let admin;
let reserver;
let asset;

beforeEach(async () => {
  ({ admin } = await createOrganisation({ timeZone: "America/Vancouver" }));
  reserver = await createMember(admin);
  asset = await createAsset(admin, { name: "Core drill" });
});

async function insertReservation(fields = {}) {
  await testServer.db.insert(reservations).values({
    orgId: asset.orgId,
    assetId: asset.id,
    memberId: reserver.member.id,
    startAt: getRelativeTime(48),
    endAt: getRelativeTime(72),
    ...fields,
  });
}

async function deliverDamageEmails() {
  await runJobs(testServer.dependencies);
  return testServer.emails.filter(
    ({ recipients, subject }) =>
      recipients.includes(reserver.member.email) && subject.startsWith("Core drill is damaged"),
  );
}

it("tells an upcoming reserver what is damaged", async () => {
  await insertReservation();

  await reportDamage(admin, asset.id, { notes: "Bent shaft" });

  expect(await deliverDamageEmails()).toMatchObject([
    { text: expect.stringContaining("Bent shaft") },
  ]);
});

it("gives the reservation's date in the organisation's time zone", async () => {
  await insertReservation({ startAt: "2099-05-04T02:00:00Z", endAt: "2099-05-04T04:00:00Z" });

  await reportDamage(admin, asset.id);

  expect(await deliverDamageEmails()).toMatchObject([{ text: expect.stringContaining("3 May") }]);
});

it("sends one email to a member with two reservations", async () => {
  await insertReservation();
  await insertReservation({ startAt: getRelativeTime(96), endAt: getRelativeTime(120) });

  await reportDamage(admin, asset.id);

  expect(await deliverDamageEmails()).toHaveLength(1);
});

it("sends no second email while the asset is still damaged", async () => {
  await insertReservation();
  await reportDamage(admin, asset.id);

  await reportDamage(admin, asset.id);

  expect(await deliverDamageEmails()).toHaveLength(1);
});

it("sends a second email for damage after a repair", async () => {
  await insertReservation();
  const report = await reportDamage(admin, asset.id);
  await deliverDamageEmails();
  await setReportStatus(admin, report, "resolved");

  await reportDamage(admin, asset.id);

  expect(await deliverDamageEmails()).toHaveLength(2);
});

it.each([
  ["was cancelled", { status: "cancelled" }],
  ["has ended", { startAt: getRelativeTime(-3), endAt: getRelativeTime(-1) }],
])("sends no email for a reservation that %s", async (_name, fields) => {
  await insertReservation(fields);

  await reportDamage(admin, asset.id);

  expect(await deliverDamageEmails()).toEqual([]);
});

it("sends no email when the reservation is cancelled before delivery", async () => {
  await insertReservation();
  await reportDamage(admin, asset.id);
  const [{ id }] = (await reserver.get("/reservations")).body.items;

  await reserver.post("/reservations/cancel", { reservationIds: [id] });

  expect(await deliverDamageEmails()).toEqual([]);
});

it("sends no email to the reporter", async () => {
  await insertReservation();

  await reportDamage(reserver, asset.id);

  expect(await deliverDamageEmails()).toEqual([]);
});
