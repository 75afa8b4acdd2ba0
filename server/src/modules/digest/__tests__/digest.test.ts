import { beforeEach, expect, it } from "vitest";
import {
  createCheckedOutAsset,
  createDamagedAsset,
  createMember,
  createOrganisation,
  getRelativeTime,
  postTransaction,
} from "../../../../test/factories.ts";
import { listReminders, runWithoutSmtp } from "../../../../test/reservation-factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { addCalendarDays, getCalendarDate, getInstant } from "../../../domain/calendar-dates.ts";
import { runJobs } from "../../../jobs/jobs.ts";

const TIME_ZONE = "America/Vancouver";

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation({ timeZone: TIME_ZONE }));
});

function runJobsAt(dayOffset, clockTime) {
  const date = addCalendarDays(getCalendarDate(new Date(), TIME_ZONE), dayOffset);
  return runJobs(testServer.dependencies, new Date(getInstant(date, clockTime, TIME_ZONE)));
}

function createOverdueAsset() {
  return createCheckedOutAsset(admin, admin, { dueAt: getRelativeTime(-1) });
}

function listDigestSubjects(client = admin) {
  return listReminders(client)
    .map(({ subject }) => subject)
    .filter((subject) => subject.startsWith("Morning digest"));
}

it("counts overdue assets, new damage and open conflicts", async () => {
  const { id: assetId } = await createOverdueAsset();
  await createDamagedAsset(admin);
  await postTransaction(admin, { assetId, type: "check_out" });

  await runJobsAt(1, "07:00");

  expect(listDigestSubjects()).toEqual([
    "Morning digest: 1 overdue asset, 1 new damage report and 1 open conflict",
  ]);
});

it("is not sent when nothing needs attention", async () => {
  await runJobsAt(1, "07:00");

  expect(listDigestSubjects()).toEqual([]);
});

it.each(["06:59", "12:00"])("is not sent at %s in the organisation's zone", async (clockTime) => {
  await createOverdueAsset();

  await runJobsAt(1, clockTime);

  expect(listDigestSubjects()).toEqual([]);
});

it("is sent once each morning", async () => {
  await createOverdueAsset();

  await runJobsAt(1, "07:00");
  await runJobsAt(1, "07:15");
  await runJobsAt(2, "07:00");

  expect(listDigestSubjects()).toHaveLength(2);
});

it("names a damage report only once", async () => {
  await createDamagedAsset(admin);

  await runJobsAt(1, "07:00");
  await runJobsAt(2, "07:00");

  expect(listDigestSubjects()).toEqual(["Morning digest: 1 new damage report"]);
});

it("is sent once after an SMTP outage of two mornings", async () => {
  await createOverdueAsset();
  await runWithoutSmtp(async () => {
    await runJobsAt(1, "07:00");
    await runJobsAt(2, "07:00");
  });

  await runJobsAt(2, "08:00");
  await runJobsAt(2, "08:15");

  expect(listDigestSubjects()).toHaveLength(1);
});

it("goes only to the admins who have it on", async () => {
  const otherAdmin = await createMember(admin, { role: "admin" });
  const member = await createMember(admin);
  await createOverdueAsset();
  await admin.put("/digest", { isEnabled: false });

  await runJobsAt(1, "07:00");

  expect([admin, otherAdmin, member].map((client) => listDigestSubjects(client).length)).toEqual([
    0, 1, 0,
  ]);
});
